import { CancelledError } from '@/lib/async';

import { createStageRunner } from './progress';

afterEach(() => jest.restoreAllMocks());

test('yields between slow items, so that a pending cancellation takes effect', async () => {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => timeMs);
  const controller = new AbortController();
  setTimeout(() => controller.abort());
  const processItem = jest.fn(() => (timeMs += 30));

  const stage = createStageRunner(controller.signal)([1, 2, 3, 4], 1, processItem);

  await expect(stage).rejects.toThrow(CancelledError);
  expect(processItem).toHaveBeenCalledTimes(2);
});
