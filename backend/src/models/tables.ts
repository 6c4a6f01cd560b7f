// Every table, for drizzle-kit.
export * from './accounts';
export * from './content';
export * from './media';
export * from './meta';
export * from './occurrences';
export * from './records';
export * from './sightings';
