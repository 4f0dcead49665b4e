import { createReadStream, readFileSync, statSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { UserError } from '../user-error';
import { OBSERVATIONS, PROGRESS } from './tables';

/** Also once a spreadsheet has saved it again, with another separator or without the quotes. */
const CSV_START = /^\W*id\W+submittedAt\W+learnerId\W/;
const SHEET_LIST = 'xl/workbook.xml';
const SHEET_NAME = /(?<=<sheet [^>]*\bname=")[^"]*/g;

export async function refuseUnlessReplaceable(file: string): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.size) return;
  if (await isExport(file).catch(() => false)) return;
  throw new UserError(`${file} is not an earlier export, so it stays. Give another name.`);
}

async function isExport(file: string): Promise<boolean> {
  if (CSV_START.test(await text(createReadStream(file, { end: 100 })))) return true;
  const parts = unzipSync(readFileSync(file), { filter: ({ name }) => name === SHEET_LIST });
  const sheets = parts[SHEET_LIST] && strFromU8(parts[SHEET_LIST]).match(SHEET_NAME);
  return sheets?.join() === `${PROGRESS.name},${OBSERVATIONS.name}`;
}
