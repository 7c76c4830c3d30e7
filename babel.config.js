module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: [
    "@lingui/babel-plugin-lingui-macro",
    // Jest runs CommonJS, where `import()` is not available.
    ...(api.env("test") ? ["dynamic-import-node"] : []),
  ],
});
