import type { Summary } from './observation';
import type { Rotation } from './roster';

interface RotationProgress {
  readonly rotationId: string;
  readonly completed: number;
  readonly required: number;
  readonly complete: boolean;
  readonly waiting: number;
}

export type Phase = 'current' | 'upcoming' | 'ended';

/** One entry for each id, the last observed first. The service's word on a record is final. */
export function combine(onDevice: readonly Summary[], onService: readonly Summary[]): Summary[] {
  const byId = new Map([...onDevice, ...onService].map((summary) => [summary.id, summary]));
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** By its dates alone. Whether a rotation is active says only whether it takes observations. */
export function phaseOf({ startDate, endDate }: Rotation, today: string): Phase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'current';
}

export function progressOf(rotation: Rotation, combined: readonly Summary[]): RotationProgress {
  const own = combined.filter(({ rotationId }) => rotationId === rotation.id);
  const completed = own.filter(({ status }) => status === 'Submitted').length;
  return {
    rotationId: rotation.id,
    completed,
    required: rotation.requiredCount,
    complete: completed >= rotation.requiredCount,
    waiting: own.filter(({ status }) => status === 'Queued').length,
  };
}
