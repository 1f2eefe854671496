import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { XMLValidator } from 'fast-xml-parser';
import { parse, type PlistObject } from 'plist';
import {
  APP_VERSION,
  APPLICATION_ID,
  assertIncludesAll,
  findCaptures,
  listTrackedFiles,
  readText,
} from './projectFiles';

function readPropertyList(name: string): PlistObject {
  return parse(readText(`ios/Perron/${name}`)) as PlistObject;
}

const infoPlist = readPropertyList('Info.plist');
const project = XcodeProject.open('ios/Perron.xcodeproj/project.pbxproj');
const target = project.rootObject.getMainAppTarget('ios');
assert.ok(target, 'The Xcode project has no application target.');

test('iOS: the target compiles exactly the source files on disk', () => {
  const compiledNames = target
    .getSourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.getDisplayName());
  const sourceNames = listTrackedFiles('ios/*.swift', 'ios/*.mm').map(path =>
    basename(path),
  );

  assert.deepEqual(compiledNames.sort(), sourceNames.sort());
});

test('iOS: every file that the project references exists', () => {
  for (const object of project.values()) {
    if (
      PBXFileReference.is(object) &&
      object.props.path?.startsWith('Perron/')
    ) {
      assert.ok(existsSync(`ios/${object.props.path}`), object.props.path);
    }
  }
});

test('iOS: the bundle identifier and version are those of the product', () => {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  for (const { props } of buildConfigurations) {
    assert.equal(props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, APPLICATION_ID);
    assert.equal(props.buildSettings.MARKETING_VERSION, APP_VERSION);
  }
});

test('iOS: the storyboard, scheme and privacy manifest are well formed', () => {
  for (const path of listTrackedFiles(
    'ios/*.storyboard',
    'ios/*.xcscheme',
    'ios/*.xcprivacy',
  )) {
    assert.equal(XMLValidator.validate(readText(path)), true, path);
  }
});

test('iOS: calls have their background modes', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'voip']);
});

test('iOS: the app adopts the scene life cycle that the iOS 27 SDK requires', () => {
  assert.ok('UIApplicationSceneManifest' in infoPlist);
});

test('iOS: the app is entitled to receive pushes', () => {
  assert.ok('aps-environment' in readPropertyList('Perron.entitlements'));
});

test('iOS: transport security is enforced', () => {
  const transportSecurity = infoPlist.NSAppTransportSecurity as PlistObject;
  assert.equal(transportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS: the icon font is registered', () => {
  const fontDirectory =
    'node_modules/@react-native-vector-icons/material-icons/fonts';
  assert.deepEqual(infoPlist.UIAppFonts, readdirSync(fontDirectory));
});

for (const language of ['en', 'fr']) {
  test(`iOS: ${language}.lproj has every usage description`, () => {
    const strings = readText(`ios/Perron/${language}.lproj/InfoPlist.strings`);
    assertIncludesAll(
      findCaptures(strings, /^"(\w+)" = ".+";$/gm),
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    );
  });
}
