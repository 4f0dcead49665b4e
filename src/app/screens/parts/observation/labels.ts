import { isTitle, wordsOf } from '../../../../rules/names';
import type { Status } from '../../../../rules/observation';
import type { Domain, Role } from '../../../../rules/roster';

export const DOMAIN_LABELS: Readonly<Record<Domain, string>> = {
  history: 'History',
  examination: 'Examination',
  procedure: 'Procedure',
  communication: 'Communication',
  criticalAppraisal: 'Critical appraisal',
  other: 'Other',
};

export const ROLE_LABELS: Readonly<Record<Role, string>> = {
  faculty: 'Faculty',
  resident: 'Resident',
  nurse: 'Nurse',
  other: 'Other',
};

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const STATUS_LOOKS: Readonly<Record<Status, { label: string; tone: string }>> = {
  Draft: { label: 'Draft', tone: 'waiting' },
  FeedbackGiven: { label: 'Feedback given', tone: 'waiting' },
  Queued: { label: 'Queued', tone: '' },
  Submitted: { label: 'Submitted', tone: 'good' },
  Rejected: { label: 'Rejected', tone: 'bad' },
};

export function initialsOf(name: string): string {
  const words = wordsOf(name).filter((word) => !isTitle(word));
  const ends = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return ends.map(([first]) => first).join('');
}
