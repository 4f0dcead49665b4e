import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { classmates, Scratch } from '../../../e2e/support/samples';
import { openDatabase } from '../database/database';
import { csvFolder } from './csv-folder';
import { importRoster } from './import-roster';
import { readRoster } from './read-roster';
import { RosterQueries } from './roster-queries';

let scratch, database;
beforeEach(() => {
  scratch = new Scratch();
  database = openDatabase(join(scratch.path, 'test.sqlite'));
});
afterEach(() => {
  database.close();
  scratch.remove();
});

const load = (edits, force) =>
  importRoster(database, readRoster(csvFolder(scratch.roster(edits))), force);
const learners = (rows) => ({ 'learners.csv': (text) => text.replace(/\n[^]*/, `\n${rows}`) });

describe('an id whose zeros a spreadsheet dropped', () => {
  const withIds = (...ids) => learners(ids.map((id) => `${id},Jo,3,med-1\n`).join(''));

  test('is refused, even with force, and the learner stays', () => {
    load(withIds('00123'));
    expect(() => load(withIds('123'), true)).toThrow(
      'Learners: id "123" was "00123", so a spreadsheet has dropped its zeros; format the column as Text',
    );
    expect(new RosterQueries(database).learners()).toMatchObject([{ id: '00123' }]);
  });

  test('is refused for an observer too', () => {
    const withObserver = (id) => ({
      'observers.csv': (text) => `${text}${id},Jo Bond,Bond,other,`,
    });
    load(withObserver('007'));
    expect(() => load(withObserver('7'))).toThrow('Observers: id "7" was "007"');
  });

  test('can replace the old one after an import that lists both', () => {
    load(withIds('00123'));
    load(withIds('00123', '123'));
    expect(load(withIds('123')).learners.retired).toEqual(['00123']);
  });
});

describe('retiring learners', () => {
  test.each([
    [20, 10],
    [55, 11],
  ])('of %i on active rotations, %i may go', (size, leaving) => {
    load(learners(classmates(size)));
    expect(load(learners(classmates(size - leaving))).learners.retired).toHaveLength(leaving);
  });

  test.each([
    [20, 11],
    [54, 11],
  ])('of %i, %i need force', (size, leaving) => {
    load(learners(classmates(size)));
    expect(() => load(learners(classmates(size - leaving)))).toThrow(
      `retire ${leaving} of the ${size}`,
    );
    expect(new RosterQueries(database).learners()).toHaveLength(size);
  });

  test('a class whose rotations have all ended may go', () => {
    load(learners(classmates(20) + classmates(100, 'paed-1', 'graduate')));
    expect(load(learners(classmates(20))).learners.retired).toHaveLength(100);
  });

  test('a class whose block starts in the same import needs force', () => {
    load(learners(classmates(100, 'paed-1')));
    const starting = { 'rotations.csv': (text) => text.replace('3,false', '3,true') };
    expect(() => load({ ...starting, ...learners(classmates(5, 'paed-1')) })).toThrow('--force');
  });
});

test('an observer stored with an invisible character keeps the id that devices know', () => {
  load({});
  database.exec(`DELETE FROM rotationObservers; UPDATE observers SET id = id || char(8203)`);
  expect(load({}).observers).toEqual({ added: [], changed: [], retired: [] });
});
