import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { useState } from 'react';
import { Button, Sheet } from '../../src/components';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import { colors, fonts } from '../../src/theme';

const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: 12,
  font: `17px ${fonts.regular}`,
};

export function DateTimePicker({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [text, setText] = useState(
    formatInTimeZone(value, timeZone, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"),
  );
  const confirmValue = () => onConfirm(fromZonedTime(text, timeZone));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Confirm" isDisabled={!text} onPress={confirmValue} />}
    >
      <input
        aria-label="Chosen date"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        style={INPUT_STYLE}
        onChange={event => setText(event.target.value)}
      />
    </Sheet>
  );
}
