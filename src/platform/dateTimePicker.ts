/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  /** The IANA time zone in which the value is shown and chosen. */
  timeZone: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
