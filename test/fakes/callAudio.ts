import type { CallAudio } from '../../src/domain/platform/callAudio';

export function createFakeCallAudio() {
  return {
    startSession: jest.fn(),
    stopSession: jest.fn(),
    setSpeakerEnabled: jest.fn(),
    startRingback: jest.fn(),
    stopRingback: jest.fn(),
  } satisfies CallAudio;
}
