const ESM_PACKAGES = [
  '@react-native.*',
  '@react-navigation',
  '@kingstinct',
  '@sayem314',
  'react-native.*',
  'lucide-react-native',
  'd3-.*',
  'internmap',
  'ky',
  'marked',
  'github-slugger',
  'react-error-boundary',
  'standard-navigation',
  'stemmer',
  'uuid',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/test/jest/environment.js',
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/ios/'],
};

// better-sqlite3 requires Node 22, so only `npm run test:sqlite` runs test/sqlite.
const excludedPaths = process.env.DATABASE_ADAPTER === 'sqlite' ? [] : ['<rootDir>/test/sqlite/'];

module.exports = {
  // The first render in a worker includes transforming React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/', ...excludedPaths],
    },
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ...excludedPaths],
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      resolver: '<rootDir>/test/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    },
  ],
};
