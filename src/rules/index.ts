// Leaves out submission.ts and valid-day.ts, which would bring moment to the first screen.
export * from './days';
export * from './name-search';
export * from './names';
export * from './observation';
export * from './progress';
export * from './refusals';
export * from './roster';
export * from './status';
export * from './text-limits';
