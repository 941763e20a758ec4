import { waitMs } from './async';
import { createTaskQueue } from './task-queue';

test('a task starts after the previous one has finished', async () => {
  const runTask = createTaskQueue();
  const events = [];
  runTask(() => waitMs(1).then(() => events.push('first')));
  await runTask(async () => events.push('second'));
  expect(events).toEqual(['first', 'second']);
});

test('a failed task does not block the next', async () => {
  const runTask = createTaskQueue();
  await expect(runTask(() => Promise.reject(new RangeError()))).rejects.toThrow(RangeError);
  await expect(runTask(async () => 7)).resolves.toBe(7);
});
