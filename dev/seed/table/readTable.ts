import { CsvError, parse } from 'csv-parse/sync';
import { SetupError } from '../../stack/setupError';

const COLUMNS = ['mode', 'locality', 'type', 'bhk', 'price', 'areaSqft'] as const;
const OPTIONAL_COLUMNS = ['furnishing', 'address', 'title', 'description'] as const;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 20;

type Column = (typeof COLUMNS | typeof OPTIONAL_COLUMNS)[number];
export type Cells = Record<Column, string>;

export interface Row {
  line: number;
  /** Null where the cells do not line up with the header, as after an unquoted "60,00,000". */
  cells: Cells | null;
}

/** Lets "Area (sq ft)" stand for `areaSqft`, and "Semi-furnished" for `semifurnished`. */
export const lettersOf = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');

/** The header is the line that names the most columns, so a title may stand above it. */
function findHeader(lines: string[]): { index: number; delimiter: string } {
  const best = lines
    .slice(0, MAX_LINES_ABOVE_HEADER + 1)
    .flatMap((line, index) =>
      DELIMITERS.map(delimiter => {
        const names = line.split(delimiter).map(lettersOf);
        const missing = COLUMNS.filter(column => !names.includes(lettersOf(column)));
        return { index, delimiter, missing };
      }),
    )
    .reduce((a, b) => (b.missing.length < a.missing.length ? b : a));

  if (best.missing.length === COLUMNS.length) {
    throw new SetupError(
      `No header found. Save the table as UTF-8 CSV with: ${COLUMNS.join(', ')}.`,
    );
  }
  if (best.missing.length > 0) {
    throw new SetupError(`The table has no column for: ${best.missing.join(', ')}.`);
  }
  return best;
}

/** The header and every row below it that is not empty. */
function readRecords(text: string): { values: string[]; line: number }[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { index, delimiter } = findHeader(lines);
  const records: ReturnType<typeof readRecords> = [];
  try {
    parse(lines.fill('', 0, index).join('\n'), {
      delimiter,
      bom: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (values, { lines: line }) => {
        records.push({ values, line });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new SetupError(`${error.message}.`) : error;
  }
  return records;
}

export function readTable(text: string): Row[] {
  const records = readRecords(text);
  const names = records.shift()?.values.map(lettersOf) ?? [];
  const positions = [...COLUMNS, ...OPTIONAL_COLUMNS].map(column => {
    const position = names.indexOf(lettersOf(column));
    if (position !== names.lastIndexOf(lettersOf(column))) {
      throw new SetupError(`The table has two columns for ${column}. Remove one.`);
    }
    return [column, position] as const;
  });
  const cellsOf = (values: string[]): Cells =>
    Object.fromEntries(positions.map(([column, at]) => [column, values[at] ?? ''])) as Cells;

  return records.map(({ values, line }) => ({
    line,
    cells: values.slice(names.length).some(Boolean) ? null : cellsOf(values),
  }));
}
