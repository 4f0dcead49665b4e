import type { DeviceRecord, Status } from '../../../rules/observation';
import { isLost } from '../../../rules/status';
import { counted } from '../parts/observation/labels';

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
