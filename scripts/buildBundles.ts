import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platform: string, bundlePath: string) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Hermes minifies while it compiles.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: 'inherit' },
  );
}

function findUnshippedSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  // Without this check, a change in the map's path format would hide every match.
  if (!sources.includes('App.tsx')) {
    throw new Error(`${sourceMapPath} does not list App.tsx as a source.`);
  }
  return sources.filter(source =>
    UNSHIPPED_DIRECTORIES.some(name => source.startsWith(name + path.sep)),
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string) {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${
    HERMES_COMPILERS[process.platform]
  }`;
  execFileSync(
    compilerPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  bundleJavaScript(platform, bundlePath);
  const unshippedSources = findUnshippedSources(`${bundlePath}.map`);
  if (unshippedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${unshippedSources}`,
    );
  }
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}
