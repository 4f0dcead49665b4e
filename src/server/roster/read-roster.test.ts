import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { Scratch } from '../../../e2e/support/samples';
import { readRoster } from './read-roster';

const scratch = new Scratch();
afterAll(() => scratch.remove());

const FILES = ['rotations.csv', 'encounter-types.csv', 'observers.csv', 'learners.csv'];
const clean = readRoster('sample-roster');
const eachLine = (edit) => (text) => text.trimEnd().split('\n').map(edit).join('\n');
const faultsIn = (folder) => {
  try {
    readRoster(folder);
  } catch (error) {
    return error.message.split('\n').slice(0, -1);
  }
  return [];
};

describe('files as people save them read like clean ones', () => {
  test.each(
    Object.entries({
      'a byte-order mark and CRLF': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
      semicolons: (text) => text.replaceAll(',', ';'),
      tabs: (text) => text.replaceAll(',', '\t'),
      'every cell quoted': eachLine((line) => `"${line.replaceAll(',', '","')}"`),
      'stray spaces': (text) => text.replaceAll(',', ' , '),
      'spaces around quoted cells': eachLine((line) => `"${line.replaceAll(',', '" , "')}" `),
      'headers in words and capitals': (text) =>
        text.replace(/.*/, (header) => header.replace(/[A-Z]/g, ' $&').toUpperCase()),
      'a title above the header': (text) => `"Roster; winter, 2027",,,\n\n${text}`,
      'a separator hint': (text) => `sep=;\n${text.replaceAll(',', ';')}`,
      'empty rows': (text) => text.replaceAll('\n', '\n,,,\n\n'),
      'many empty rows on top': (text) => ',,,\n'.repeat(50) + text,
      'extra columns': eachLine((line, index) => `${index ? 'x' : 'Notes'},${line},,`),
      'other words for true and false': (text) =>
        text.replace(',true,5,true', ',YES,5,1').replace(',false,0,true', ',No,0.0,TRUE'),
      'values in other cases': (text) =>
        text.replace('criticalAppraisal', 'Critical Appraisal').replace('nurse', 'NURSE'),
      'other date spellings': (text) =>
        text.replaceAll('2027-01-04', '4 Jan 2027').replaceAll('2027-02-26', '26/02/2027'),
      'lists with commas and semicolons': (text) =>
        text.replace('med-1 paed-1 derm-1', '"med-1, paed-1;derm-1"'),
    }),
  )('%s', (_name, edit) => {
    const folder = scratch.roster(Object.fromEntries(FILES.map((file) => [file, edit])));
    expect(readRoster(folder)).toEqual(clean);
  });

  test('ids stay text, and an address is taken in lower case', () => {
    const edit = (text) => text.replace('s1001', '007').replace('s1002', 'Tom@School.example');
    const { learners } = readRoster(scratch.roster({ 'learners.csv': edit }));
    expect(learners.map(({ id }) => id)).toEqual(['007', 'tom@school.example', 's1003']);
  });
});

describe('a fault is told by file, line and cause', () => {
  const replacing = (from, to) => (text) => text.replace(from, to);

  test.each([
    [
      replacing('2027-01-04', '04/01/2027'),
      'rotations.csv, line 2: startDate "04/01/2027" could be 4 January 2027 or 1 April 2027; write it as YYYY-MM-DD',
    ],
    [
      replacing('2027-02-26', '2026-02-26'),
      'rotations.csv, line 2: endDate "2026-02-26" is before startDate',
    ],
    [
      replacing(',5,', ',5.000,'),
      'rotations.csv, line 2: requiredCount "5.000" is not a whole number from 0 to 9999',
    ],
    [replacing('obs-02', 'OBS-01'), 'observers.csv, line 3: id "OBS-01" is already on line 2'],
    [
      replacing('nurse', 'porter'),
      'observers.csv, line 5: role "porter" is not one of faculty, resident, nurse, other',
    ],
    [replacing(',Chen,', ',,'), 'observers.csv, line 9: surname is empty'],
    [replacing('surname', 'last'), 'observers.csv, line 1: the header has no column "surname"'],
    [
      replacing('med-1 surg-1', 'med-1 psy-1'),
      'learners.csv, line 3: rotationIds "med-1 psy-1" names a rotation not in rotations.csv: psy-1',
    ],
    [
      replacing('med-1 surg-1', 'med-1,surg-1'),
      'learners.csv, line 3: the row has more cells than the header; put quotation marks around a list',
    ],
    [
      (text) => eachLine((line) => `${line},,`)(text.replace('med-1 surg-1', 'med-1,surg-1')),
      'learners.csv, line 3: the row has more cells than the header; put quotation marks around a list',
    ],
    [
      replacing('Tomás', '"Tomás'),
      'learners.csv, line 4: a quotation mark on or above this line is stray or not closed',
    ],
    [
      (text) => Buffer.from(text, 'latin1'),
      'learners.csv, line 3: the text is not UTF-8; save as CSV UTF-8',
    ],
    [
      (text) => Buffer.from(text, 'utf16le'),
      'learners.csv, line 1: the text is not UTF-8; save as CSV UTF-8',
    ],
    [replacing(/\n[^]*/, '\n'), 'learners.csv, line 1: the file has no rows below its header'],
    [() => '', 'learners.csv: the file has no rows'],
    [(text) => text + '\n'.repeat(1e7), 'learners.csv: the file is over the limit of 10 MB'],
  ])('%#', (edit, fault) => {
    const [file] = /^[\w.-]+/.exec(fault);
    expect(faultsIn(scratch.roster({ [file]: edit }))).toEqual([fault]);
  });

  test('all at once, with lines as an editor counts them', () => {
    const folder = scratch.roster({
      'encounter-types.csv': (text) =>
        `Title\r\n\r\n${text.replace('Admission history', '"Admission\r\nhistory"')}x,psy-1,,other`,
    });
    rmSync(join(folder, 'learners.csv'));
    expect(faultsIn(folder)).toEqual([
      'encounter-types.csv, line 15: rotationId "psy-1" is not in rotations.csv',
      'encounter-types.csv, line 15: name is empty',
      'learners.csv: the file is missing',
    ]);
  });
});
