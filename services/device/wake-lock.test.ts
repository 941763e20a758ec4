import { wakeLock } from './wake-lock';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test('keeps the screen on until every lock is released', () => {
  const releaseFirst = wakeLock.acquireLock();
  const releaseSecond = wakeLock.acquireLock();

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);

  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
