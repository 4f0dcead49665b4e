import { createHmac, timingSafeEqual } from 'node:crypto';
import { DOMAINS, Observation, Summary } from '../../rules';

/** The device changes these when it queues a record again. */
const NOT_SEALED = ['status', 'serverError', 'seal'];
/** Sorted, so that a seal does not depend on the order of a record's fields. */
const SEALED = [...Object.keys(Observation.entries), ...DOMAINS]
  .filter((field) => !NOT_SEALED.includes(field))
  .sort();

/** The service's word that it accepted exactly this. Every backup holds the key. */
function sealOf(record: Summary, key: string): string {
  return createHmac('sha256', key).update(JSON.stringify(record, SEALED)).digest('base64url');
}

export function sealed(record: Observation, key: string): Observation {
  return { ...record, seal: sealOf(record, key) };
}

/** Takes a record as it was written, which may be before a field was added. */
export function isSealed(record: Summary, key: string): boolean {
  if (!record.seal) return false;
  const given = Buffer.from(record.seal);
  const expected = Buffer.from(sealOf(record, key));
  return given.length === expected.length && timingSafeEqual(given, expected);
}
