const projects = ["ios", "android"].map((platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...settings } = preset;
  return {
    ...settings,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    // Most of these libraries ship only ES modules or untranspiled source.
    transformIgnorePatterns: [
      "/node_modules/(?!.*(react-native|expo|react-navigation|rn-primitives|@gorhom|@shopify|@exodus|uuid|@lingui|nativewind|fractional-indexing|standard-navigation))",
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "\\.po$": "<rootDir>/test/support/catalogue.js",
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      // The source, as Metro takes it: the worklets of its CommonJS build capture whole modules.
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/support/native-modules.js",
      "<rootDir>/test/support/language.js",
    ],
  };
});

// With an empty cache, the test that boots the whole app first has to transform all of it.
module.exports = { projects, testTimeout: 300_000 };
