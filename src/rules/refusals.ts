/** Why the service turns a well-formed record away. The app shows these words as they are. */
export const REFUSALS = {
  rotation: 'Rotation no longer assigned to you',
  encounterType: 'Encounter type no longer valid',
  observer: 'Observer no longer valid',
  id: 'This observation id is already in use',
} as const;
