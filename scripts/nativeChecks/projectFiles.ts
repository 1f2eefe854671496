import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export const APPLICATION_ID = 'ca.perron.app';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function runCommand(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' });
}

export function listTrackedFiles(...patterns: string[]): string[] {
  return runCommand('git', 'ls-files', ...patterns)
    .trim()
    .split('\n');
}

/** Returns the first capture group of every match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function assertIncludesAll(actual: string[], expected: string[]) {
  assert.ok(expected.length > 0, 'expected must not be empty');
  const missingValues = expected.filter(value => !actual.includes(value));
  assert.deepEqual(missingValues, []);
}

export const APP_VERSION: string = JSON.parse(readText('package.json')).version;
