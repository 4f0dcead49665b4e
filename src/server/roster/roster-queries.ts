import type { Statement } from 'better-sqlite3';
import type { EncounterType, Observer, Rotation, User } from '../../rules';
import type { Database } from '../database/database';

type RotationRow = Omit<Rotation, 'isCore' | 'active'> & { isCore: number; active: number };
type ObserverRow = Omit<Observer, 'rotationIds'> & { rotationIds: string };

const LEARNERS = 'SELECT id, displayName, programmeYear FROM learners WHERE NOT retired';
const OBSERVERS_OF_ROTATION = `
  SELECT id, fullName, surname, role, rotationIds
  FROM rotationObservers JOIN observers ON id = observerId WHERE rotationId = ?`;

/** Reads the current roster. Nothing is cached, so an import takes effect at once. */
export class RosterQueries {
  private readonly allLearners: Statement<[], User>;
  private readonly oneLearner: Statement<[string], User>;
  private readonly rotations: Statement<[string], RotationRow>;
  private readonly encounterTypes: Statement<[string], EncounterType>;
  private readonly observers: Statement<[string], ObserverRow>;
  private readonly oneObserver: Statement<[string, string], ObserverRow>;

  constructor(database: Database) {
    this.allLearners = database.prepare(`${LEARNERS} ORDER BY displayName`);
    this.oneLearner = database.prepare(`${LEARNERS} AND id = ?`);
    this.rotations = database.prepare(`
      SELECT r.id, name, isCore, requiredCount, active, startDate, endDate
      FROM learners l, json_each(l.rotationIds) assigned JOIN rotations r ON r.id = assigned.value
      WHERE l.id = ? AND NOT l.retired
      ORDER BY active DESC, isCore DESC, startDate, name`);
    this.encounterTypes = database.prepare(`
      SELECT t.id, value AS rotationId, name, domain FROM encounterTypes t, json_each(rotationIds)
      WHERE value = ? AND NOT retired ORDER BY name`);
    this.observers = database.prepare(OBSERVERS_OF_ROTATION);
    this.oneObserver = database.prepare(`${OBSERVERS_OF_ROTATION} AND observerId = ?`);
  }

  learners(): User[] {
    return this.allLearners.all();
  }

  learner(id: string): User | undefined {
    return this.oneLearner.get(id);
  }

  rotationsOf(learnerId: string): Rotation[] {
    return this.rotations
      .all(learnerId)
      .map((row) => ({ ...row, isCore: row.isCore === 1, active: row.active === 1 }));
  }

  assignedRotation(learnerId: string, rotationId: string): Rotation | undefined {
    return this.rotationsOf(learnerId).find(({ id }) => id === rotationId);
  }

  encounterTypesOf(rotationId: string): EncounterType[] {
    return this.encounterTypes.all(rotationId);
  }

  observersOf(rotationId: string): Observer[] {
    return this.observers
      .all(rotationId)
      .map((row) => ({ ...row, rotationIds: JSON.parse(row.rotationIds) as string[] }))
      .sort((a, b) => a.surname.localeCompare(b.surname, 'en'));
  }

  observerName(rotationId: string, observerId: string): string | undefined {
    return this.oneObserver.get(rotationId, observerId)?.fullName;
  }
}
