import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Excel from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { afterAll, describe, expect, test } from 'vitest';
import { Scratch } from '../../../e2e/support/samples';
import { csvFolder } from './csv-folder';
import { readRoster } from './read-roster';
import { workbook } from './workbook';

const TEMPLATE = 'sample-roster/roster.xlsx';
const scratch = new Scratch();
afterAll(() => scratch.remove());

const path = join(scratch.path, 'roster.xlsx');
const sample = readRoster(csvFolder('sample-roster'));
const template = () => new Excel.Workbook().xlsx.readFile(TEMPLATE);

async function readEdited(edit) {
  const book = await template();
  edit(book);
  await book.xlsx.writeFile(path);
  return readRoster(await workbook(path));
}
const set = (sheet, address, value) => (book) =>
  (book.getWorksheet(sheet).getCell(address).value = value);

describe('the template', () => {
  test('equals the sample', async () => {
    expect(readRoster(await workbook(TEMPLATE))).toEqual(sample);
  });

  test('has each column of ids formatted as text, down to its empty rows', async () => {
    const formats = (await template()).worksheets.flatMap((sheet) =>
      sheet.columns
        .filter(({ values }) => /^id$|Ids?$/.test(values[1]))
        .map(({ number }) => sheet.getCell(900, number).numFmt),
    );
    expect(formats).toEqual(Array(7).fill('@'));
  });
});

describe('a workbook reads like the CSV files', () => {
  test.each(
    Object.entries({
      'with sheets in another order, case and spacing': (book) => {
        const names = [' ROTATIONS', 'Encounter Types', 'observers.csv', 'Learners '];
        book.worksheets.forEach((sheet, index) =>
          Object.assign(sheet, { name: names[index], orderNo: -index }),
        );
      },
      'with other sheets': (book) => (book.addWorksheet('Notes').getCell('XFD99999').value = 'x'),
      'with a title and empty rows': (book) =>
        book.getWorksheet('learners').spliceRows(1, 0, ['Class of 2028'], []),
      'with a true cell': set('rotations', 'C2', true),
      'with a time on a date': set('rotations', 'F2', new Date('2027-01-04T23:30Z')),
      'with a date as text': set('rotations', 'F2', '4 Jan 2027'),
      'with a formula': set('rotations', 'D2', { formula: '2+3', result: 5 }),
      'with a link': set('learners', 'A2', {
        text: 's1001',
        hyperlink: 'mailto:s1001@school.example',
      }),
      'with part of a name in bold': set('learners', 'B2', {
        richText: [{ text: 'Maya ' }, { text: 'Lindqvist', font: { bold: true } }],
      }),
      'with a list on several lines': set('learners', 'D3', 'med-1\nsurg-1\u200b'),
    }),
  )('%s', async (_name, edit) => {
    expect(await readEdited(edit)).toEqual(sample);
  });

  test.each([
    ['00123', '00123'],
    [202700000123, '202700000123'],
  ])('the id %j stays whole', async (value, id) => {
    expect((await readEdited(set('learners', 'A2', value))).learners[0].id).toBe(id);
  });

  test.each([
    [set('observers', 'D5', 'porter'), 'sheet observers, row 5: role "porter" is not one of'],
    [
      set('learners', 'A2', 2027000001234560),
      'sheet learners, row 2: id "2.02700000123456e+15" is a long id that a spreadsheet rounded',
    ],
    [
      set('learners', 'D2', { error: '#N/A' }),
      'sheet learners, row 2: rotationIds "#N/A" names a rotation not in sheet rotations',
    ],
    [set('learners', 'A3', 's1001'), 'sheet learners, row 3: id "s1001" is already on row 2'],
    [(book) => book.removeWorksheet('learners'), 'sheet learners: the sheet is missing'],
    [
      (book) => book.addWorksheet('Encounter types'),
      'sheet encounter-types: two sheets have this name',
    ],
  ])('a fault is told by sheet and row (%#)', async (edit, fault) => {
    await expect(readEdited(edit)).rejects.toThrow(fault);
  });
});

describe('a file that cannot be read is refused', () => {
  const bytes = readFileSync(TEMPLATE);
  const DAMAGED = 'cannot be read as .xlsx and may be damaged';

  test.each([
    ['cut short', () => bytes.subarray(0, 4000), DAMAGED],
    ['empty', () => '', DAMAGED],
    ['text under the wrong name', () => 'id,name\n', DAMAGED],
    [
      'with one letter changed',
      () => {
        const stored = Buffer.from(zipSync(unzipSync(bytes), { level: 0 }));
        return stored.fill('X', stored.indexOf('Maya'), stored.indexOf('Maya') + 1);
      },
      DAMAGED,
    ],
    [
      'with a password',
      () =>
        writeXlsx({
          sheets: [{ name: 'learners', rows: [['id']] }],
          encryption: { password: 'x', spinCount: 1 },
        }),
      'has a password or is an old .xls; save it as .xlsx, without a password',
    ],
    [
      'an old .xls',
      () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      'is an old .xls',
    ],
    [
      'too large once unzipped',
      () => zipSync({ ...unzipSync(bytes), 'xl/worksheets/sheet4.xml': new Uint8Array(30e6) }),
      'is over the limit of 30 MB once unzipped',
    ],
  ])('%s', async (_name, content, reason) => {
    writeFileSync(path, await content());
    await expect(workbook(path)).rejects.toThrow(reason);
  });
});
