import { buildPreview } from './previewBuild';
import { startStack } from './stack';

/** Starts the services that tests share, and returns the global teardown. */
export default async function startSharedStack() {
  buildPreview();
  const { stopStack, ...stack } = await startStack('build/e2e-services.log');
  process.env.SHARED_STACK = JSON.stringify(stack);
  return stopStack;
}
