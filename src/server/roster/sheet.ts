import { foldName } from '../../rules';

export const SHEETS = ['rotations', 'encounter-types', 'observers', 'learners'] as const;
export type SheetName = (typeof SHEETS)[number];

/** Where a roster's sheets come from: a folder of CSV files, or a workbook. */
export interface RosterSource {
  readonly rowWord: 'line' | 'row';
  labelOf(sheet: SheetName): string;
  /** Each value is tidied. */
  linesOf(sheet: SheetName, columns: string[]): Line[];
}

export interface Line {
  readonly number: number;
  readonly values: readonly string[];
}

export interface SheetRow {
  readonly line: number;
  readonly cells: Readonly<Record<string, string>>;
  readonly overflows: boolean;
}

/** A fault that leaves none of a sheet readable. */
export class SheetFault extends Error {
  constructor(
    cause: string,
    readonly line?: number,
  ) {
    super(cause);
  }
}

export const HEADER_SEARCH_ROWS = 20;

/** Pasted text brings these along. Only the joiners in Persian, Indic names and emoji matter. */
const INVISIBLE = /(?![\u200c\u200d])\p{Cf}|(?<![\p{sc=Arab}\p{M}\p{So}])[\u200c\u200d]/gu;
const BLANKS = /[\s\p{Cc}]+/gu;

/** A value as a person sees it, with nothing that could act on a terminal. */
export function tidy(value: string): string {
  return value && value.replace(INVISIBLE, '').replace(BLANKS, ' ').trim().normalize();
}

/** Of some candidates for a header, the first that names the most columns. */
export function bestHeader<T extends Line>(candidates: T[], columns: string[]): T | undefined {
  const scores = candidates.map(({ values }) => {
    const names = values.map(foldName);
    return columns.filter((column) => names.includes(foldName(column))).length;
  });
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** The named columns of the rows below the header. */
export function* rowsOf(allLines: Line[], columns: string[]): Generator<SheetRow> {
  const lines = allLines.filter(({ values }) => values.some(Boolean));
  const header = bestHeader(lines.slice(0, HEADER_SEARCH_ROWS), columns);
  if (!header) throw new SheetFault('there are no rows');
  const names = header.values.map(foldName);
  const positions = columns.map((column) => [column, names.indexOf(foldName(column))] as const);
  const faults = positions.flatMap(([column, position]) => {
    if (position < 0) return `no column "${column}"`;
    return names.includes(foldName(column), position + 1) ? `the column "${column}" twice` : [];
  });
  if (faults.length > 0) throw new SheetFault(`the header has ${faults.join(', ')}`, header.number);

  const body = lines.slice(lines.indexOf(header) + 1);
  if (body.length === 0) throw new SheetFault('there are no rows below the header', header.number);
  // Excel pads the header with empty cells to the width of the longest row.
  const width = header.values.findLastIndex(Boolean) + 1;
  for (const { number, values } of body) {
    const cells: Record<string, string> = {};
    for (const [column, position] of positions) cells[column] = values[position] ?? '';
    yield { line: number, cells, overflows: values.findLastIndex(Boolean) >= width };
  }
}
