import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { version } from 'react-native-worklets/package.json';
import type { Plugin } from 'vite';
import { createFileKeyValues } from '../node/fileKeyValues';

const OPTIONS = { omitNativeOnlyData: true, disableSourceMaps: true };

// Babel takes most of an uncached build's time.
const cache = createFileKeyValues(
  join(__dirname, '../../node_modules/.cache/worklets', version),
);

/** Reanimated learns what an animation depends on from this Babel plugin. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.(js|tsx?)$/,
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/,
    },

    async handler(source, filename) {
      const key = createHash('sha256')
        .update(filename + source)
        .digest('hex');
      const cached = await cache.getItem(key);
      if (cached !== null) {
        return cached;
      }

      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', OPTIONS]],
      });

      const code = result?.code ?? source;
      await cache.setItem(key, code);
      return code;
    },
  },
};
