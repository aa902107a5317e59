import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import {
  createLiveClass,
  createRoom,
  HOST_FEED,
  STUDENT_PARTICIPANT,
} from '../../../../dev/fakeApi/fixtures/liveClasses';
import { registerLiveClassRoutes } from '../../../../dev/fakeApi/routes/liveClasses';
import type { Schemas } from '../../../api/types';
import { HEARTBEAT_INTERVAL_MS } from '../../../modules/liveMedia/ClassPresence';
import { advanceTime, pressButton, renderApp, typeText } from '../../../testing/renderApp';
import { FakeTrack } from '../../../testing/testLiveMedia';
import { BROADCAST_TIMEOUT_MS } from './hooks/useBroadcastTimeout';

const SUBSCRIBE = 'post /live-classes/{id}/subscriptions';
const PUBLISH = 'post /live-classes/{id}/feeds';
const ANNOUNCE = 'put /live-classes/{id}/feeds/{connection_id}';

async function renderRoom(role: Schemas['Role'], status: Schemas['LiveClassStatus'] = 'live') {
  const server = createFakeApi();
  const liveClass = createLiveClass({ status });
  const room = createRoom({ relaysMedia: true, feeds: [HOST_FEED] });
  registerLiveClassRoutes(server, [liveClass], room);
  const params = { liveClassId: liveClass.id };
  const { platform } = await renderApp({ role, screen: 'LiveClassRoom', params, server });

  async function updateRoom(changes: Partial<Schemas['RoomState']>) {
    Object.assign(room, { version: room.version + 1 }, changes);
    act(() => server.emitEvent('class:room', { ...room }));
    await advanceTime(1);
  }
  return { server, liveClass, device: platform.liveMedia, updateRoom };
}

async function renderHostRoom() {
  const result = await renderRoom('teacher', 'scheduled');
  await pressButton('Start class');
  return result;
}

async function leaveRoom() {
  await pressButton('Back');
  await pressButton('Leave');
}

async function failFirstStart() {
  const { server, liveClass } = await renderRoom('teacher', 'scheduled');
  const startClass = jest.fn(async () => Object.assign(liveClass, { status: 'live' }));
  startClass.mockRejectedValueOnce(createApiError(503, 'media_server_unavailable'));
  server.setRoute('post', '/live-classes/{id}/start', startClass);
  await pressButton('Start class');
}

describe('student', () => {
  test('joins without opening the microphone or the camera', async () => {
    const { device } = await renderRoom('student');
    expect(screen.getByLabelText('Teacher’s camera')).toBeOnTheScreen();
    expect(device.captureTrack).not.toHaveBeenCalled();
  });

  test('joins when the class that they are waiting for starts', async () => {
    const { server, liveClass } = await renderRoom('student', 'scheduled');
    expect(screen.getByText('Waiting for the teacher')).toBeOnTheScreen();
    liveClass.status = 'live';
    act(() => server.emitEvent('class:changed', { liveClassId: liveClass.id }));
    expect(await screen.findByLabelText('Teacher’s camera')).toBeOnTheScreen();
  });

  test('sees a shared screen without subscribing again', async () => {
    const { server, updateRoom } = await renderRoom('student');
    await updateRoom({ feeds: [{ ...HOST_FEED, isSharingScreen: true }] });
    expect(screen.getByLabelText('Shared screen')).toHaveProp('testID', 'remote-2');
    expect(server.listCalls(SUBSCRIBE)).toHaveLength(1);
  });

  test('ignores a room state that arrives out of order', async () => {
    const { updateRoom } = await renderRoom('student');
    await updateRoom({ version: 0, isHostPresent: false });
    expect(screen.queryByText('The teacher is disconnected')).toBeNull();
  });

  test('audio only replaces the connection with one that has no video', async () => {
    const { server, device } = await renderRoom('student');
    await pressButton('Audio only');
    expect(server.listCalls(SUBSCRIBE).at(-1)).toMatchObject({ body: { isAudioOnly: true } });
    expect(device.listOpenConnections()).toHaveLength(1);
  });

  test('a failed connection is replaced', async () => {
    const { device } = await renderRoom('student');
    act(() => device.listOpenConnections()[0].setConnectionState('failed'));
    await advanceTime(1);
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByLabelText('Teacher’s camera')).toBeOnTheScreen();
  });

  test('video continues while the socket reconnects', async () => {
    const { server } = await renderRoom('student');
    act(() => server.isReachable.setState(false));
    expect(await screen.findByText(/Rejoining the class/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Teacher’s camera')).toBeOnTheScreen();
  });

  test('a mute by the teacher releases the microphone', async () => {
    const { device, updateRoom } = await renderRoom('student');
    await updateRoom({ speakers: [STUDENT_PARTICIPANT] });
    await pressButton('Unmute');
    await updateRoom({ speakers: [] });
    expect(device.releaseTrack.mock.calls).toMatchObject([[{ id: 'microphone' }]]);
  });

  test('a microphone that opens after the mute is released', async () => {
    const { server, device, updateRoom } = await renderRoom('student');
    device.captureTrack.mockImplementation(
      source => new Promise(resolve => setTimeout(resolve, 1000, new FakeTrack(source))),
    );
    await updateRoom({ speakers: [STUDENT_PARTICIPANT] });
    await pressButton('Unmute');
    await updateRoom({ speakers: [] });
    await advanceTime(1000);
    expect(device.releaseTrack).toHaveBeenCalledTimes(1);
    expect(server.listCalls(PUBLISH)).toEqual([]);
  });

  test('the heartbeat finds an end whose event was lost', async () => {
    const { liveClass, device } = await renderRoom('student');
    liveClass.status = 'ended';
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByText('The class has ended')).toBeOnTheScreen();
    expect(device.listOpenConnections()).toEqual([]);
  });

  test('leaving sends class:leave', async () => {
    const { server } = await renderRoom('student');
    await leaveRoom();
    expect(server.listCalls('class:leave')).toEqual([{ liveClassId: 'class-1' }]);
  });

  test('leaving turns the call mode off', async () => {
    const { device } = await renderRoom('student');
    await leaveRoom();
    expect(device.setCallMode).toHaveBeenLastCalledWith('off');
  });

  test('a message that fails to send stays in the field', async () => {
    const { server } = await renderRoom('student');
    await typeText('Message', 'Is torque a vector?');
    act(() => server.isReachable.setState(false));
    await pressButton('Send');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is torque a vector?');
  });
});

describe('teacher', () => {
  test('the device check shows the microphone level', async () => {
    await renderRoom('teacher', 'scheduled');
    expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 50 });
  });

  test('the device check publishes nothing', async () => {
    const { server } = await renderRoom('teacher', 'scheduled');
    expect(server.listCalls(PUBLISH)).toEqual([]);
  });

  test('a refused camera offers the phone’s settings', async () => {
    const { device } = await renderRoom('teacher', 'scheduled');
    device.captureTrack.mockResolvedValue(null);
    await pressButton('Flip camera');
    await pressButton('Settings');
    expect(device.openSettings).toHaveBeenCalled();
  });

  test('a failed start names the cause', async () => {
    await failFirstStart();
    expect(screen.getByText(/video server isn’t answering/)).toBeOnTheScreen();
  });

  test('a failed start can be retried', async () => {
    await failFirstStart();
    await pressButton('Start class');
    expect(screen.getByRole('button', { name: 'Share screen' })).toBeOnTheScreen();
  });

  test('the shared screen is sent on the third transceiver', async () => {
    const { device } = await renderHostRoom();
    await pressButton('Share screen');
    const [connection] = device.listOpenConnections();
    const trackIds = connection.getTransceivers().map(({ sender }) => sender.track?.id);
    expect(trackIds).toEqual(['microphone', 'camera', 'screen']);
  });

  test('a share that the system stops is announced as stopped', async () => {
    const { server, device } = await renderHostRoom();
    await pressButton('Share screen');
    const screenTrack = await device.captureTrack.mock.results.at(-1).value;
    act(() => screenTrack.emitEnded());
    await advanceTime(1);
    expect(server.listCalls(ANNOUNCE).at(-1)).toMatchObject({ body: { isSharingScreen: false } });
  });

  test('a share whose broadcast picker is dismissed stops after the timeout', async () => {
    const { server, device } = await renderHostRoom();
    device.listOpenConnections()[0].screenFrameCount = 40;
    await pressButton('Share screen');
    await advanceTime(BROADCAST_TIMEOUT_MS);
    expect(server.listCalls(ANNOUNCE).at(-1)).toMatchObject({ body: { isSharingScreen: false } });
  });

  test('a share that sends frames continues after the timeout', async () => {
    const { server, device } = await renderHostRoom();
    await pressButton('Share screen');
    device.listOpenConnections()[0].screenFrameCount = 1;
    await advanceTime(BROADCAST_TIMEOUT_MS);
    expect(server.listCalls(ANNOUNCE).at(-1)).toMatchObject({ body: { isSharingScreen: true } });
  });

  test('flipping opens the rear camera', async () => {
    const { device } = await renderHostRoom();
    await pressButton('Flip camera');
    expect(device.captureTrack).toHaveBeenLastCalledWith('camera', 'environment');
  });

  test('a feed that the server has revoked is published again', async () => {
    const { server, updateRoom } = await renderHostRoom();
    const announceFeed = jest.fn().mockRejectedValueOnce(createApiError(404, 'not_found'));
    server.setRoute('put', '/live-classes/{id}/feeds/{connection_id}', announceFeed);
    await updateRoom({ feeds: [] });
    await advanceTime(1000);
    expect(server.listCalls(PUBLISH)).toHaveLength(2);
  });

  test('ending the class releases the microphone and the camera', async () => {
    const { device } = await renderHostRoom();
    await pressButton('End');
    await pressButton('End class');
    expect(device.releaseTrack.mock.calls.map(([track]) => track.id)).toEqual([
      'microphone',
      'camera',
    ]);
  });
});

test('management watches another teacher’s class without publishing', async () => {
  const { server } = await renderRoom('management');
  expect(screen.getByLabelText('Teacher’s camera')).toBeOnTheScreen();
  expect(server.listCalls(PUBLISH)).toEqual([]);
});
