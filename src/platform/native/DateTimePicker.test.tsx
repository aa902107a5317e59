import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const PICKED_DATE = new Date('2030-01-20T10:00:00+04:00');
const PICKED_TIME = new Date('2030-01-20T23:30:00+04:00');
const onConfirm = jest.fn();

function renderPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  render(
    <DateTimePicker
      mode="datetime"
      value={new Date()}
      timeZone="Asia/Dubai"
      onConfirm={onConfirm}
    />,
  );
}

function getDialogProps() {
  return DateTimePickerModal.mock.lastCall[0];
}

test('iOS shows one picker in the given time zone', () => {
  renderPicker('ios');
  expect(getDialogProps()).toMatchObject({ mode: 'datetime', timeZoneName: 'Asia/Dubai' });
});

test('Android opens the time dialog on the picked date', () => {
  renderPicker('android');
  act(() => getDialogProps().onConfirm(PICKED_DATE));
  expect(getDialogProps()).toMatchObject({ mode: 'time', date: PICKED_DATE });
});

test('Android confirms only the result of the time dialog', () => {
  renderPicker('android');
  act(() => getDialogProps().onConfirm(PICKED_DATE));
  act(() => getDialogProps().onConfirm(PICKED_TIME));
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});
