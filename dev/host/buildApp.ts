import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin';

const BROWSER_FOLDER = join(__dirname, '../browser');

const SUFFIXES = ['.tsx', '.ts', '.mjs', '.js'];

export interface BuildOptions {
  outDir: string;
  /** React's development build: warnings, readable names, far slower. */
  debug?: boolean;
}

/** Builds the browser app once. */
export async function buildApp(options: BuildOptions): Promise<void> {
  const { build } = await import('vite');
  await build(viteConfig(options));
}

/** Builds the browser app, then again whenever a source file changes. */
export async function watchApp(
  options: BuildOptions,
  onBuilt: () => void,
): Promise<void> {
  const { build, mergeConfig } = await import('vite');
  const watcher = await build(
    mergeConfig(viteConfig(options), { build: { watch: {} } }),
  );

  if ('on' in watcher) {
    watcher.on('event', event => {
      if (event.code === 'BUNDLE_END') {
        onBuilt();
      }
    });
  }
}

function viteConfig({ outDir, debug = false }: BuildOptions): InlineConfig {
  // Vite chooses React's build by this variable, whatever the mode.
  process.env.NODE_ENV = debug ? 'development' : 'production';

  return {
    configFile: false,
    root: BROWSER_FOLDER,
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: { __DEV__: debug, global: 'globalThis' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: [
        ...SUFFIXES.map(suffix => `.web${suffix}`),
        ...SUFFIXES,
        '.json',
      ],
    },
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  };
}
