const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ imports only from its own row and the rows above it.
const LAYERS = [
  ['constants', 'theme', 'utils', 'dtos'],
  ['adapters'],
  ['stores'],
  ['services'],
  ['queries'],
  ['outbox', 'realtime', 'hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];
const KIT_DIRECTORIES = ['ui', 'containers', 'skeleton'];

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(index + 1)
    .flat()
    .map((directory) => `src/${directory}`),
  message: 'Import only from the same row or a row above in LAYERS (eslint.config.js).',
}));
const kitZone = {
  target: KIT_DIRECTORIES.map((directory) => `src/components/${directory}`),
  from: 'src/components',
  except: KIT_DIRECTORIES,
  message: "Shared components must not import a feature's components.",
};
const releaseZone = {
  target: ['src', 'index.ts', 'console/src'],
  from: ['dev', 'tests', 'e2e'],
  message: 'Release code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.gen.ts',
    '.cache',
    'coverage',
    'playwright-report',
    'test-results',
    'server',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(tests|console)?/' },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, kitZone, releaseZone] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, to find what the type checker finds anyway.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(jpg|png|webp|mp4)$'] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from dev/ instead.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use confirm() or showToast().' },
        { name: 'date-fns', message: 'Import date-fns/<name>: the index bundles every function.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
        },
      ],
    },
  },
  {
    files: ['tests/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(AwaitExpression, ReturnStatement) > [callee.name=act][arguments.0.async!=true]',
          message: 'Pass an async callback: React warns of any update while a synchronous act() is awaited.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
