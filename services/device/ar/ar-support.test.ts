import { isARSupportedOnDevice } from '@/testing/mock-viro';

import { isArSupported } from './ar-support';

jest.mock('@reactvision/react-viro', () => jest.requireActual('@/testing/mock-viro'));
jest.useFakeTimers();

async function checkSupport() {
  const result = isArSupported();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => isARSupportedOnDevice.mockReset());

test.each([true, false])('returns a resolved answer of %s', async (isARSupported) => {
  isARSupportedOnDevice.mockResolvedValue({ isARSupported });

  expect(await checkSupport()).toBe(isARSupported);
});

test.each(['UNSUPPORTED', 'UNKNOWN', 'TRANSIENT'])(
  'returns false if Android always answers %s',
  async (answer) => {
    isARSupportedOnDevice.mockRejectedValue(new Error(answer));

    expect(await checkSupport()).toBe(false);
  },
);

test('asks again after a transient answer', async () => {
  isARSupportedOnDevice
    .mockRejectedValueOnce(new Error('TRANSIENT'))
    .mockResolvedValue({ isARSupported: true });

  expect(await checkSupport()).toBe(true);
});

test('returns false if the check never settles', async () => {
  isARSupportedOnDevice.mockReturnValue(new Promise(() => {}));

  expect(await checkSupport()).toBe(false);
});
