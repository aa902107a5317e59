import type { PeerConnection } from '../../platform/liveMedia';

// The media server learns any later candidates from their connectivity checks.
const GATHERING_TIMEOUT_MS = 400;

/** Returns the offer or the answer, with its ICE candidates. */
export async function createLocalSdp(connection: PeerConnection): Promise<string> {
  await connection.setLocalDescription();
  await new Promise<void>(resolve => {
    const resolveIfComplete = () => connection.iceGatheringState === 'complete' && resolve();
    connection.addEventListener('icegatheringstatechange', resolveIfComplete);
    setTimeout(resolve, GATHERING_TIMEOUT_MS);
    resolveIfComplete();
  });
  if (!connection.localDescription) {
    throw new Error(`localDescription is null: connectionState=${connection.connectionState}`);
  }
  return connection.localDescription.sdp;
}
