// Leaves out submission.ts, which only the service needs.
export * from './days';
export * from './name-search';
export * from './names';
export * from './observation';
export * from './progress';
export * from './refusals';
export * from './roster';
export * from './status';
export * from './surname';
export * from './text-limits';
