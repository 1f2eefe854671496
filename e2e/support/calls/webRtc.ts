import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

/** Records the page's later connections, each created with `overrides` in its configuration. */
export async function recordPeerConnections(
  page: Page,
  overrides: RTCConfiguration = {},
) {
  await page.evaluate(configurationOverrides => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, ...configurationOverrides });
        window.peerConnections.push(this);
      }
    };
  }, overrides);
}

/** Returns the statistics of one `type` from the page's open connections. */
export function listStatistics(page: Page, type: RTCStatsType) {
  return page.evaluate(async expectedType => {
    const reports = await Promise.all(
      window.peerConnections
        .filter(connection => connection.signalingState !== 'closed')
        .map(connection => connection.getStats()),
    );
    return reports
      .flatMap(report => [...report.values()])
      .filter(entry => entry.type === expectedType);
  }, type);
}

export async function readInboundCounter(
  page: Page,
  kind: 'audio' | 'video',
  counter: 'framesDecoded' | 'packetsReceived' | 'totalAudioEnergy',
): Promise<number> {
  const streams = await listStatistics(page, 'inbound-rtp');
  return streams
    .filter(stream => stream.kind === kind)
    .reduce((total, stream) => total + (stream[counter] ?? 0), 0);
}

export async function expectMovingVideo(page: Page) {
  const readFrameCount = () =>
    readInboundCounter(page, 'video', 'framesDecoded');
  const initialFrameCount = await readFrameCount();
  await expect.poll(readFrameCount).toBeGreaterThan(initialFrameCount + 5);
}

export async function expectAudibleAudio(page: Page) {
  await expect
    .poll(() => readInboundCounter(page, 'audio', 'totalAudioEnergy'))
    .toBeGreaterThan(0);
}

export function countOpenConnections(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      window.peerConnections.filter(
        connection => connection.signalingState !== 'closed',
      ).length,
  );
}

/** The origin line changes with every negotiation, and the ICE username only with a restart. */
export async function readLocalDescription(page: Page) {
  const sdp = await page.evaluate(
    () => window.peerConnections[0]!.localDescription!.sdp,
  );
  return {
    origin: sdp.match(/^o=.+/m)![0],
    iceUsername: sdp.match(/^a=ice-ufrag:.+/m)![0],
  };
}

/** Makes the connection report a loss, which no browser setting can cause on loopback. */
export async function reportDisconnection(page: Page) {
  await page.evaluate(() => {
    const connection = window.peerConnections.at(-1)!;
    Object.defineProperty(connection, 'connectionState', {
      value: 'disconnected',
    });
    connection.dispatchEvent(new Event('connectionstatechange'));
  });
}
