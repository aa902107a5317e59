/** The simulated device. The preview's panel writes these, and the stand-ins in its frame read them. */
export const DEVICE_SETTINGS = {
  camera: { label: 'Camera', values: ['webcam', 'drawing', 'refused'] },
  faceCount: { label: 'Faces in view', values: ['1', '0', '2'] },
  root: { label: 'Rooted', values: ['no', 'yes'] },
};

export type DeviceSettingName = keyof typeof DEVICE_SETTINGS;

export function readDeviceSetting(name: DeviceSettingName): string | undefined {
  return localStorage.getItem(`chalkline.${name}`) ?? DEVICE_SETTINGS[name].values[0];
}

export function writeDeviceSetting(name: DeviceSettingName, value: string): void {
  localStorage.setItem(`chalkline.${name}`, value);
}
