import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

const INPUT_PATTERNS = ['App.tsx', 'package*.json', 'src/**', 'dev/**'];

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const filePath of globSync(INPUT_PATTERNS).sort()) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Builds the static preview, unless build/preview was built from the same inputs. */
export function buildPreview() {
  const markerPath = `build/preview/${hashInputs()}`;
  if (!existsSync(markerPath)) {
    execFileSync(
      'node_modules/.bin/vite',
      ['build', 'dev', '--logLevel=error'],
      { stdio: 'inherit' },
    );
    writeFileSync(markerPath, '');
  }
}
