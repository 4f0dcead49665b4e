import { signal } from '@angular/core';
import { Narrative, Observation } from '../../rules/observation';
import type { LearnerStorage } from '../device/learner-storage';
import { SPARE } from '../device/storage';

/** iOS holds about 4 MB and reports no failure past it, so spare copies stay well below. */
const BUDGET_CHARACTERS = 750_000;

/** Copies of submitted feedback for reading offline. The service has the originals. */
export class SubmittedText {
  private readonly received = signal<ReadonlyMap<string, Narrative>>(new Map());

  constructor(private readonly storage: LearnerStorage) {}

  /** Text that the service has sent since the app opened. */
  recent(id: string): Narrative | undefined {
    return this.received().get(id);
  }

  stored(id: string): Promise<Narrative | null> {
    return this.storage.read(SPARE + id, Narrative).catch(() => null);
  }

  async keep(observation: Observation): Promise<void> {
    this.remember([observation]);
    await this.store(observation);
  }

  /** Stores the newest of the service's history, which comes oldest first, and drops the rest. */
  async keepNewest(history: readonly Observation[]): Promise<void> {
    this.remember(history);
    const stored = new Set(await this.storage.list(SPARE));
    let room = BUDGET_CHARACTERS;
    for (const observation of [...history].reverse()) {
      if (room >= 0) room -= JSON.stringify(narrativeOf(observation)).length;
      if (stored.has(observation.id)) {
        if (room < 0) await this.storage.remove(SPARE + observation.id);
      } else if (room >= 0 && !(await this.store(observation))) {
        return;
      }
    }
  }

  private remember(observations: readonly Observation[]): void {
    const added = observations.map((observation) => [observation.id, observation] as const);
    this.received.update((received) => new Map([...received, ...added]));
  }

  private store(observation: Observation): Promise<boolean> {
    return this.storage
      .inTurn(() => this.storage.write(SPARE + observation.id, narrativeOf(observation)))
      .then(
        () => true,
        () => false,
      );
  }
}

function narrativeOf(observation: Observation): Narrative {
  const { wentWell, toImprove, domainComments, actionPlan, planTargetDate } = observation;
  return { wentWell, toImprove, domainComments, actionPlan, planTargetDate };
}
