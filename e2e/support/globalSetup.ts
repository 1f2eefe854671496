import { buildPreview } from './previewBuild';
import { startStack } from './stack';

/** Starts the services that tests share, and returns the global teardown. */
export default async function startSharedStack() {
  buildPreview();
  const { origin, stopStack } = await startStack('build/e2e-services.log');
  process.env.SHARED_STACK_ORIGIN = origin;
  return stopStack;
}
