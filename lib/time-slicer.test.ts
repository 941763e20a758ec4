import { createTimeSlicer } from './time-slicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a step within the time slice does not yield', () => {
  void createTimeSlicer()();
  expect(jest.getTimerCount()).toBe(0);
});

test('a step past the time slice yields once, and starts a new slice', async () => {
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(100);
  const firstStep = yieldIfDue();
  expect(jest.getTimerCount()).toBe(1);
  await Promise.all([firstStep, jest.runAllTimersAsync()]);
  void yieldIfDue();
  expect(jest.getTimerCount()).toBe(0);
});
