module.exports = {
  // The phone debug entry is requested by its own path, which carries no transform profile.
  presets: [["babel-preset-expo", { native: { unstable_transformProfile: "hermes-stable" } }]]
};
