/** Inside src/, a folder may import only those below it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'repositories',
  'chart',
  'components',
  'services',
  'indicators',
  'ledger',
  'utils',
  'contract',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map(above => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: above === 'navigation' && layer === 'screens' ? ['./types.ts'] : [],
  })),
);

const shipped = ['./src', './server', './App.tsx', './index.js'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'test-results'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: shipped,
            from: ['./dev', './test', './bench', './scripts'],
          },
          { target: './src', from: './server' },
          { target: './server', from: './src', except: ['./contract'] },
          { target: './src/contract', from: './src', except: ['./contract'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['{src,server}/**/*.ts'],
      excludedFiles: ['*.styles.ts'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['{server,dev,bench,scripts,test}/**'],
      env: { node: true, browser: true },
    },
  ],
};
