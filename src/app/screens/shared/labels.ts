import type { Domain, Role } from '../../../rules/roster';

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
