import { Platform, TurboModuleRegistry } from 'react-native';

const FILE = {
  uri: 'file:///cache/oaktag/100%25%20wool%20%2312.pdf',
  fileName: '100% wool #12.pdf',
  mimeType: 'application/pdf',
};

// Only the native module is replaced, so that the library's own option handling runs.
const nativeShare = { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNShare' ? nativeShare : getEnforcing(name)));
const { sharing } = jest.requireActual('./sharing');

test('passes the encoded URI and the MIME type to the share sheet', async () => {
  nativeShare.open.mockResolvedValue({ success: true, message: 'OK' });

  await sharing.shareFile(FILE);

  expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
    type: FILE.mimeType,
    ...Platform.select({ ios: { urls: [FILE.uri] }, android: { url: FILE.uri } }),
  });
});

test('resolves when the user dismisses the share sheet', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
});
