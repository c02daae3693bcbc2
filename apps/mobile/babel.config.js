// Under Jest, lazy imports keep a test from loading every library of every route.
module.exports = (api) => ({ presets: [['babel-preset-expo', { lazyImports: api.env('test') }]] })
