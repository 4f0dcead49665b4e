import type { Statement } from 'better-sqlite3';
import * as v from 'valibot';
import { accept, Observation, REFUSALS, Submission } from '../../rules';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { parseOrRefuse, Refusal } from '../refusal';
import type { RosterQueries } from '../roster/roster-queries';

const Identified = v.pick(Submission, ['id']);

/** Each observation is stored as the JSON that the API returns, so a read parses nothing. */
export class ObservationRecords {
  private readonly byId: Statement<[string], { learnerId: string; document: string }>;
  private readonly byLearner: Statement<[string], string>;
  private readonly insert: Statement<[string, string, string]>;

  constructor(
    database: Database,
    private readonly roster: RosterQueries,
    private readonly clock: Clock,
  ) {
    this.byId = database.prepare('SELECT learnerId, document FROM observations WHERE id = ?');
    this.byLearner = database
      .prepare<[string], string>('SELECT document FROM observations WHERE learnerId = ?')
      .pluck();
    this.insert = database.prepare('INSERT INTO observations VALUES (?, ?, ?)');
  }

  historyJson(learnerId: string): string {
    return `[${this.byLearner.all(learnerId).join()}]`;
  }

  submit(learnerId: string, body: unknown): { json: string; isNew: boolean } {
    // The id comes first: after a lost reply, a roster change must not undo an acceptance.
    const { id } = parseOrRefuse(Identified, body, 422);
    const stored = this.byId.get(id);
    if (stored?.learnerId === learnerId) return { json: stored.document, isNew: false };
    if (stored) throw new Refusal(422, REFUSALS.id, 'id');

    const json = JSON.stringify(this.admit(learnerId, parseOrRefuse(Submission, body, 422)));
    this.insert.run(id, learnerId, json);
    return { json, isNew: true };
  }

  private admit(learnerId: string, submission: Submission): Observation {
    const { rotationId, encounterTypeId, observerId } = submission;
    const rotation = this.roster.assignedRotation(learnerId, rotationId);
    if (!rotation) throw new Refusal(422, REFUSALS.rotation, 'rotationId');
    const type = this.roster.encounterTypesOf(rotationId).find(({ id }) => id === encounterTypeId);
    if (!type) throw new Refusal(422, REFUSALS.encounterType, 'encounterTypeId');
    const observerName = this.roster.observerName(rotationId, observerId);
    if (!observerName) throw new Refusal(422, REFUSALS.observer, 'observerId');

    const names = { rotationName: rotation.name, encounterTypeName: type.name, observerName };
    return accept({ ...submission, ...names, learnerId }, this.clock());
  }
}
