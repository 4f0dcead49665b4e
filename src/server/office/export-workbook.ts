import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import Excel, { CellValue, Workbook } from 'exceljs';
import { calculateRowHeight, colToLetter } from 'hucre/xlsx';
import type { Database } from '../database/database';
import { UserError } from '../user-error';
import { Format, FORMATS, OBSERVATIONS, PROGRESS, Table } from './tables';

const MAX_ROWS = 1_048_576;
const MAX_ROW_POINTS = 409;
const alignment = { horizontal: 'left', vertical: 'top', wrapText: true } as const;
/** Lines break between words, so they are seldom full. */
const LINE_FILL = 0.9;

/** What XML cannot hold or would alter, and text that looks like the format's escape for it. */
const NEEDS_ESCAPE = /(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]|_(?=x[\da-f]{4})/giu;

export async function exportWorkbook(database: Database, output: Writable): Promise<void> {
  const book = new Excel.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  // One snapshot, so that the two sheets agree while learners go on submitting.
  database.exec('BEGIN');
  const fill = async (): Promise<void> => {
    const filters = [];
    for (const [localSheetId, table] of [PROGRESS, OBSERVATIONS].entries()) {
      const range = await addSheet(book, table, database);
      filters.push({ name: '_xlnm._FilterDatabase', localSheetId, ranges: [range] });
    }
    // LibreOffice shows no filter buttons without these names, and exceljs has no call for them.
    Object.defineProperty(book.definedNames, 'model', { value: filters });
    await book.commit();
  };
  await Promise.all([fill(), finished(output)]);
}

/** Resolves to the range that it filled. */
async function addSheet(book: Workbook, table: Table, database: Database): Promise<string> {
  const columns = Object.entries(table.columns).map(([header, format]) => {
    const { width, numFmt } = FORMATS[format];
    return { header, format, width, style: { alignment, numFmt } };
  });
  const fitting = { wrapText: true, columnWidths: columns.map(({ width }) => width * LINE_FILL) };
  const sheet = book.addWorksheet(table.name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, width }) => ({ header, width }));
  sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  let last = 1;
  for (const values of table.rowsIn(database)) {
    if (++last > MAX_ROWS) throw new UserError('No sheet can hold this many rows. Export CSV.');
    const row = sheet.getRow(last);
    // LibreOffice does not fit rows to their text as it opens the file.
    const texts = columns.map(({ header, format }) => (isDate(format) ? null : values[header]));
    row.height = Math.min(calculateRowHeight(texts as string[], fitting), MAX_ROW_POINTS);
    for (const [index, { header, format, style }] of columns.entries()) {
      const value = cellValue(values[header], format);
      if (value !== null) Object.assign(row.getCell(index + 1), { value, style });
    }
    row.commit();
    // The writer never waits for its zip, so rows would pile up in memory without this pause.
    await setImmediate();
  }
  sheet.autoFilter = { from: 'A1', to: { row: last, column: columns.length } };
  sheet.commit();
  return `${table.name}!$A$1:$${colToLetter(columns.length - 1)}$${last}`;
}

function isDate(format: Format): boolean {
  return format === 'day' || format === 'instant';
}

function cellValue(value: unknown, format: Format): CellValue {
  if (typeof value !== 'string') return (value ?? null) as CellValue;
  // A device with a wrong clock can give a time from before a spreadsheet's calendar.
  if (isDate(format) && new Date(value).getUTCFullYear() > 1900) return new Date(value);
  const code = (unit: string): string => unit.charCodeAt(0).toString(16).toUpperCase();
  const text = value.replace(NEEDS_ESCAPE, (unit) => `_x${code(unit).padStart(4, '0')}_`);
  // The streaming writer would store a plain string as if it were a formula's result.
  return text ? { richText: [{ text }] } : null;
}
