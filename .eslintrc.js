/** Top to bottom. A layer imports only itself and the layers after it. */
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const getLayerPath = layer => `./src/${layer}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: getLayerPath(layer),
    from: [...LAYERS.slice(0, index), 'platform'].map(getLayerPath),
    message: `Imports point down (${LAYERS.join(' > ')}). Only an entry point imports platform.`,
  })),
  {
    target: './src/platform',
    from: ['app', 'screens'].map(getLayerPath),
    message: 'An adapter receives the app from the entry point.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './e2e', './benchmarks', './scripts'],
    message: 'The release must build without the development tools.',
  },
];

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\([0-9])/i';
const COLOR_NAME_PATTERN = '/^(white|black|gr[ae]y|red|orange|yellow|green|blue|purple)$/';
const COLOR_KEY_PATTERN = '/(color|^fill|^stroke)$/i';

const colorLiteralRestriction = {
  selector: [
    `Literal[value=${COLOR_PATTERN}]`,
    `Property[key.name=${COLOR_KEY_PATTERN}] > Literal[value=${COLOR_NAME_PATTERN}]`,
    `JSXAttribute[name.name=${COLOR_KEY_PATTERN}] > Literal[value=${COLOR_NAME_PATTERN}]`,
  ].join(', '),
  message: 'Colors are defined in src/shared/theme.',
};

const systemTimeRestriction = {
  selector: [
    'MemberExpression[object.name="Date"][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'CallExpression[callee.name="moment"][arguments.length=0]',
  ].join(', '),
  message: 'Read the time from the Clock service.',
};

const webBranchRestriction = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'The app targets phones. Pass a stand-in from a development entry point.',
};

const lucideRootRestriction = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import "lucide-react-native/icons/<name>". The root bundles every icon.',
};

const restrictSyntax = (...restrictions) => ({
  'no-restricted-syntax': ['error', webBranchRestriction, ...restrictions],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/server', '/dist', '/test-results', '*.generated.ts'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'max-lines': ['error', 300],
    'no-void': 'off',
    'no-warning-comments': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': ['error', { paths: [lucideRootRestriction] }],
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
        ...restrictSyntax(colorLiteralRestriction, systemTimeRestriction),
      },
    },
    {
      files: ['src/shared/theme/**'],
      rules: restrictSyntax(systemTimeRestriction),
    },
    {
      files: ['src/platform/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: restrictSyntax(colorLiteralRestriction),
    },
    {
      files: ['*.js', '*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.test.*'],
      rules: { 'max-lines': 'off' },
    },
  ],
};
