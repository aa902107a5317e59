import { createFormatters } from './formatters';

function createFormattersIn(timezone = 'Asia/Kolkata') {
  return createFormatters({ timezone, currency: 'INR', country: 'IN' }, () =>
    Date.parse('2030-01-15T10:00:00+05:30'),
  );
}

test('a date belongs to the institute’s calendar day', () => {
  expect(createFormattersIn().formatDate('2030-02-28T19:00:00Z')).toBe('1 Mar');
});

test('a date in another year shows the year', () => {
  expect(createFormattersIn().formatDayKey('2029-12-31')).toBe('31 Dec 2029');
});

test('a time is labelled when the phone is in another time zone', () => {
  expect(createFormattersIn('America/New_York').formatTime('2030-01-15T18:00:00Z')).toBe(
    '1:00 pm (New York time)',
  );
});

test.each([
  ['2030-01-15T13:00:00+05:30', 'today, 10:00 am – 1:00 pm'],
  ['2030-01-20T21:00:00+05:30', 'today, 10:00 am – Sun 20 Jan, 9:00 pm'],
])('a window that ends at %s reads "%s"', (end, expected) => {
  expect(createFormattersIn().formatWindow('2030-01-15T10:00:00+05:30', end)).toBe(expected);
});

test.each([
  ['3840000.00', '₹38,40,000'],
  ['99.50', '₹99.50'],
])('the amount %s reads "%s"', (amount, expected) => {
  expect(createFormattersIn().formatMoney(amount)).toBe(expected);
});

test('a time zone that the phone knows only by its former name still formats', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
  const { formatPattern } = createFormattersIn('Europe/Kyiv');
  expect(formatPattern('2030-01-15T10:00:00Z', 'HH:mm')).toBe('12:00');
  spy.mockRestore();
});
