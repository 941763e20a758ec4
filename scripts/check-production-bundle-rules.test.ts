import {
  findToolingModules,
  findUnexpectedPermissions,
  getPackageSizes,
} from './check-production-bundle-rules';

function createConfig(permissionAttributes, infoPlist = {}) {
  const manifest = { 'uses-permission': permissionAttributes.map(($) => ({ $ })) };
  return { _internal: { modResults: { android: { manifest: { manifest } }, ios: { infoPlist } } } };
}

describe('findToolingModules', () => {
  test.each([
    '/dev/FakeBilling.ts',
    '/testing/pieces.ts',
    '/e2e/browser.ts',
    '/scripts/digitize.ts',
  ])('reports %s', (path) => {
    expect(findToolingModules(['/index.ts', '/services/device/billing.ts', path])).toEqual([path]);
  });

  test("ignores a dependency's directory of the same name", () => {
    expect(findToolingModules(['/index.ts', '/node_modules/library/dev/log.js'])).toEqual([]);
  });

  test('throws if the paths have another format', () => {
    expect(() => findToolingModules(['index.ts', 'dev/FakeBilling.ts'])).toThrow('/index.ts');
  });
});

describe('findUnexpectedPermissions', () => {
  test('reports an Android permission unless it is expected or blocked', () => {
    const config = createConfig([
      { 'android:name': 'android.permission.CAMERA' },
      { 'android:name': 'android.permission.NFC', 'tools:node': 'remove' },
      { 'android:name': 'android.permission.RECORD_AUDIO' },
    ]);

    expect(findUnexpectedPermissions(config)).toEqual(['android.permission.RECORD_AUDIO']);
  });

  test('reports a new iOS usage description', () => {
    const config = createConfig([], { CFBundleName: 'Oaktag', NSContactsUsageDescription: 'Text' });

    expect(findUnexpectedPermissions(config)).toEqual(['NSContactsUsageDescription']);
  });
});

describe('getPackageSizes', () => {
  test('sums the modules of each package, largest first', () => {
    const sizes = getPackageSizes({
      sources: [
        '/index.ts',
        '/node_modules/zod/a.js',
        '/node_modules/@expo/ui/a.js',
        '/node_modules/@expo/ui/b.js',
      ],
      sourcesContent: ['12345678', '123', '12', '12'],
    });

    expect(sizes).toEqual([
      ['@expo/ui', 4],
      ['zod', 3],
    ]);
  });
});
