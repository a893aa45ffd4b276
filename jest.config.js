/** Packages that publish untranspiled source or ES modules only. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: [
      '<rootDir>/{components,hooks,services}/**/__tests__/*.test.js',
      '<rootDir>/test/{acceptance,screens}/**/*.test.js',
      '<rootDir>/test/faults/screens/*.test.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupPropertyTests.js', '<rootDir>/test/setupPlatform.js'],
    // The preset's caller, with React Compiler on as it is in the app.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
    modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/build/'],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/{constants,content,database,engine,plugins,stores,utils}/**/__tests__/*.test.js',
    '<rootDir>/test/faults/*.test.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setupPropertyTests.js'],
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/build/'],
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  // With a cold cache, the first screen test of a worker also transforms React Native.
  testTimeout: 300_000,
};
