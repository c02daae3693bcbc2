const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const MOBILE = './apps/mobile'
// Each layer may import only those after it.
const LAYERS = ['dev', 'app', 'src/components', 'src/hooks', 'src/providers', 'src/lib/api']
const BASE_MODULES = [`${MOBILE}/src/lib/!(api)/**`, `${MOBILE}/src/lib/*.ts`, `${MOBILE}/src/i18n/**`]

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `${MOBILE}/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `${MOBILE}/${upperLayer}`),
  })),
  { target: BASE_MODULES, from: LAYERS.map((layer) => `${MOBILE}/${layer}`) },
  { target: [`${MOBILE}/index.ts`, `${MOBILE}/src`], from: `${MOBILE}/dev` },
]

module.exports = defineConfig([
  { ignores: ['**/.venv/', '**/generated/', '**/.expo/', '**/dist/', '.cache/', 'server/var/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${MOBILE}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'apps/mobile/dev/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['server/**/static/**/*.js'], languageOptions: { globals: globals.browser } },
])
