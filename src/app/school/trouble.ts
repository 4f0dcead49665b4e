import { isStorageFull } from '../device/storage';
import { RequestFailure } from './requests';

/** Why something did not work, in the words that every screen uses for it. */
export const TROUBLES = {
  offline: 'You are offline',
  expired: 'Your session has ended',
  busy: "The school's service is busy",
  down: "The school's service is not working",
  full: "This device's storage is full",
  device: "This device's storage failed",
} as const;
export type Trouble = keyof typeof TROUBLES;

const BY_STATUS: Readonly<Record<number, Trouble>> = { 0: 'offline', 401: 'expired', 429: 'busy' };

export function troubleOf(error: unknown): Trouble {
  if (error instanceof RequestFailure) return BY_STATUS[error.status] ?? 'down';
  return isStorageFull(error) ? 'full' : 'device';
}
