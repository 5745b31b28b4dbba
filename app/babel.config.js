// React Native's own preset cannot compile the `export * as` syntax that zod uses.
module.exports = { presets: ['babel-preset-expo'] };
