import type { Status, Summary } from '../../../rules/observation';
import { counted } from '../shared/labels';

export function signOutWarning(observations: readonly Summary[], damagedCount: number): string {
  const count = (status: Status): number =>
    observations.filter((observation) => observation.status === status).length;
  const total = observations.length - count('Submitted') + damagedCount;
  if (total === 0) return 'All your observations are with the school. Nothing will be lost.';

  const kinds = [
    counted(count('Draft'), 'draft'),
    `${count('FeedbackGiven')} awaiting your action plan`,
    `${count('Queued')} waiting to send`,
    `${count('Rejected')} rejected`,
    `${damagedCount} unreadable`,
  ].filter((kind) => !kind.startsWith('0'));
  return `${counted(total, 'unsent observation')} will be deleted for good: ${kinds.join(', ')}.`;
}
