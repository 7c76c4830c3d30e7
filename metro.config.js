const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");

config.resolver.resolveRequest = (context, name, platform) => {
  // Its react-native field redirects to paths that its exports, which choose the same files, don't list.
  if (name.startsWith("@exodus/bytes/")) {
    return context.resolveRequest({ ...context, mainFields: [] }, name, platform);
  }
  // Its ES and CommonJS builds each keep their own CSS variables, and only one gets the theme's.
  const asked = name.startsWith("react-native-css") ? { ...context, isESMImport: true } : context;
  return context.resolveRequest(asked, name, platform);
};

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
