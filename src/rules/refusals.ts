/** Why the service turns a well-formed record away. The app shows these words as they are. */
export const REFUSALS = {
  rotation: 'Rotation no longer assigned to you',
  encounterType: 'Encounter type no longer valid',
  observer: 'Observer no longer valid',
  id: 'This observation id is already in use',
} as const;

/** The reason on a record that the service has lost, and that the device cannot send again. */
export const LOST = "The school's records no longer hold this observation";
