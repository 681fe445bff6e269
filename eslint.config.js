const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**', 'simulation/**'];

/** Forbids imports of `forbiddenLayers` from the files under `layer`. */
function restrictLayer(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'e2e/output', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './e2e', './src/testing'] },
            restrictLayer('components', ['screens']),
            restrictLayer('hooks', ['screens']),
            restrictLayer('store', ['screens', 'components', 'hooks']),
            restrictLayer('services', ['screens', 'components', 'hooks', 'store']),
            restrictLayer('utils', ['screens', 'components', 'hooks', 'store']),
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
