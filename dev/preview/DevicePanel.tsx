import { APP_STATE_EVENT } from '../platform/appState';
import {
  DEVICE_SETTINGS,
  readDeviceSetting,
  writeDeviceSetting,
  type DeviceSettingName,
} from '../platform/deviceSettings';

function setAppState(state: string) {
  frames[0]?.dispatchEvent(new CustomEvent(APP_STATE_EVENT, { detail: state }));
}

function renderOptions(values: string[]) {
  return values.map(value => <option key={value}>{value}</option>);
}

export function DevicePanel() {
  return (
    <article>
      {(Object.keys(DEVICE_SETTINGS) as DeviceSettingName[]).map(name => (
        <label key={name}>
          {DEVICE_SETTINGS[name].label}
          <select
            defaultValue={readDeviceSetting(name)}
            onChange={event => writeDeviceSetting(name, event.target.value)}
          >
            {renderOptions(DEVICE_SETTINGS[name].values)}
          </select>
        </label>
      ))}
      <label>
        App state
        <select onChange={event => setAppState(event.target.value)}>
          {renderOptions(['active', 'inactive', 'background'])}
        </select>
      </label>
    </article>
  );
}
