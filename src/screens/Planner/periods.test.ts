import { BATCH } from '../../../dev/fakeApi/fixtures/people';
import { getMonthPeriod, getSemester } from './periods';

function createBatch(termStartsOn: string, termEndsOn: string) {
  return { ...BATCH, termStartsOn, termEndsOn };
}

test('the month after 31 January is February', () => {
  expect(getMonthPeriod('2028-01-31', 1)).toEqual({ startsOn: '2028-02-01', endsOn: '2028-02-29' });
});

test('without term dates the semester is the half-year', () => {
  const expected = { startsOn: '2030-07-01', endsOn: '2030-12-31' };
  expect(getSemester([BATCH], '2030-08-15', 0)).toEqual(expected);
});

test('the semester spans the running terms only', () => {
  const batches = [
    createBatch('2029-01-01', '2029-05-31'),
    createBatch('2029-12-01', '2030-04-30'),
    createBatch('2030-01-10', '2030-05-31'),
  ];
  const expected = { name: 'Semester 2', startsOn: '2029-12-01', endsOn: '2030-05-31' };
  expect(getSemester(batches, '2030-01-15', 0)).toEqual(expected);
});

test.each([
  [-1, { startsOn: '2029-07-10', endsOn: '2030-01-09' }],
  [1, { startsOn: '2030-06-01', endsOn: '2030-11-30' }],
])('offset %s adjoins the term', (offset, expected) => {
  const batches = [createBatch('2030-01-10', '2030-05-31')];
  expect(getSemester(batches, '2030-01-15', offset)).toEqual(expected);
});
