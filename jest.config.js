// Packages that ship ES modules or untranspiled source, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@shopify/react-native-skia',
  'any-ascii',
  'clipper2-ts',
  'd3-',
  'expo',
  'flatbush',
  'flatqueue',
  'internmap',
  'polylabel',
  'react-native',
  'standard-navigation',
  'uuid',
  'tinyqueue',
];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: {
      ...commonConfig.moduleNameMapper,
      // The entry that Metro resolves. The worklets of the CommonJS build capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup-native-mocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'unit',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/services/device/'],
      setupFiles: ['<rootDir>/testing/setup-property-tests.ts'],
      // A global lookup is slow in Jest's sandbox, and pixel loops make millions of them.
      sandboxInjectedGlobals: ['Math'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
