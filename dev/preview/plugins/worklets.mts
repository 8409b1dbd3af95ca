import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the Babel plugin that Reanimated needs, on those of the app's files that use Reanimated. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-reanimated|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: null } : null;
      },
    },
  };
}
