import { waitMs } from './async';
import { createKeyedMutex } from './keyed-mutex';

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
