import * as v from 'valibot';

export const DOMAINS = [
  'history',
  'examination',
  'procedure',
  'communication',
  'criticalAppraisal',
  'other',
] as const;
export type Domain = (typeof DOMAINS)[number];

export const ROLES = ['faculty', 'resident', 'nurse', 'other'] as const;
export type Role = (typeof ROLES)[number];

export const User = v.object({
  id: v.string(),
  displayName: v.string(),
  /** Null for an account that is not on the roster. */
  programmeYear: v.nullable(v.number()),
});
export type User = v.InferOutput<typeof User>;

export const Rotation = v.object({
  id: v.string(),
  name: v.string(),
  isCore: v.boolean(),
  requiredCount: v.number(),
  active: v.boolean(),
  startDate: v.string(),
  endDate: v.string(),
});
export type Rotation = v.InferOutput<typeof Rotation>;

export const EncounterType = v.object({
  id: v.string(),
  rotationId: v.string(),
  name: v.string(),
  domain: v.picklist(DOMAINS),
});
export type EncounterType = v.InferOutput<typeof EncounterType>;

export const Observer = v.object({
  id: v.string(),
  fullName: v.string(),
  surname: v.string(),
  role: v.picklist(ROLES),
  rotationIds: v.array(v.string()),
});
export type Observer = v.InferOutput<typeof Observer>;
