import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useAppServices } from '../../context/AppContext';
import { useSession } from '../../context/MemberContext';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirst } from '../../utils/text';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  /** "2027-01-17" for a date, ISO 8601 for a datetime, or empty. */
  value: string;
  isDisabled?: boolean;
  onChange(value: string): void;
}

/** Picks a date or a time in the institute's time zone. */
export function DateField({ mode, value, onChange, ...fieldProps }: DateFieldProps) {
  const { platform, clock } = useAppServices();
  const { timezone } = useSession().institute;
  const { formatDateTime, formatDayKey, getDayKey, parseLocalTime } = useFormatters();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const isDate = mode === 'date';

  function openPicker() {
    const isDayKey = isDate && value !== '';
    setPickerValue(isDayKey ? parseLocalTime(value, '12:00') : new Date(value || clock.getNow()));
  }

  function confirmDate(date: Date) {
    setPickerValue(null);
    onChange(isDate ? getDayKey(date) : new Date(date.setSeconds(0, 0)).toISOString());
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value && capitalizeFirst(isDate ? formatDayKey(value) : formatDateTime(value))}
        onPress={openPicker}
      />
      {pickerValue && (
        <platform.DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={pickerValue}
          timeZone={timezone}
          onConfirm={confirmDate}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
