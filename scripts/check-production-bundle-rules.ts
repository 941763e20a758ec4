import { z } from 'zod';

const ENTRY_MODULE = '/index.ts';
const TOOLING_MODULE_PATTERN = /^\/(dev|e2e|scripts|testing)\//;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** docs/device-testing.md gives the reason for each. */
const EXPECTED_PERMISSIONS = new Set([
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
]);

export const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

const usesPermissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});

const introspectedConfigSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({
        manifest: z.object({
          manifest: z.object({ 'uses-permission': z.array(usesPermissionSchema) }),
        }),
      }),
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
    }),
  }),
});

/** `config` is the output of `expo config --type introspect`. */
export function findUnexpectedPermissions(config: unknown): string[] {
  const { android, ios } = introspectedConfigSchema.parse(config)._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  return [...androidPermissions, ...iosPermissions].filter(
    (name) => !EXPECTED_PERMISSIONS.has(name),
  );
}

export function findToolingModules(sources: readonly string[]): string[] {
  // If Metro changed its path format, the pattern would match nothing and the check would pass.
  if (!sources.includes(ENTRY_MODULE)) throw new Error(`sources does not list ${ENTRY_MODULE}`);
  return sources.filter((path) => TOOLING_MODULE_PATTERN.test(path));
}

/** Returns each package's name and bytes of bundled source, largest first. */
export function getPackageSizes({
  sources,
  sourcesContent,
}: z.infer<typeof sourceMapSchema>): [string, number][] {
  const sizes = new Map<string, number>();
  sources.forEach((path, index) => {
    const name = PACKAGE_NAME_PATTERN.exec(path)?.[1];
    if (name) {
      sizes.set(name, (sizes.get(name) ?? 0) + Buffer.byteLength(sourcesContent[index] ?? ''));
    }
  });
  return [...sizes].sort((first, second) => second[1] - first[1]);
}
