import { waitMs } from './async';
import { createKeyedMutex, createMutex } from './mutex';

describe('createMutex', () => {
  test('a task starts after the previous one has finished', async () => {
    const runExclusive = createMutex();
    const events = [];
    runExclusive(() => waitMs(1).then(() => events.push('first')));
    await runExclusive(async () => events.push('second'));
    expect(events).toEqual(['first', 'second']);
  });

  test('a failed task does not block the next', async () => {
    const runExclusive = createMutex();
    await expect(runExclusive(() => Promise.reject(new RangeError()))).rejects.toThrow(RangeError);
    await expect(runExclusive(async () => 7)).resolves.toBe(7);
  });
});

describe('createKeyedMutex', () => {
  async function getCompletionOrder(slowKey, fastKey) {
    const runExclusive = createKeyedMutex();
    const order = [];
    await Promise.all([
      runExclusive(slowKey, () => waitMs(1).then(() => order.push('slow'))),
      runExclusive(fastKey, async () => order.push('fast')),
    ]);
    return order;
  }

  test('tasks with the same key run in order', async () => {
    expect(await getCompletionOrder('a', 'a')).toEqual(['slow', 'fast']);
  });

  test('tasks with different keys do not wait for each other', async () => {
    expect(await getCompletionOrder('a', 'b')).toEqual(['fast', 'slow']);
  });
});
