import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';

const APP_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const WORKLET_PACKAGES =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/;
const WORKLET_CODE =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\./;

/** Runs the Babel plugin that Metro runs for the phone. Reanimated's hooks throw without it. */
function transformWorklets(source, filename) {
  const { code, map } = transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return { code, map };
}

/** @returns {import('vite').Plugin} */
export function createAppWorkletsPlugin() {
  return {
    name: 'app-worklets',
    transform: {
      filter: { id: APP_SOURCE, code: WORKLET_CODE },
      handler: transformWorklets,
    },
  };
}

/**
 * Caches its output, because Babel takes several seconds over the packages.
 * @param {string} cacheDirectory
 * @returns {import('vite').Plugin}
 */
export function createPackageWorkletsPlugin(cacheDirectory) {
  fs.mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'package-worklets',
    transform: {
      filter: { id: WORKLET_PACKAGES, code: WORKLET_CODE },
      handler(source, filename) {
        const key = createHash('sha256')
          .update(filename + source)
          .digest('hex');
        const cachePath = path.join(cacheDirectory, key);
        if (!fs.existsSync(cachePath)) {
          // The rename is atomic, so another server never reads a partial file.
          const temporaryPath = `${cachePath}.${process.pid}`;
          fs.writeFileSync(
            temporaryPath,
            transformWorklets(source, filename).code,
          );
          fs.renameSync(temporaryPath, cachePath);
        }
        return { code: fs.readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
