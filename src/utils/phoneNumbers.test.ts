import { formatPhoneNumber } from './phoneNumbers';

test.each([
  ['+919876543210', ['+91', '98765', '43210']],
  ['+14155550100', ['+1', '415', '555', '0100']],
])('%s is grouped as %j', (phone, expectedGroups) => {
  expect(formatPhoneNumber(phone).split('\u00A0')).toEqual(expectedGroups);
});

test('a number without a grouping pattern is unchanged', () => {
  expect(formatPhoneNumber('+971501234567')).toBe('+971501234567');
});
