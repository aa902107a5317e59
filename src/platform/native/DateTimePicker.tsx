import { useState } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../dateTimePicker';

/**
 * Android has separate date and time dialogs. The library's "datetime" mode joins their results in
 * the phone's time zone, which gives the wrong day when that differs from `timeZone`.
 */
function DateThenTimePicker({ value, timeZone, onConfirm, onCancel }: DateTimePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date>();
  const mode = pickedDate ? 'time' : 'date';
  return (
    <DateTimePickerModal
      key={mode}
      isVisible
      mode={mode}
      date={pickedDate ?? value}
      timeZoneName={timeZone}
      onConfirm={pickedDate ? onConfirm : setPickedDate}
      onCancel={onCancel}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, onConfirm, onCancel } = props;
  if (Platform.OS === 'android' && mode === 'datetime') {
    return <DateThenTimePicker {...props} />;
  }
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={value}
      timeZoneName={timeZone}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
