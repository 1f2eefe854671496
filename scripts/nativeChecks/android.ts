import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import {
  APP_VERSION,
  APPLICATION_ID,
  assertIncludesAll,
  findCaptures,
  listTrackedFiles,
  readText,
} from './projectFiles';

type Attributes = Record<string, string> & { name: string };

interface Manifest {
  'uses-permission': Attributes[];
  application: Attributes & {
    activity: Attributes;
    service: Attributes[];
    receiver: Attributes[];
  };
}

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const manifest: Manifest = parser.parse(
  readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
).manifest;
const { application } = manifest;
const buildScript = readText('android/app/build.gradle');

function listStringNames(directory: string): string[] {
  const text = readText(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`);
  return findCaptures(text, /<string name="(\w+)">/g);
}

test('Android: every XML file is well formed', () => {
  for (const path of listTrackedFiles('android/*.xml')) {
    assert.equal(XMLValidator.validate(readText(path)), true, path);
  }
});

test('Android: the manifest declares the permissions that calls need', () => {
  assertIncludesAll(
    manifest['uses-permission'].map(({ name }) =>
      name.replace('android.permission.', ''),
    ),
    [
      'CAMERA',
      'RECORD_AUDIO',
      'POST_NOTIFICATIONS',
      'USE_FULL_SCREEN_INTENT',
      'RECEIVE_BOOT_COMPLETED',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_CAMERA',
    ],
  );
});

test('Android: no foreground service has a time-limited type', () => {
  assert.deepEqual(
    application.service.map(service => service.foregroundServiceType),
    ['specialUse', 'microphone|camera'],
  );
});

test('Android: every component of the app has a class', () => {
  const { activity, service, receiver } = application;
  for (const { name } of [application, activity, ...service, ...receiver]) {
    if (name.startsWith('.')) {
      const classPath = `${APPLICATION_ID}${name}`.replace(/\./g, '/');
      assert.ok(existsSync(`${MAIN_DIRECTORY}/java/${classPath}.kt`), name);
    }
  }
});

test('Android: every referenced resource is defined', () => {
  const resourcePaths = listTrackedFiles(`${MAIN_DIRECTORY}/res`);
  const sources = listTrackedFiles(MAIN_DIRECTORY).map(readText).join('\n');
  const definedNames = [
    ...findCaptures(resourcePaths.join('\n'), /(\w+)\.xml/g),
    ...findCaptures(sources, /<(?:string|color|style) name="(\w+)"/g),
  ];
  // Names that start with abc_ belong to AppCompat.
  const referencePattern = /(?:\bR\.|["> ]@)[a-z]+[./](?!abc_)(\w+)/g;

  assertIncludesAll(definedNames, findCaptures(sources, referencePattern));
});

test('Android: the main activity is not declared above the lock screen', () => {
  assert.equal(application.activity.showWhenLocked, undefined);
});

test('Android: backups are off', () => {
  assert.equal(application.allowBackup, 'false');
});

test('Android: cleartext traffic follows the build type', () => {
  assert.match(
    application.usesCleartextTraffic ?? '',
    /^\$\{usesCleartextTraffic\}$/,
  );
});

test('Android: a release is not signed with the debug key', () => {
  assert.doesNotMatch(buildScript, /signingConfigs\.debug/);
});

test('Android: the Play install referrer library is excluded', () => {
  assert.match(buildScript, /exclude group: "com\.android\.installreferrer"/);
});

test('Android: the application id and version are those of the product', () => {
  assert.deepEqual(
    findCaptures(buildScript, /(?:applicationId|versionName) "(.+)"/g),
    [APPLICATION_ID, APP_VERSION],
  );
});

test('Android: English and French have the same strings', () => {
  assert.deepEqual(listStringNames('values-fr'), listStringNames('values'));
});
