import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import Excel, { CellValue, Style, Workbook } from 'exceljs';
import type { Database } from '../database/database';
import { UserError } from '../user-error';
import { OBSERVATIONS, PROGRESS, Table } from './tables';

const MAX_ROWS = 1_048_576;
const MAX_ROW_POINTS = 409;
const NOT_TEXT = /Year|^complete|required|Attested/;
const alignment = { horizontal: 'left', vertical: 'top', wrapText: true } as const;

function lookOf(header: string): Partial<Style> & { width: number } {
  if (/At$/.test(header)) return { alignment, width: 25, numFmt: 'yyyy-mm-dd hh:mm "UTC"' };
  if (/Date$/.test(header)) return { alignment, width: header.length + 6, numFmt: 'yyyy-mm-dd' };
  if (NOT_TEXT.test(header)) return { alignment, width: header.length + 4 };
  if (/wentWell|toImprove/.test(header)) return { alignment, width: 80, numFmt: '@' };
  if (/^id|Comment|Plan/.test(header)) return { alignment, width: 45, numFmt: '@' };
  return { alignment, width: /Name/.test(header) ? 25 : 19, numFmt: '@' };
}

/** What XML cannot hold or would alter, and text that looks like the format's escape for it. */
const NEEDS_ESCAPE = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]|_(?=x[\da-f]{4})/giu;

export async function exportWorkbook(database: Database, output: Writable): Promise<void> {
  const book = new Excel.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  // One snapshot, so that the two sheets agree while learners go on submitting.
  database.exec('BEGIN');
  const fill = async (): Promise<void> => {
    for (const table of [PROGRESS, OBSERVATIONS]) await addSheet(book, table, database);
    await book.commit();
  };
  await Promise.all([fill(), finished(output)]);
}

async function addSheet(book: Workbook, table: Table, database: Database): Promise<void> {
  const columns = table.headers.map((header) => ({ header, style: lookOf(header) }));
  const sheet = book.addWorksheet(table.name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, style }) => ({ header, width: style.width }));
  sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  let last = 1;
  for (const values of table.rowsIn(database)) {
    if (++last > MAX_ROWS) throw new UserError('No sheet can hold this many rows. Export CSV.');
    const row = sheet.getRow(last);
    // LibreOffice does not fit rows to their text as it opens the file.
    const lines = columns.map(({ header, style }) => linesIn(values[header], style.width));
    row.height = Math.min(15 * Math.max(...lines), MAX_ROW_POINTS);
    for (const [index, { header, style }] of columns.entries()) {
      const value = cellValue(values[header], style.numFmt?.startsWith('yyyy'));
      if (value !== null) Object.assign(row.getCell(index + 1), { value, style });
    }
    row.commit();
    // The writer never waits for its zip, so rows would pile up in memory without this pause.
    await setImmediate();
  }
  sheet.autoFilter = { from: 'A1', to: { row: last, column: columns.length } };
  sheet.commit();
}

const linesIn = (value: unknown, width: number): number =>
  typeof value === 'string' ? Math.floor(value.length / width) + value.split('\n').length : 1;

function cellValue(value: unknown, isDate?: boolean): CellValue {
  if (typeof value !== 'string') return (value ?? null) as CellValue;
  // A device with a wrong clock can give a time from before a spreadsheet's calendar.
  if (isDate && new Date(value).getUTCFullYear() > 1900) return new Date(value);
  const code = (unit: string): string => unit.charCodeAt(0).toString(16).toUpperCase();
  const text = value.replace(NEEDS_ESCAPE, (unit) => `_x${code(unit).padStart(4, '0')}_`);
  // The streaming writer would store a plain string as if it were a formula's result.
  return text ? { richText: [{ text }] } : null;
}
