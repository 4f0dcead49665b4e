// Sign-in's code imports single files instead, to keep moment and the rest off the first screen.
export * from './days';
export * from './name-search';
export * from './names';
export * from './observation';
export * from './progress';
export * from './refusals';
export * from './roster';
export * from './status';
export * from './submission';
export * from './text-limits';
