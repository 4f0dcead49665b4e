import type { HttpClient } from '@angular/common/http';
import * as v from 'valibot';
import { EncounterType, Observation, Observer, Rotation, User } from '../../rules';
import { Call, failedWith, Reply, request } from './requests';

/** A rotation with the choices that it offers. An inactive one has them only for a Draft. */
export const RotationOffer = v.object({
  ...Rotation.entries,
  encounterTypes: v.array(EncounterType),
  observers: v.array(Observer),
});
export type RotationOffer = v.InferOutput<typeof RotationOffer>;

/** The service, as one signed-in learner calls it. A call rejects unless its answer is whole. */
export class SchoolApi {
  constructor(
    private readonly http: HttpClient,
    private readonly serviceUrl: string,
    private readonly token: string,
    private readonly onUnauthorized: () => void,
  ) {}

  async user(signal: AbortSignal): Promise<User> {
    return (await this.call({ url: '/me', shape: User, signal })).value;
  }

  async rotations(withDrafts: string[], signal: AbortSignal): Promise<RotationOffer[]> {
    const list = async <T>(url: string, item: v.GenericSchema<unknown, T>): Promise<T[]> =>
      (await this.call({ url, shape: v.array(item), signal })).value;
    const withChoices = async (rotation: Rotation): Promise<RotationOffer> => {
      const path = `/rotations/${encodeURIComponent(rotation.id)}`;
      const isInUse = rotation.active || withDrafts.includes(rotation.id);
      const [encounterTypes, observers] = await Promise.all([
        isInUse ? list(`${path}/encounter-types`, EncounterType) : [],
        isInUse ? list(`${path}/observers`, Observer) : [],
      ]);
      return { ...rotation, encounterTypes, observers };
    };
    return Promise.all((await list('/me/rotations', Rotation)).map(withChoices));
  }

  /** Null if it is still the history that came with `tag`. */
  async history(tag: string | null, signal: AbortSignal): Promise<Reply<Observation[]> | null> {
    try {
      return await this.call({ url: '/me/observations', shape: v.array(Observation), tag, signal });
    } catch (error) {
      if (tag && failedWith(304, error)) return null;
      throw error;
    }
  }

  async submit(record: Observation): Promise<Observation> {
    const shape = v.object({
      ...Observation.entries,
      id: v.literal(record.id),
      status: v.literal('Submitted'),
    });
    // Parsing drops the fields that only the device uses.
    const body = v.parse(Observation, record);
    return (await this.call({ url: '/observations', shape, body })).value;
  }

  /** Offline, the token is left to expire. */
  logOut(): void {
    this.call({ url: '/auth/logout', shape: v.unknown(), body: {} }).catch(() => undefined);
  }

  private async call<T>(call: Call<T>): Promise<Reply<T>> {
    try {
      const url = this.serviceUrl + call.url;
      return await request(this.http, { ...call, url, token: this.token });
    } catch (error) {
      if (failedWith(401, error)) this.onUnauthorized();
      throw error;
    }
  }
}
