const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@reactvision',
  '@shopify/flash-list',
];

function createTransform(platform, isNodeModule) {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform,
    isNodeModule,
    supportsReactCompiler: true,
  };
  return [
    'babel-jest',
    {
      caller,
      presets: ['babel-preset-expo'],
      // Metro implements import() and require.context() itself. Jest needs both rewritten.
      plugins: [
        '@babel/plugin-transform-dynamic-import',
        './test/native/support/require-context-plugin.js',
      ],
    },
  ];
}

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/jest-setup.ts'],
    transform: {
      [`/node_modules/.*${SOURCE_PATTERN}`]: createTransform(platform, true),
      [SOURCE_PATTERN]: createTransform(platform, false),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const NATIVE_TESTS = '<rootDir>/test/native/**/*.spec.{ts,tsx}';

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.spec.tsx', NATIVE_TESTS, '!**/*.android.spec.*']),
    createProject('android', [NATIVE_TESTS, '!**/*.ios.spec.*']),
  ],
};
