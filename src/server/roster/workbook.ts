import { readFileSync, statSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { readXlsx, Sheet } from 'hucre/xlsx';
import { refusal } from './findings';
import { isCalled, RosterSource, SheetFault, SHEETS, tidy } from './sheet';
import { shownLines } from './shown-cells';
import { repaired } from './workbook-repairs';

const MAX_MEGABYTES = 30;
const FIRST_HUNDRED_COLUMNS = 'A1:CV1048576';
const TOO_LARGE = `is over the limit of ${MAX_MEGABYTES} MB once unzipped; delete spare rows and sheets`;
const OLD_OR_LOCKED = 'has a password or is an old .xls; save it as .xlsx, without a password';

export async function workbook(path: string): Promise<RosterSource> {
  const sheets = await readSheets(path).catch((error: Error) => {
    const damaged = `cannot be read as .xlsx and may be damaged (${tidy(error.message)})`;
    throw refusal([`${path} ${error instanceof SheetFault ? error.message : damaged}`]);
  });
  return {
    rowWord: 'row',
    allowsNotes: true,
    labelOf: (sheet) => `sheet ${sheet}`,
    linesOf: (sheet) => {
      const [found, another] = sheets.filter(({ name }) => isCalled(name, sheet));
      if (!found) throw new SheetFault('the sheet is missing');
      if (another) throw new SheetFault('two sheets have this name');
      return shownLines(found);
    },
  };
}

async function readSheets(path: string): Promise<Sheet[]> {
  if (/\.csv$/i.test(path)) throw new SheetFault('is one CSV file; give the folder of all four');
  if (statSync(path).size > MAX_MEGABYTES * 1e6) throw new SheetFault(TOO_LARGE);
  const bytes = readFileSync(path);
  // Both kinds are Microsoft's compound files, where a workbook is a zip.
  if (bytes.toString('hex', 0, 4) === 'd0cf11e0') throw new SheetFault(OLD_OR_LOCKED);
  if (unzippedSize(bytes) > MAX_MEGABYTES * 1e6) throw new SheetFault(TOO_LARGE);

  const readable = repaired(bytes);
  const sheets = ({ name }: { name: string }): boolean =>
    SHEETS.some((sheet) => isCalled(name, sheet));
  // Only hucre tests the zip's checksums, and the repaired copy has new ones.
  await readXlsx(bytes, { sheets, maxRows: 1, range: 'A1:A1' });
  const options = { sheets, range: FIRST_HUNDRED_COLUMNS, readStyles: true };
  return (await readXlsx(readable, options)).sheets;
}

/** Unpacks nothing. It adds up the declared sizes, to which unpacking then holds each part. */
function unzippedSize(zip: Uint8Array): number {
  let total = 0;
  unzipSync(zip, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}
