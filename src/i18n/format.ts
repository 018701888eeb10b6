export interface Format {
  locale: string;
  number(value: number, options?: Intl.NumberFormatOptions): string;
  date(ms: number): string;
  dateTime(ms: number): string;
  /** `0:42`, `1:02:03`. */
  duration(ms: number): string;
  bytes(count: number): string;
  /** Reads what a person typed, in Western, Arabic, Persian, Devanagari or full-width digits. NaN if it is no number. */
  parseNumber(text: string): number;
}

const BYTE_UNITS = ['kilobyte', 'megabyte', 'gigabyte', 'terabyte'];
const FOREIGN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const DEVANAGARI_ZERO = 0x966;
/** As keyboards and word processors write them. */
const OTHER_MARKS: Record<string, string> = {
  '\u2212': '-',
  '\u2013': '-',
  '\uff0d': '-',
  '\u066b': '.',
  '\uff0e': '.',
  '\uff0c': ',',
  '\u00a0': ' ',
  '\u202f': ' ',
  '\u2009': ' ',
  '\u2019': "'",
};

const plainMark = (sign: string): string => OTHER_MARKS[sign] ?? sign;

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code >> 4 === DEVANAGARI_ZERO >> 4 ? code - DEVANAGARI_ZERO : code % 16);
}

function parseNumber(text: string, groupMark: string): number {
  const typed = text
    .replace(FOREIGN_DIGITS, westernDigit)
    .replace(/[\u066c\u200e\u200f\u061c]/g, '')
    .replace(/[^\0-\x7f]/g, plainMark)
    .trim();
  // Keypads offer the system's decimal mark, which need not be the app's. So either mark is a decimal point,
  // unless it stands exactly where this locale groups thousands.
  const lakhs = groupMark === ',' ? '(,\\d{2})*' : '';
  const isGrouped = new RegExp(
    `^-?[1-9]\\d{0,2}${lakhs}([${groupMark}]\\d{3})+([^\\d${groupMark}]\\d*)?$`,
  ).test(typed);
  const plain = (isGrouped ? typed.split(groupMark).join('') : typed).replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

export function createFormat(locale: string): Format {
  const plain = new Intl.NumberFormat(locale);
  const twoDigits = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 });
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(locale, day);
  const dateTimes = new Intl.DateTimeFormat(locale, { ...day, hour: 'numeric', minute: '2-digit' });
  const groupMark = plainMark(/[.,'’]/.exec(plain.format(1_000_000))?.[0] ?? ' ');

  const number: Format['number'] = (value, options) =>
    options ? value.toLocaleString(locale, options) : plain.format(value);

  return {
    locale,
    number,
    date: (ms) => dates.format(ms),
    dateTime: (ms) => dateTimes.format(ms),
    duration(ms) {
      const seconds = Math.round(Math.max(0, ms) / 1000);
      const minutes = Math.floor(seconds / 60);
      const lead =
        minutes < 60
          ? plain.format(minutes)
          : `${plain.format(Math.floor(minutes / 60))}:${twoDigits.format(minutes % 60)}`;
      return `${lead}:${twoDigits.format(seconds % 60)}`;
    },
    bytes(count) {
      let value = count > 0 ? Math.max(count / 1000, 0.1) : 0;
      let step = 0;
      for (; value >= 999.5 && step < BYTE_UNITS.length - 1; step++) value /= 1000;
      return number(value, {
        style: 'unit',
        unit: BYTE_UNITS[step],
        maximumFractionDigits: value < 100 ? 1 : 0,
      });
    },
    parseNumber: (text) => parseNumber(text, groupMark),
  };
}
