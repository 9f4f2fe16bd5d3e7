function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts?(x)", `**/*.test.${platform}.ts?(x)`],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/apps/mobile/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/apps/mobile/test/setup.ts"],
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/test/failOnConsole.ts"],
    clearMocks: true,
    // A global lookup is slow inside Jest's sandbox, and rendering makes millions of them.
    sandboxInjectedGlobals: ["Array", "Boolean", "Error", "Math", "Object", "Reflect", "String"],
  };
}

module.exports = {
  // The first test of a cold run also pays for the Babel transform of React Native.
  testTimeout: 240_000,
  // The default reserves one core, which on a two-core machine runs every file in sequence.
  maxWorkers: "100%",
  projects: [
    { displayName: "packages", roots: ["<rootDir>/packages"], testMatch: ["**/*.test.ts"] },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
