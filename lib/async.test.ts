import { CancelledError, TimeoutError, waitMs, withTimeout, yieldToEventLoop } from './async';

describe('withTimeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a prompt result is returned, and leaves no timer', async () => {
    await expect(withTimeout(Promise.resolve(7), 1000)).resolves.toBe(7);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a rejection is passed on', async () => {
    await expect(withTimeout(Promise.reject(new RangeError()), 1000)).rejects.toThrow(RangeError);
  });

  test('a late result times out', async () => {
    const result = withTimeout(waitMs(1001), 1000);
    jest.advanceTimersByTime(1000);
    await expect(result).rejects.toThrow(TimeoutError);
  });
});

describe('yieldToEventLoop', () => {
  test('a pending timer runs first', async () => {
    const callback = jest.fn();
    setTimeout(callback, 0);
    await yieldToEventLoop();
    expect(callback).toHaveBeenCalled();
  });

  test('an abort during the yield cancels', async () => {
    const controller = new AbortController();
    const result = yieldToEventLoop(controller.signal);
    controller.abort();
    await expect(result).rejects.toThrow(CancelledError);
  });
});
