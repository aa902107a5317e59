import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../dateTimePicker';

export function DateTimePicker({
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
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
