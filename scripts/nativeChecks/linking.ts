import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { before, test } from 'node:test';
import {
  assertIncludesAll,
  findCaptures,
  listTrackedFiles,
  readText,
  runCommand,
} from './projectFiles';

const CODEGEN_DIRECTORY = 'build/codegen';

const { dependencies } = JSON.parse(
  runCommand('npx', 'react-native', 'config'),
);

before(() => {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runCommand(
    'npx',
    'react-native',
    'codegen',
    '--outputPath',
    CODEGEN_DIRECTORY,
  );
});

test('CallKeep is linked for iOS only', () => {
  const { android, ios } = dependencies['react-native-callkeep'].platforms;
  assert.equal(android, null);
  assert.ok(ios);
});

for (const platform of ['android', 'apple']) {
  test(`Expo links expo-image for ${platform}`, () => {
    const output = runCommand(
      'npx',
      'expo-modules-autolinking',
      'resolve',
      '--json',
      `--platform=${platform}`,
    );
    const modules: { packageName: string }[] = JSON.parse(output).modules;
    assert.ok(modules.some(({ packageName }) => packageName === 'expo-image'));
  });
}

test('both projects install Expo modules', () => {
  assert.match(readText('android/settings.gradle'), /useExpoModules\(\)/);
  assert.match(readText('ios/Podfile'), /use_expo_modules!/);
});

test('each Kotlin module implements every method of its generated specification', () => {
  const specDirectory = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
  for (const source of listTrackedFiles('android/*Module.kt').map(readText)) {
    const [specName] = findCaptures(source, /(Native\w+Spec)\(/g);
    const specification = readText(`${specDirectory}/${specName}.java`);
    assertIncludesAll(
      findCaptures(source, /override fun (\w+)\(/g),
      findCaptures(specification, /public abstract \w+ (\w+)\(/g),
    );
  }
});

test('each Objective-C module implements every method of its generated protocol', () => {
  const header = readText(
    `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/PerronSpec/PerronSpec.h`,
  );
  const listSignatures = (text: string) =>
    findCaptures(text, /^- ([^;{]+)/gm).map(signature =>
      signature.replace(/\s+/g, ''),
    );

  for (const source of listTrackedFiles('ios/*.mm').map(readText)) {
    const [specName] = findCaptures(source, /<(Native\w+Spec)>/g);
    const [protocol = ''] = findCaptures(
      header,
      new RegExp(`@protocol ${specName}([^]+?)@end`, 'g'),
    );
    assertIncludesAll(listSignatures(source), listSignatures(protocol));
  }
});

test('no name from the project template is left', () => {
  const pathsWithLeftovers = listTrackedFiles('android', 'ios').filter(path =>
    /hello ?(world|app)|org\.reactjs/i.test(path + readText(path)),
  );
  assert.deepEqual(pathsWithLeftovers, []);
});
