import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { ROOT_DIRECTORY } from '../../scripts/support/paths';
import { PREVIEW_BASE_PATH } from './basePath';

/** Rendering libraries ship their own `.web.*` files. */
const EXTENSIONS = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

const ALIAS = { 'react-native': 'react-native-web' };

/** Development mode keeps React's warnings, on which the end-to-end tests fail. */
const DEFINE = {
  global: 'globalThis',
  __DEV__: 'true',
  'process.env.NODE_ENV': '"development"',
};

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this Babel plugin, animations and drag gestures silently do nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.cache/ },
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|from ['"]react-native-(reanimated|worklets)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: ROOT_DIRECTORY,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function createViteConfig(apiUrl: string): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    base: PREVIEW_BASE_PATH,
    cacheDir: path.join(ROOT_DIRECTORY, '.cache/vite'),
    define: DEFINE,
    resolve: { alias: ALIAS, extensions: EXTENSIONS },
    plugins: [workletsPlugin],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define: DEFINE },
        plugins: [workletsPlugin],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      host: '127.0.0.1',
      strictPort: true,
      fs: { allow: [ROOT_DIRECTORY] },
      proxy: {
        [`^(?!${PREVIEW_BASE_PATH})/\\w`]: { target: apiUrl, ws: true },
      },
    },
  };
}
