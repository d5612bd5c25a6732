const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/test'];

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper,
    testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    // lucide-react-native resolves to ES modules, so the preset's list of exceptions must include it.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|'),
    ),
    setupFilesAfterEnv: [
      '<rootDir>/test/setupNativeMocks.ts',
      '<rootDir>/test/failOnConsoleError.ts',
    ],
    // An animation or a toast's timeout then runs only inside `findBy`, `waitFor` or `act`.
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  // React Native loads its modules lazily, so a file's first test also waits for their transform.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/device/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
