import type { Statement } from 'better-sqlite3';
import * as v from 'valibot';
import { accept, Observation, REFUSALS } from '../../rules';
import { Submission } from '../../rules/submission';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { putBack } from '../database/put-back';
import { signingKeyOf } from '../database/signing-key';
import { parseOrRefuse, Refusal } from '../refusal';
import type { RosterQueries } from '../roster/roster-queries';
import { isSealed, sealOf } from './seal';

const Identified = v.pick(Submission, ['id']);

/** Each observation is stored as JSON, and sealed as it is handed out. */
export class ObservationRecords {
  private readonly byId: Statement<[string], { learnerId: string; document: string }>;
  private readonly byLearner: Statement<[string], string>;
  private readonly insert: Statement<[string, string, string]>;
  private readonly key: string;

  constructor(
    private readonly database: Database,
    private readonly roster: RosterQueries,
    private readonly clock: Clock,
  ) {
    this.byId = database.prepare('SELECT learnerId, document FROM observations WHERE id = ?');
    this.byLearner = database
      .prepare<[string], string>('SELECT document FROM observations WHERE learnerId = ?')
      .pluck();
    this.insert = database.prepare('INSERT INTO observations VALUES (?, ?, ?)');
    this.key = signingKeyOf(database);
  }

  historyOf(learnerId: string): Observation[] {
    return this.byLearner.all(learnerId).map((json) => this.sealed(json));
  }

  submit(learnerId: string, body: unknown): { record: Observation; isNew: boolean } {
    // The id comes first: after a lost reply, a roster change must not undo an acceptance.
    const { id } = parseOrRefuse(Identified, body, 422);
    const stored = this.byId.get(id);
    if (stored?.learnerId === learnerId)
      return { record: this.sealed(stored.document), isNew: false };
    if (stored) throw new Refusal(422, REFUSALS.id, 'id');

    if (v.is(Observation, body) && body.learnerId === learnerId && isSealed(body, this.key)) {
      const record = v.parse(Observation, { ...body, status: 'Submitted', serverError: null });
      putBack(this.database, record);
      return { record, isNew: true };
    }
    const json = JSON.stringify(this.admit(learnerId, parseOrRefuse(Submission, body, 422)));
    this.insert.run(id, learnerId, json);
    return { record: this.sealed(json), isNew: true };
  }

  private sealed(json: string): Observation {
    const record = JSON.parse(json) as Observation;
    record.seal = sealOf(record, this.key);
    return record;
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
