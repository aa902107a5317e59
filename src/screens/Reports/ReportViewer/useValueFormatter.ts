import type { Schemas } from '../../../api/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatMarks } from '../../../utils/text';

/** Returns a function that formats a report's value according to its type. */
export function useValueFormatter() {
  const { formatMoney, formatDayKey } = useFormatters();
  const formattersByType: Record<Schemas['ReportValueType'], (value: string) => string> = {
    text: value => value,
    number: value => formatMarks(Number(value)),
    percent: value => `${formatMarks(Number(value))}%`,
    money: formatMoney,
    date: formatDayKey,
  };
  return (type: Schemas['ReportValueType'], value: string | null | undefined) =>
    value ? formattersByType[type](value) : '–';
}
