// How the screens put things. A template reaches all of it through one field, `words`.
import { DeviceRecord, Domain, isLost, LOST, REFUSALS, Role, Status } from '../../../rules';
import type { Trouble } from '../../school/trouble';

export { formatDay, formatDayAndTime, formatSpan } from '../../../rules';
export { TROUBLES } from '../../school/trouble';

const RESTORABLE: ReadonlyMap<string, string> = new Map([
  [REFUSALS.observer, 'the observer'],
  [REFUSALS.encounterType, 'the encounter type'],
  [REFUSALS.rotation, 'the rotation'],
]);

export const LABELS: Readonly<Record<Domain | Role | Status, string>> = {
  history: 'History',
  examination: 'Examination',
  procedure: 'Procedure',
  communication: 'Communication',
  criticalAppraisal: 'Critical appraisal',
  other: 'Other',

  faculty: 'Faculty',
  resident: 'Resident',
  nurse: 'Nurse',

  Draft: 'Draft',
  FeedbackGiven: 'Feedback given',
  Queued: 'Queued',
  Submitted: 'Submitted',
  Rejected: 'Rejected',
};

const NON_LATIN_LETTER = /(?!\p{sc=Latn})\p{L}/u;

/** As `<bdi>` does, keeps a right-to-left name from reordering the words around it. */
export function isolated(name: string): string {
  return NON_LATIN_LETTER.test(name) ? `\u2068${name}\u2069` : name;
}

export function joined(...names: string[]): string {
  return names.map(isolated).join(' · ');
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Records that the school does not have, by kind: "1 draft, 2 rejected". */
export function tally(records: readonly DeviceRecord[], damagedCount = 0): string {
  const lostCount = records.filter(isLost).length;
  const count = (status: Status): number => records.filter((one) => one.status === status).length;
  const kinds = [
    counted(count('Draft'), 'draft'),
    `${count('FeedbackGiven')} awaiting your action plan`,
    `${count('Queued')} waiting to send`,
    `${count('Rejected') - lostCount} rejected`,
    `${lostCount} missing from the school's records`,
    `${damagedCount} unreadable`,
  ];
  return kinds.filter((kind) => !kind.startsWith('0')).join(', ');
}

export function adviceOnRejection(reason: string): string {
  if (reason === LOST)
    return 'It cannot be sent again and no longer counts. Tell the programme office.';
  const next = RESTORABLE.has(reason)
    ? `The programme office can restore ${RESTORABLE.get(reason)}; then submit it again.`
    : 'You can edit the action plan and submit it again.';
  return `The school's records did not accept this observation. ${next}`;
}

/** What stands in place of something that has never loaded. */
export function whyNotLoaded(trouble: Trouble | null, what: string): string {
  if (trouble === 'offline') return `Connect once to load your ${what}`;
  return trouble ? `Your ${what} have not loaded yet` : `Loading your ${what}…`;
}
