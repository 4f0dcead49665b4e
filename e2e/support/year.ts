import { observation } from './samples';

/** The learner is in month seven. */
export const TODAY = new Date('2027-01-19T10:30:00Z');

// id, name, core, required, active, start, end, observations done
const BLOCKS = [
  ['surg-0', 'Surgery', true, 6, false, '2026-07-06', '2026-08-28', 7],
  ['med-0', 'Internal Medicine', true, 5, false, '2026-08-31', '2026-10-23', 5],
  ['paed-1', 'Paediatrics', true, 6, false, '2026-11-02', '2026-12-18', 4],
  ['med-1', 'Internal Medicine', true, 8, true, '2027-01-04', '2027-02-26', 3],
  ['derm-1', 'Dermatology elective', false, 0, true, '2027-01-04', '2027-01-29', 0],
  ['obgy-1', 'Obstetrics and Gynaecology', true, 6, false, '2027-03-01', '2027-04-09', 0],
  ['psy-1', 'Psychiatry', true, 5, false, '2027-04-12', '2027-05-21', 0],
  ['surg-1', 'Surgery', true, 4, false, '2027-05-24', '2027-06-25', 0],
];
const GIVEN =
  'Alice Ali Lina Oliver Julia Philip Natalie Kwame Zoë Hana Mateo Olivia Yusuf Grace Elias Nia Colin Sofia Ravi Emily';
const SURNAMES =
  'Abbott Collins Williams Liang Oliveira Novak Mensah Haddad Fischer Ito Lindgren Morales Patel Quinn Rossi Sullivan Tanaka Usman Walsh Young';
const EVERYWHERE = BLOCKS.map(([id]) => id).join(' ');
const OBSERVERS = SURNAMES.split(' ').flatMap((surname, row) =>
  GIVEN.split(' ').map(
    (given, column) =>
      `o-${row}-${column},${given} ${surname},${surname},${['faculty', 'resident', 'nurse'][column % 3]},${EVERYWHERE}`,
  ),
);
const lines = (rows) => `${rows.join('\n')}\n`;

/** Gives Maya eight rotations, 400 more observers and 19 submitted observations. */
export async function loadYear(service) {
  await service.importRoster({
    'rotations.csv': (text) =>
      lines([text.split(/\r?\n/)[0], ...BLOCKS.map((block) => block.slice(0, -1).join())]),
    'encounter-types.csv': (text) =>
      text + lines(BLOCKS.map(([id]) => `${id}-talk,${id},Explaining a diagnosis,communication`)),
    'observers.csv': (text) => text + lines([...OBSERVERS, 'o-li,Wei Li,Li,resident,med-1']),
    'learners.csv': (text) => text.replace('med-1 paed-1 derm-1', EVERYWHERE),
  });
  const maya = await service.as('s1001');
  for (const [block, [rotationId, , , , , start, , done]] of BLOCKS.entries()) {
    for (let count = 0; count < done; count++) {
      const createdAt = new Date(Date.parse(start) + (count * 4 + 1.4) * 86_400_000).toISOString();
      const observerId = `o-${(block * 5 + count * 3) % 20}-${(block + count * 7) % 20}`;
      const record = { rotationId, encounterTypeId: `${rotationId}-talk`, observerId, createdAt };
      await maya.call('/observations', observation({ ...record, attestedAt: createdAt }));
    }
  }
}
