// Rewrites the few things in a workbook's XML that hucre 1.0 misreads or has no memory for.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SheetFault } from './sheet';

export const MAX_ROWS = 99_999;
/** hucre builds a tree of the shared strings, with two elements for a plain one. */
const MAX_TEXTS = 300_000;

const PREFIX = /(?<=<\/?)\w+:/g;
const PHONETIC_RUN = /<rPh\b.*?<\/rPh>/gs;
const TEXT_BEFORE_RUNS = /(?<=<(?:si|is)>\s*)<t\b[^<]*<\/t>(?=\s*<r>)/g;
const CELL_WITHOUT_VALUE = /<c\b[^<>]*(?=\/>|>\s*(?:<f\b[^<]*(?:<\/f>\s*)?)?<\/c>)/g;
const STRING_WITHOUT_INDEX = /t="s"(?=[^<>]*>\s*<v(?:\/>|><\/v>))/g;
const TYPE_OR_STYLE = /\s[st]="\w+"/g;
const ADDRESS_PAST_MAX_ROWS = /(?<=\sr=")[A-Z]+\d{6,}/g;

export function repaired(workbook: Uint8Array): Uint8Array {
  const parts = unzipSync(workbook);
  if (parts['content.xml']) throw new SheetFault('is an OpenDocument file; save it as .xlsx');
  for (const [name, bytes] of Object.entries(parts)) {
    const xml = name.endsWith('.xml') ? strFromU8(bytes).replace(PREFIX, '') : '';
    if (xml.includes('<sst')) parts[name] = strToU8(repairStrings(withinLimit(xml)));
    if (xml.includes('<sheetData')) parts[name] = strToU8(repairStrings(repairCells(xml)));
  }
  return zipSync(parts, { level: 0 });
}

function withinLimit(sharedStrings: string): string {
  const elementCount = sharedStrings.match(/<\w/g)?.length ?? 0;
  if (elementCount <= 2 * MAX_TEXTS + 1) return sharedStrings;
  throw new SheetFault(`is over the limit of ${MAX_TEXTS} different texts; delete spare sheets`);
}

/** hucre joins a phonetic guide to its text, and drops plain text that formatted runs follow. */
function repairStrings(xml: string): string {
  return xml.replace(PHONETIC_RUN, '').replace(TEXT_BEFORE_RUNS, '<r>$&</r>');
}

/**
 * hucre reads a string cell without a value as the workbook's first string. It also fills a grid
 * out to the last cell, so those far down are moved up to just past the limit.
 */
function repairCells(xml: string): string {
  let lastRow = MAX_ROWS;
  return xml
    .replace(CELL_WITHOUT_VALUE, (cell) => cell.replace(TYPE_OR_STYLE, ''))
    .replace(STRING_WITHOUT_INDEX, '')
    .replace(ADDRESS_PAST_MAX_ROWS, () => `A${Math.min(++lastRow, 1_048_576)}`);
}
