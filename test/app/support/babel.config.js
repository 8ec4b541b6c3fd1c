// Lazy imports correspond to Metro's inline requires. Jest then transforms and evaluates only the
// modules that a test uses.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
