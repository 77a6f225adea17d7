const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@?expo',
  'immer',
  'react-redux',
  'standard-navigation',
  'toggle-switch-react-native',
];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and signal processing makes millions.
      sandboxInjectedGlobals: ['Math'],
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/{domain,core,native}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/{screen,phone}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver',
      moduleNameMapper: {'^mediabunny$': require.resolve('mediabunny')},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/react-native/Libraries/Renderer/implementations/',
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
      ],
    },
  ],
  testTimeout: 60_000,
  // A worker retains each file's modules, and a large heap delays its exit.
  workerIdleMemoryLimit: '700MB',
};
