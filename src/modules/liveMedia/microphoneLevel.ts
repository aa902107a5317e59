import type { LiveMediaDevice, MediaTrack } from '../../platform/liveMedia';
import { createLocalSdp } from './negotiation';

const SAMPLE_INTERVAL_MS = 150;

/**
 * Reports the input level of `track`, from 0 to 1, and returns the function that stops.
 * Phones record only for a connected peer, so this sends the track to a silent local one.
 */
export function monitorMicrophoneLevel(
  device: LiveMediaDevice,
  track: MediaTrack,
  onLevel: (level: number) => void,
): () => void {
  const sender = device.createPeerConnection([]);
  const receiver = device.createPeerConnection([]);
  let isStopped = false;

  async function sampleLevels() {
    await sender.addTransceiver('audio', { direction: 'sendonly' }).sender.replaceTrack(track);
    await receiver.setRemoteDescription({ type: 'offer', sdp: await createLocalSdp(sender) });
    for (const transceiver of receiver.getTransceivers()) {
      if (transceiver.receiver.track) {
        transceiver.receiver.track.enabled = false;
      }
    }
    await sender.setRemoteDescription({ type: 'answer', sdp: await createLocalSdp(receiver) });
    while (!isStopped) {
      const reports = await sender.getStats();
      reports.forEach(report => report.type === 'media-source' && onLevel(report.audioLevel ?? 0));
      await new Promise<void>(resolve => setTimeout(resolve, SAMPLE_INTERVAL_MS));
    }
  }

  // Closing the connections rejects whichever step is in flight.
  sampleLevels().catch(error => isStopped || console.warn('Microphone monitor failed:', error));
  return () => {
    isStopped = true;
    sender.close();
    receiver.close();
  };
}
