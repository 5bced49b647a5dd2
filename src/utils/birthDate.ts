export interface BirthDateFields {
  year: string;
  month: string;
  day: string;
}
type BirthDateProblem = 'incomplete' | 'ambiguousYear' | 'outsideEra' | 'invalidDate';

interface Era {
  name: string;
  aliases: string[];
  firstDay: string;
}

/** Newest first. */
const ERAS: Era[] = [
  { name: '令和', aliases: ['令和', '令', 'r', 'reiwa'], firstDay: '2019-05-01' },
  { name: '平成', aliases: ['平成', '平', 'h', 'heisei'], firstDay: '1989-01-08' },
  { name: '昭和', aliases: ['昭和', '昭', 's', 'showa'], firstDay: '1926-12-25' },
  { name: '大正', aliases: ['大正', '大', 't', 'taisho'], firstDay: '1912-07-30' },
];
const EARLIEST_YEAR = 1900;

const getYear = (date: string): number => Number(date.slice(0, 4));
const findEra = (date: string): Era | undefined => ERAS.find((era) => date >= era.firstDay);

function normalizeField(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.]/g, '')
    .replace(/[年月日]$/, '');
}

function parseYear(text: string): { year: number; era?: Era } | null {
  if (/^\d{4}$/.test(text)) return { year: Number(text) };
  const [, alias = '', eraYear] = /^(\D+?)(元|\d{1,2})$/.exec(text) ?? [];
  const era = ERAS.find(({ aliases }) => aliases.includes(alias));
  if (!era) return null;
  return { year: getYear(era.firstDay) - 1 + (eraYear === '元' ? 1 : Number(eraYear)), era };
}

/** Returns the `YYYY-MM-DD` date, or the reason that `fields` is not one. */
export function validateBirthDate(fields: BirthDateFields): { date: string } | { problem: BirthDateProblem } {
  const yearText = normalizeField(fields.year);
  const month = normalizeField(fields.month);
  const day = normalizeField(fields.day);
  if (!yearText || !month || !day) return { problem: 'incomplete' };
  if (/^\d{1,2}$/.test(yearText)) return { problem: 'ambiguousYear' };

  const parsed = parseYear(yearText);
  if (!parsed || parsed.year < EARLIEST_YEAR) return { problem: 'invalidDate' };
  const date = `${parsed.year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date rolls an overflowing day into the next month, so only a real date survives the round trip.
  if (new Date(date).toJSON()?.slice(0, 10) !== date) return { problem: 'invalidDate' };
  if (parsed.era && parsed.era !== findEra(date)) return { problem: 'outsideEra' };
  return { date };
}

export function parseBirthDate(fields: BirthDateFields): string | null {
  const result = validateBirthDate(fields);
  return 'date' in result ? result.date : null;
}

export function splitBirthDate(birthDate: string | null): BirthDateFields {
  const [year = '', month = '', day = ''] = birthDate?.split('-').map((part) => String(Number(part))) ?? [];
  return { year, month, day };
}

/** Both arguments are `YYYY-MM-DD`. A person born on 29 February gains a year on 1 March in a common year. */
export function calculateAge(birthDate: string, onDate: string): number {
  const isBeforeBirthday = onDate.slice(5) < birthDate.slice(5);
  return getYear(onDate) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
}

/** Returns the era year of `date`, such as 昭和25年, or null before 大正. */
export function formatEraYear(date: string): string | null {
  const era = findEra(date);
  if (!era) return null;
  const eraYear = getYear(date) - getYear(era.firstDay) + 1;
  return `${era.name}${eraYear === 1 ? '元' : eraYear}年`;
}
