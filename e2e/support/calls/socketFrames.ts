import type { Page } from '@playwright/test';

/** Returns the frame to send in place of `frame`, or null to drop it. */
type FrameHandler = (frame: string) => string | null;

declare global {
  interface Window {
    handleCallFrame(frame: string): Promise<string | null>;
  }
}

/** Passes the call events that the page sends to the server through `handleFrame`. */
export async function interceptCallFrames(
  page: Page,
  handleFrame: FrameHandler,
) {
  await page.exposeFunction('handleCallFrame', handleFrame);
  await page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = async function (
      data: Parameters<typeof send>[0],
    ) {
      const isCallFrame = typeof data === 'string' && data.includes('"call:');
      const frame = isCallFrame ? await window.handleCallFrame(data) : data;
      if (frame !== null) {
        send.call(this, frame);
      }
    };
  });
}

export function alterCiphertext(frame: string): string {
  return frame.replace(/(?<="ciphertext":".{20})./, character =>
    character === 'A' ? 'B' : 'A',
  );
}

export function dropSignal(frame: string): string | null {
  return frame.includes('"call:signal"') ? null : frame;
}
