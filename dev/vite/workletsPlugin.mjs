import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';

const CACHE_DIRECTORY = path.resolve('build/worklets');
const WORKLET_PACKAGES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\//;
// A change to any package or to this file invalidates every cache entry.
const toolchainHash = createHash('sha256')
  .update(await readFile('package-lock.json'))
  .update(await readFile(new URL(import.meta.url)));

async function transformWorklets(source, filename) {
  const { code, map } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return { code, map };
}

async function transformWithCache(source, filename) {
  const key = toolchainHash.copy().update(filename).update(source);
  const cachePath = path.join(CACHE_DIRECTORY, key.digest('hex'));
  const cachedJson = await readFile(cachePath, 'utf8').catch(() => null);
  if (cachedJson) {
    return JSON.parse(cachedJson);
  }
  const result = await transformWorklets(source, filename);
  // The rename keeps an interrupted build from leaving a truncated entry.
  const temporaryPath = `${cachePath}.${process.pid}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(result));
  await rename(temporaryPath, cachePath);
  return result;
}

/** Reanimated hooks read their dependencies from the closure that its Babel plugin emits. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /worklet|reanimated/i },
    handler(source, filename) {
      const isOtherPackage =
        filename.includes('node_modules') && !WORKLET_PACKAGES.test(filename);
      return isOtherPackage || filename.startsWith('\0')
        ? null
        : transformWithCache(source, filename);
    },
  },
};
