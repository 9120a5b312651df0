import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', '**/test-postgres/**', '**/__tests__/**', 'e2e/**'];

/** Imports point one way: each layer of the app may use only those after it. */
const LAYERS = ['app', 'components', 'context', 'sync', 'storage'];
const layerRules = LAYERS.slice(1).map((layer, index) => ({
  target: `mobile/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `mobile/${above}`),
}));

export default defineConfig([
  globalIgnores(['**/dist/', 'data/', '**/.expo/', 'test-results/', 'mobile/android/', 'mobile/ios/']),
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**'],
    extends: [
      expo.map(({ plugins: { '@typescript-eslint': _shared, ...plugins } = {}, ...rest }) => ({
        ...rest,
        plugins,
      })),
    ],
    plugins: { '@typescript-eslint': typescript.plugin },
    settings: { 'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile` } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerRules }],
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { 'no-undef': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['core/src/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
          message: "The phone's JavaScript engine has no iterator helpers: spread it into an array first.",
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Txt|Text|ListHeading)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone shows text only inside Txt.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: "The phone's JavaScript engine may lack it.",
        })),
        { object: 'Alert', property: 'alert', message: "It does nothing on the web: use the app's dialog." },
      ],
    },
  },
]);
