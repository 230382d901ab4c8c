export * from './mergeWatchlists';
export * from './schemas';
