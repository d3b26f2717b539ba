const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus',
  '@shopify',
  'entities',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Metro resolves import() itself, and Jest needs it compiled to require().
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const transformer = [babelJest, { ...babelOptions, plugins }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      // Metro bundles this package's source for phones; Jest alone would load its CommonJS build.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a run includes the compilation of React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map(createProject),
};
