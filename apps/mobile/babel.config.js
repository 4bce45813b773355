module.exports = {
  // The phone debug entry is requested by its own path, which carries no transform profile.
  presets: [["babel-preset-expo", { native: { unstable_transformProfile: "hermes-stable" } }]],
  // Keeps Paper's unused components out of release bundles.
  env: { production: { plugins: ["react-native-paper/babel"] } }
};
