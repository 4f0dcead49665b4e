import type { HttpClient } from '@angular/common/http';
import { signal } from '@angular/core';
import * as v from 'valibot';
import { Observation } from '../../rules/observation';
import { EncounterType, Observer, Rotation } from '../../rules/roster';
import { Reply, request } from './requests';

/** A rotation with the choices that it offers. An inactive one offers none. */
export const RotationOffer = v.object({
  ...Rotation.entries,
  encounterTypes: v.array(EncounterType),
  observers: v.array(Observer),
});
export type RotationOffer = v.InferOutput<typeof RotationOffer>;

/** The service, as one signed-in learner calls it. Reads give null unless they arrive whole. */
export class SchoolApi {
  private readonly unanswered = signal(false);

  /** The latest call got no answer from the service. */
  readonly offline = this.unanswered.asReadonly();

  constructor(
    private readonly http: HttpClient,
    private readonly serviceUrl: string,
    private readonly token: string,
    private readonly onUnauthorized: () => void,
  ) {}

  async rotations(): Promise<RotationOffer[] | null> {
    const rotations = await this.list('/me/rotations', Rotation);
    if (!rotations) return null;
    const offers = await Promise.all(rotations.map((rotation) => this.withChoices(rotation)));
    return offers.every((offer) => offer !== null) ? offers : null;
  }

  history(): Promise<Observation[] | null> {
    return this.list('/me/observations', Observation);
  }

  submit(record: Observation): Promise<Reply<Observation>> {
    const echo = v.object({
      ...Observation.entries,
      id: v.literal(record.id),
      status: v.literal('Submitted'),
    });
    // Parsing drops the fields that only the device uses.
    return this.call('/observations', echo, v.parse(Observation, record));
  }

  async logOut(): Promise<void> {
    await request(this.http, {
      url: `${this.serviceUrl}/auth/logout`,
      token: this.token,
      shape: v.unknown(),
      body: {},
    });
  }

  private async withChoices(rotation: Rotation): Promise<RotationOffer | null> {
    if (!rotation.active) return { ...rotation, encounterTypes: [], observers: [] };
    const path = `/rotations/${encodeURIComponent(rotation.id)}`;
    const [encounterTypes, observers] = await Promise.all([
      this.list(`${path}/encounter-types`, EncounterType),
      this.list(`${path}/observers`, Observer),
    ]);
    return encounterTypes && observers && { ...rotation, encounterTypes, observers };
  }

  private async list<T>(path: string, item: v.GenericSchema<unknown, T>): Promise<T[] | null> {
    const reply = await this.call(path, v.array(item));
    return reply.kind === 'ok' ? reply.value : null;
  }

  private async call<T>(
    path: string,
    shape: v.GenericSchema<unknown, T>,
    body?: object,
  ): Promise<Reply<T>> {
    const url = this.serviceUrl + path;
    const reply = await request(this.http, { url, shape, body, token: this.token });
    this.unanswered.set(reply.kind === 'unreachable');
    if (reply.kind === 'refused' && reply.status === 401) this.onUnauthorized();
    return reply;
  }
}
