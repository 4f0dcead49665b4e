import * as v from 'valibot';
import { accept, Observation, REFUSALS } from '../../rules';
import { Submission } from '../../rules/submission';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { parseOrRefuse, Refusal } from '../refusal';
import type { RosterQueries } from '../roster/roster-queries';
import { isSealed, sealed } from './seal';
import { findObservations, storeObservation } from './stored-observations';

const Identified = v.pick(Submission, ['id']);

/** Each observation is stored as JSON, and sealed as it is handed out. */
export class ObservationRecords {
  private readonly key: string;

  constructor(
    private readonly database: Database,
    private readonly roster: RosterQueries,
    private readonly clock: Clock,
  ) {
    this.key = database.signingKey;
  }

  historyOf(learnerId: string): Observation[] {
    const history = findObservations(this.database, 'learnerId = ?', learnerId);
    return history.map((record) => sealed(record, this.key));
  }

  submit(learnerId: string, body: unknown): { record: Observation; isNew: boolean } {
    // The id comes first: after a lost reply, a roster change must not undo an acceptance.
    const { id } = parseOrRefuse(Identified, body, 422);
    const [stored] = findObservations(this.database, 'id = lower(?)', id);
    if (stored?.learnerId === learnerId) return { record: sealed(stored, this.key), isNew: false };
    if (stored) throw new Refusal(422, REFUSALS.id, 'id');

    const wasAccepted =
      v.is(Observation, body) && body.learnerId === learnerId && isSealed(body, this.key);
    const record = wasAccepted
      ? v.parse(Observation, { ...body, status: 'Submitted', serverError: null })
      : this.admit(learnerId, parseOrRefuse(Submission, body, 422));
    storeObservation(this.database, record);
    return { record: sealed(record, this.key), isNew: true };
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
