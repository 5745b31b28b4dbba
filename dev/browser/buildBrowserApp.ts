import babel from '@rolldown/plugin-babel';
import { build, type InlineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** Babel is slow, so it sees only the files whose worklets Reanimated inspects in a browser. */
function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    include: /\/(app\/src|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/,
    exclude: [],
    sourceMap: false,
    presets: [
      {
        preset: () => ({
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        }),
        rolldown: { filter: { code: /react-native-reanimated|['"]worklet['"]/ } },
      },
    ],
  });
}

function createViteConfig(outputDirectory: string): InlineConfig {
  return {
    configFile: false,
    root: import.meta.dirname,
    base: '/app/',
    logLevel: 'error',
    plugins: [createWorkletsPlugin()],
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.EXPO_OS': '"web"',
      'process.env.NODE_ENV': '"production"',
    },
    oxc: { jsx: { development: false } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: [
        ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
        ...SOURCE_EXTENSIONS,
        '.json',
      ],
    },
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        // React Native libraries publish JSX in .js files.
        moduleTypes: { '.js': 'jsx' },
        // expo-modules-core's build keeps imports of type declarations.
        shimMissingExports: true,
      },
    },
  };
}

/** Bundles the browser entry into `outputDirectory`, to be served under /app/. */
export async function buildBrowserApp(outputDirectory: string): Promise<void> {
  await build(createViteConfig(outputDirectory));
}
