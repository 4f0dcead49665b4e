import { readFileSync, statSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { CellValue, readXlsx, Sheet } from 'hucre/xlsx';
import { foldName } from '../../rules';
import { refusal } from './findings';
import { RosterSource, SheetFault, SHEETS, tidy } from './sheet';

const MAX_MEGABYTES = 30;
const TOO_LARGE = `is over the limit of ${MAX_MEGABYTES} MB once unzipped; delete spare rows and sheets`;
const OLD_OR_LOCKED = 'has a password or is an old .xls; save it as .xlsx, without a password';

const sheetCalled = (name: string): string | undefined =>
  SHEETS.find((sheet) => foldName(sheet) === foldName(name.replace(/\.csv$/i, '')));

export async function workbook(path: string): Promise<RosterSource> {
  const sheets = await readSheets(path).catch((error: Error) => {
    const damaged = `cannot be read as .xlsx and may be damaged (${tidy(error.message)})`;
    throw refusal([`${path} ${error instanceof SheetFault ? error.message : damaged}`]);
  });
  return {
    rowWord: 'row',
    labelOf: (sheet) => `sheet ${sheet}`,
    linesOf: (sheet) => {
      const [found, another] = sheets.filter(({ name }) => sheetCalled(name) === sheet);
      if (!found) throw new SheetFault('the sheet is missing');
      if (another) throw new SheetFault('two sheets have this name');
      return found.rows.map((row, index) => ({ number: index + 1, values: row.map(textOf) }));
    },
  };
}

async function readSheets(path: string): Promise<Sheet[]> {
  if (/\.csv$/i.test(path)) throw new SheetFault('is one CSV file; give the folder of all four');
  if (statSync(path).size > MAX_MEGABYTES * 1e6) throw new SheetFault(TOO_LARGE);
  const bytes = readFileSync(path);
  // Both kinds are Microsoft's compound files, where a workbook is a zip.
  if (bytes.toString('hex', 0, 4) === 'd0cf11e0') throw new SheetFault(OLD_OR_LOCKED);
  // This unpacks nothing. It adds up the declared sizes, to which the reader then holds each part.
  let unzipped = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((unzipped += originalSize), false) });
  if (unzipped > MAX_MEGABYTES * 1e6) throw new SheetFault(TOO_LARGE);
  return (await readXlsx(bytes, { sheets: ({ name }) => Boolean(sheetCalled(name)) })).sheets;
}

/** A cell as a CSV file would hold it, so that one set of rules reads both. */
function textOf(value: CellValue): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  // A spreadsheet keeps fifteen digits, so a longer id has been rounded and must show it.
  if (typeof value === 'number' && value >= 1e15) return value.toExponential();
  return tidy(String(value ?? ''));
}
