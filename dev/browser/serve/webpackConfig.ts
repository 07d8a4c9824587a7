import path from 'node:path';
import HtmlWebpackPlugin from 'html-webpack-plugin';
import webpack, { type Configuration } from 'webpack';

const ROOT = path.resolve(__dirname, '../../..');

export interface BrowserBuild {
  /** Names the folder under build/, and the cache. */
  name: string;
  /** Absolute, or relative to the project. */
  entry: string;
  mode: 'development' | 'production';
  /** Whether the page says that its prices are samples. */
  sampleData?: boolean;
}

const inPackages = (...names: string[]) =>
  names.map(name => path.join(ROOT, 'node_modules', name, path.sep));

const SHIP_JSX = inPackages('react-native-actions-sheet');
const SHIP_WORKLETS = inPackages(
  '@shopify/react-native-skia/lib/module/external',
  '@shopify/react-native-skia/lib/module/renderer',
  '@shopify/react-native-skia/lib/module/sksg',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
);

/** Optional packages that libraries probe for, and a phone-only branch of Skia's. */
const NEVER_LOADED =
  /^(@expo\/vector-icons|expo-font|@react-native-vector-icons\/get-image|react-native-vector-icons|react-native\/Libraries\/Image\/AssetRegistry)/;

const REACT_NATIVE_PRESET = [
  'module:@react-native/babel-preset',
  {
    dev: false,
    disableImportExportTransform: true,
    unstable_transformProfile: 'hermes-stable',
  },
];

const babel = (presets: unknown[]) => ({
  loader: 'babel-loader',
  options: {
    babelrc: false,
    configFile: false,
    cacheDirectory: true,
    cacheCompression: false,
    presets,
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  },
});

export const outputFolder = (name: string) => path.join(ROOT, 'build', name);

export function webpackConfig(build: BrowserBuild): Configuration {
  const { name, entry, mode, sampleData = false } = build;
  return {
    name,
    mode,
    context: ROOT,
    entry: path.resolve(ROOT, entry),
    output: { path: outputFolder(name), publicPath: '/', clean: true },
    cache: {
      type: 'filesystem',
      idleTimeoutForInitialStore: 0,
      buildDependencies: { config: [__filename] },
    },
    devtool: false,
    stats: 'errors-warnings',
    infrastructureLogging: { level: 'error' },
    performance: false,
    // The default minifier miscompiles React Navigation into a blank page.
    optimization: { minimize: false, concatenateModules: false },
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    },
    module: {
      noParse: /canvaskit\.js$/,
      // A predicate makes each rebuild start afresh. Otherwise webpack can restart one
      // midway, as when a file is moved, and the HTML plugin then hangs for good.
      unsafeCache: () => false,
      rules: [
        {
          // React Native packages mix `import` with `require` and omit extensions.
          test: /\.js$/,
          type: 'javascript/auto',
          resolve: { fullySpecified: false },
        },
        { test: /\.tsx?$/, use: babel([REACT_NATIVE_PRESET]) },
        { test: /\.js$/, include: SHIP_JSX, use: babel([REACT_NATIVE_PRESET]) },
        { test: /\.js$/, include: SHIP_WORKLETS, use: babel([]) },
        { test: /\.(png|ttf|wasm)$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new webpack.DefinePlugin({
        __DEV__: mode === 'development',
        'process.env': JSON.stringify({ NODE_ENV: mode }),
      }),
      new webpack.IgnorePlugin({ resourceRegExp: NEVER_LOADED }),
      new HtmlWebpackPlugin({
        template: path.join(__dirname, '../page.ejs'),
        templateParameters: { sampleData },
        favicon: path.join(ROOT, 'assets/icon.svg'),
      }),
    ],
  };
}
