const { expect } = require('@playwright/test');

const { getButton, openScreen } = require('./actions');

/** Runs in the page. It records the app's peer connections and socket for the test to inspect. */
function recordConnections(iceTransportPolicy) {
  globalThis.peerConnections = [];
  globalThis.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      globalThis.peerConnections.push(this);
    }
  };
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function sendAndRecord(data) {
    globalThis.latestSocket = this;
    send.call(this, data);
  };
}

/** Opens the camera and microphone check. */
async function openCall(page, appointmentId, iceTransportPolicy = 'all') {
  await page.evaluate(recordConnections, iceTransportPolicy);
  await openScreen(page, 'Call', { appointmentId });
}

async function joinCall(page, appointmentId, iceTransportPolicy) {
  await openCall(page, appointmentId, iceTransportPolicy);
  await getButton(page, 'Join now').click();
}

/** The statistics of the page's latest peer connection. */
function readStats(page) {
  return page.evaluate(async () => {
    const report = await globalThis.peerConnections.at(-1)?.getStats();
    return report ? [...report.values()] : [];
  });
}

async function countDecodedFrames(page) {
  const stats = await readStats(page);
  return (
    stats.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'video')?.framesDecoded ?? 0
  );
}

async function expectRemoteVideo(page, name) {
  await expect(page.getByRole('img', { name: `Video of ${name}` })).toBeVisible({
    timeout: 45_000,
  });
  const initialFrameCount = await countDecodedFrames(page);
  await expect.poll(() => countDecodedFrames(page)).toBeGreaterThan(initialFrameCount);
}

module.exports = { expectRemoteVideo, joinCall, openCall, readStats };
