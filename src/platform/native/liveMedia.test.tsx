import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { mediaDevices, MediaStream, permissions, RTCPeerConnection } from 'react-native-webrtc';
import { createLiveMediaDevice } from './liveMedia';

jest.mock('./callMode', () => ({ createCallModeSetter: jest.fn() }));
jest.mock('react-native-webrtc', () => {
  class MockPeerConnection {}
  Object.assign(MockPeerConnection.prototype, {
    setRemoteDescription: jest.fn(),
    getReceivers: () => [{ track: { kind: 'video' } }],
    close: jest.fn(),
  });
  return {
    mediaDevices: { getUserMedia: jest.fn(), getDisplayMedia: jest.fn() },
    MediaStream: jest.fn(),
    permissions: { request: jest.fn() },
    RTCPeerConnection: MockPeerConnection,
    RTCView: 'RTCView',
  };
});

const OFFER = { type: 'offer', sdp: 'v=0' } as const;
const device = createLiveMediaDevice();
const track = { id: 'track-1', enabled: true, addEventListener: jest.fn(), stop: jest.fn() };
const stream = { getTracks: () => [track], toURL: () => 'stream-1', release: jest.fn() };
const showPicker = jest.fn();

beforeEach(() => {
  NativeModules.ScreenCapturePickerViewManager = { show: showPicker };
  jest.mocked(permissions.request).mockResolvedValue(true);
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream);
  jest.mocked(mediaDevices.getDisplayMedia).mockResolvedValue(stream);
  jest.mocked(MediaStream).mockReturnValue(stream);
});

test('the camera is opened with the requested facing mode', async () => {
  await device.captureTrack('camera', 'environment');
  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({
    video: expect.objectContaining({ facingMode: 'environment' }),
  });
});

test('a refused permission resolves to null', async () => {
  jest.mocked(permissions.request).mockResolvedValue(false);
  expect(await device.captureTrack('microphone', 'user')).toBeNull();
});

test('a declined screen-capture dialog resolves to null', async () => {
  jest.mocked(mediaDevices.getDisplayMedia).mockRejectedValue({ message: 'NotAllowedError' });
  expect(await device.captureTrack('screen', 'user')).toBeNull();
});

test('screen capture on iOS opens the broadcast picker', async () => {
  await device.captureTrack('screen', 'user');
  expect(showPicker).toHaveBeenCalledTimes(1);
});

test('releasing a track also releases its native stream and tracks', async () => {
  device.releaseTrack(await device.captureTrack('camera', 'user'));
  expect(stream.release).toHaveBeenCalledWith();
});

test('the video view shows the stream of its track', async () => {
  render(<device.VideoView track={await device.captureTrack('camera', 'user')} label="Camera" />);
  expect(screen.getByLabelText('Camera')).toHaveProp('streamURL', 'stream-1');
});

test('a description for a closed connection never reaches the native module', async () => {
  const connection = device.createPeerConnection([]);
  connection.close();
  await expect(connection.setRemoteDescription(OFFER)).rejects.toThrow('closed');
  expect(RTCPeerConnection.prototype.setRemoteDescription).not.toHaveBeenCalled();
});

test('received streams are released before the connection closes', async () => {
  const connection = device.createPeerConnection([]);
  await connection.setRemoteDescription(OFFER);
  connection.close();
  const [closeOrder] = jest.mocked(RTCPeerConnection.prototype.close).mock.invocationCallOrder;
  expect(stream.release.mock.invocationCallOrder[0]).toBeLessThan(closeOrder);
});
