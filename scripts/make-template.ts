// `npx tsx scripts/make-template.ts` writes sample-roster/roster.xlsx from the CSV files beside it.
// A test holds the two equal.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import Excel from 'exceljs';
import { DOMAINS, ROLES } from '../src/rules/roster';
import { SHEETS } from '../src/server/roster/sheet';

const CHOICE_ROWS = 5000;

const choice = (...choices) => ({ width: 20, numFmt: '@', choices });
const flag = { ...choice('yes', 'no'), width: 10, convert: (is) => (is === 'true' ? 'yes' : 'no') };
const number = { width: 17, numFmt: '0', convert: Number };
const day = { width: 14, numFmt: 'yyyy-mm-dd', convert: (text) => new Date(text) };
// Whole columns are text, so that an id typed into a new row keeps its zeros and digits.
const text = (width) => ({ width, numFmt: '@' });
const COLUMNS = {
  id: text(26),
  isCore: flag,
  active: flag,
  requiredCount: number,
  programmeYear: number,
  startDate: day,
  endDate: day,
  domain: choice(...DOMAINS),
  role: choice(...ROLES),
};

const book = new Excel.Workbook();
for (const name of SHEETS) {
  const [headers, ...rows] = parse(readFileSync(`sample-roster/${name}.csv`), { bom: true });
  const columns = headers.map((header) => ({ header, ...(COLUMNS[header] ?? text(32)) }));
  const sheet = book.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, width, numFmt }) => ({
    header,
    width,
    style: { numFmt, alignment: { horizontal: 'left' } },
  }));
  sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  for (const row of rows) {
    sheet.addRow(row.map((value, index) => columns[index].convert?.(value) ?? (value || null)));
  }
  for (const [index, { choices }] of columns.entries()) {
    if (!choices) continue;
    const { letter } = sheet.getColumn(index + 1);
    const list = { type: 'list', allowBlank: true, formulae: [`"${choices.join()}"`] };
    sheet.dataValidations.add(`${letter}2:${letter}${CHOICE_ROWS}`, list);
  }
}
await book.xlsx.writeFile('sample-roster/roster.xlsx');
