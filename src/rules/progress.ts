import type { Summary } from './observation';
import type { Rotation } from './roster';

export interface RotationProgress {
  readonly rotationId: string;
  readonly completed: number;
  readonly required: number;
  readonly complete: boolean;
  readonly waiting: number;
}

/** One entry for each id, newest first. The service's word that a record is Submitted is final. */
export function combine(onDevice: readonly Summary[], onService: readonly Summary[]): Summary[] {
  const byId = new Map([...onDevice, ...onService].map((summary) => [summary.id, summary]));
  return [...byId.values()].sort((a, b) => (lastMoved(a) < lastMoved(b) ? 1 : -1));
}

export function lastMoved(summary: Summary): string {
  return summary.submittedAt ?? summary.createdAt;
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
