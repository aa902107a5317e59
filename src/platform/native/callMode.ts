import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallMode } from '../liveMedia';
import NativeLiveClassService from './specs/NativeLiveClassService';

// LiveClassService.kt runs the headless task of this name.
const HEADLESS_TASK_NAME = 'LiveClass';
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

export function createCallModeSetter(): (mode: CallMode) => void {
  let currentMode: CallMode = 'off';
  let finishHeadlessTask = () => {};

  function updateService() {
    if (currentMode === 'off') {
      finishHeadlessTask();
    } else {
      NativeLiveClassService?.startService(currentMode === 'speaking');
    }
  }

  async function startAudioRouting() {
    // Without this permission, audio goes to the speaker instead of a Bluetooth headset.
    if (Platform.OS === 'android' && Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    if (currentMode !== 'off') {
      InCallManager.start({ media: 'video' });
    }
  }

  // Android runs timers in the background only during a headless task. Its end stops the service.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => async () => {
    if (currentMode !== 'off') {
      await new Promise<void>(resolve => (finishHeadlessTask = resolve));
    }
  });
  // Android refuses to start the service from the background, so each return starts it again.
  AppState.addEventListener('change', state => state === 'active' && updateService());

  return function setCallMode(mode) {
    const previousMode = currentMode;
    if (mode === previousMode) {
      return;
    }
    currentMode = mode;
    updateService();
    if (mode === 'off') {
      InCallManager.stop();
    } else if (previousMode === 'off') {
      startAudioRouting();
    }
  };
}
