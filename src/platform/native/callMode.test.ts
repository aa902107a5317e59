import { AppRegistry, AppState } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { createCallModeSetter } from './callMode';
import NativeLiveClassService from './specs/NativeLiveClassService';

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('./specs/NativeLiveClassService', () => ({ startService: jest.fn() }));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
const startService = jest.mocked(NativeLiveClassService.startService);
let setCallMode: ReturnType<typeof createCallModeSetter>;

beforeEach(() => {
  setCallMode = createCallModeSetter();
  setCallMode('listening');
});

test('audio routing starts once, as a video call, which uses the speaker', () => {
  setCallMode('speaking');
  expect(jest.mocked(InCallManager.start).mock.calls).toEqual([[{ media: 'video' }]]);
});

test('audio routing stops with the call', () => {
  setCallMode('off');
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('the service has the microphone type only while speaking', () => {
  setCallMode('speaking');
  setCallMode('speaking');
  expect(startService.mock.calls).toEqual([[false], [true]]);
});

test('the service is started again when the app returns to the foreground', () => {
  const [[, handleStateChange]] = jest.mocked(AppState.addEventListener).mock.calls;
  handleStateChange('active');
  expect(startService).toHaveBeenCalledTimes(2);
});

test('the headless task lasts until the call ends', async () => {
  const [[, getTask]] = registerHeadlessTask.mock.calls;
  const onTaskFinished = jest.fn();
  getTask()({}).then(onTaskFinished);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onTaskFinished).not.toHaveBeenCalled();

  setCallMode('off');
  await jest.advanceTimersByTimeAsync(0);
  expect(onTaskFinished).toHaveBeenCalled();
});
