import { readFileSync, statSync } from 'node:fs';
import { CsvError, parse } from 'csv-parse/sync';
import { foldName } from '../../rules/names';

export type ReportFault = (line: number | null, cause: string) => void;

export interface SheetRow {
  readonly line: number;
  readonly cells: Readonly<Record<string, string>>;
}

interface Line {
  readonly number: number;
  readonly values: readonly string[];
}

interface Header {
  readonly delimiter: string;
  readonly line: Line;
  readonly missing: readonly string[];
}

const MAX_FILE_MEGABYTES = 10;
const HEADER_SEARCH_ROWS = 20;
const DELIMITERS = [',', ';', '\t'];

/** The named columns of a CSV file, or no rows if the file as a whole has a fault. */
export function readSheet(path: string, columns: string[], report: ReportFault): SheetRow[] {
  const text = readText(path, report);
  if (text === null) return [];
  try {
    return rowsOf(text, columns, report);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    report(Number(error['lines']), 'a quotation mark on or above this line is stray or not closed');
    return [];
  }
}

function readText(path: string, report: ReportFault): string | null {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) {
    report(null, 'the file is missing');
    return null;
  }
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    report(null, `the file is over the limit of ${MAX_FILE_MEGABYTES} MB`);
    return null;
  }
  const text = readFileSync(path, 'utf8').replace(/\r\n?/g, '\n');
  // Bytes that are not UTF-8 decode to U+FFFD, and UTF-16 leaves NULs between the letters.
  const damage = text.search(/[\0\ufffd]/);
  if (damage < 0) return text;
  report(text.slice(0, damage).split('\n').length, 'the text is not UTF-8; save as CSV UTF-8');
  return null;
}

function rowsOf(text: string, columns: string[], report: ReportFault): SheetRow[] {
  const header = findHeader(text, columns);
  if (!header) {
    report(null, 'the file has no rows');
    return [];
  }
  const names = header.line.values.map(foldName);
  const repeated = columns.filter((name) => names.filter((n) => n === foldName(name)).length > 1);
  const faults = [
    ...header.missing.map((name) => `the header has no column "${name}"`),
    ...repeated.map((name) => `the header has the column "${name}" twice`),
  ];
  for (const fault of faults) report(header.line.number, fault);
  if (faults.length > 0) return [];

  const body = linesOf(text, header.delimiter).filter(({ number }) => number > header.line.number);
  if (body.length === 0) report(header.line.number, 'the file has no rows below its header');
  const positions = columns.map((name) => [name, names.indexOf(foldName(name))] as const);
  // Excel pads the header with empty cells to the width of the longest row.
  const width = header.line.values.findLastIndex(Boolean) + 1;
  return body.map(({ number, values }) => {
    if (values.slice(width).some(Boolean)) {
      report(number, 'the row has more cells than the header; put quotation marks around a list');
    }
    const cells = positions.map(([name, position]) => [name, values[position] ?? ''] as const);
    return { line: number, cells: Object.fromEntries(cells) };
  });
}

/**
 * The header is the row that names the most columns, and that settles the separator too.
 * The parser's `delimiter_auto` cannot: it throws on accented letters and on quoted cells.
 */
function findHeader(text: string, columns: string[]): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    linesOf(text, delimiter, HEADER_SEARCH_ROWS).map((line) => {
      const names = line.values.map(foldName);
      const missing = columns.filter((name) => !names.includes(foldName(name)));
      return { delimiter, line, missing };
    }),
  );
  return candidates.sort((a, b) => a.missing.length - b.missing.length)[0];
}

/** With `firstRows`, the separator may be the wrong one, so rows that do not parse are passed over. */
function linesOf(text: string, delimiter: string, firstRows?: number): Line[] {
  const lines: Line[] = [];
  parse(text, {
    bom: true,
    delimiter,
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    skip_records_with_error: firstRows !== undefined,
    to: firstRows ?? null,
    on_record: (record: string[], { lines: lastLine }) => {
      const values = record.map((value) => value.trim());
      const breaksInCells = record.join('').split('\n').length - 1;
      if (values.some(Boolean)) lines.push({ number: lastLine - breaksInCells, values });
      return null;
    },
  });
  return lines;
}
