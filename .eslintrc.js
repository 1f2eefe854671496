const LAYER_ZONES = [
  {
    target: './src/domain',
    from: './src',
    except: ['./domain', './data/generated'],
  },
  { target: './src/data', from: './src', except: ['./data', './domain'] },
  { target: './src/infrastructure', from: './src/presentation' },
  {
    target: [
      './App.tsx',
      './src/presentation',
      './src/infrastructure/services',
      './src/infrastructure/calls',
    ],
    from: './src/infrastructure/native',
    message: 'Only entry points import native adapters.',
  },
  {
    target: ['./index.js', './App.tsx', './src'],
    from: ['./dev', './test', './e2e'],
    message: 'Shipped code must not import development or test code.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'server', 'src/data/generated'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'no-void': ['error', { allowAsStatement: true }],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
