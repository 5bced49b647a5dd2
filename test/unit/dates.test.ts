import { calculateAge, formatEraYear, parseBirthDate, validateBirthDate } from '../../src/utils/birthDate';
import { addMonths, getDayStart, getMonthRange, toJapanDate } from '../../src/utils/japanTime';

test.each(['1950', '１９５０', '1950年', '昭和25', '昭和２５年', 'S25', 's.25'])(
  'the birth year %s is 1950',
  (year) => {
    expect(parseBirthDate({ year, month: '7', day: '15' })).toBe('1950-07-15');
  },
);

test('元年 is the first year of an era', () => {
  expect(parseBirthDate({ year: '平成元年', month: '1', day: '8' })).toBe('1989-01-08');
});

test.each([
  ['25', '7', '15', 'ambiguousYear'],
  ['96', '7', '15', 'ambiguousYear'],
  ['平成1', '1', '7', 'outsideEra'],
  ['S65', '1', '1', 'outsideEra'],
  ['1950', '2', '30', 'invalidDate'],
  ['1950', '13', '1', 'invalidDate'],
  ['1950', '', '1', 'incomplete'],
])('%s-%s-%s is refused as %s', (year, month, day, problem) => {
  expect(validateBirthDate({ year, month, day })).toEqual({ problem });
});

test.each([
  ['2009-02-01', '2027-01-31', 17],
  ['2009-02-01', '2027-02-01', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('someone born on %s is, on %s, aged %i', (birthDate, onDate, expected) => {
  expect(calculateAge(birthDate, onDate)).toBe(expected);
});

test('the era year changes on the first day of the era', () => {
  expect(['2019-04-30', '2019-05-01'].map(formatEraYear)).toEqual(['平成31年', '令和元年']);
});

test('the business day starts at midnight in Japan', () => {
  expect(toJapanDate('2027-01-31T15:00:00Z')).toBe('2027-02-01');
  expect(getDayStart('2027-02-01')).toBe('2027-01-31T15:00:00.000Z');
});

test('a month range ends on the last day of the month', () => {
  expect(getMonthRange(addMonths('2027-12', 2))).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('business dates do not use Intl, which follows the calendar of the phone', () => {
  const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat');

  expect(toJapanDate('2027-01-10T05:30:00Z')).toBe('2027-01-10');
  expect(dateTimeFormat).not.toHaveBeenCalled();
});
