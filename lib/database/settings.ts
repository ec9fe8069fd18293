/**
 * A page of records changes index pages all over the file, so the cache (16 MiB) is larger than
 * SQLite's default. Without `fullfsync`, iOS leaves a commit in the drive's cache, where a power
 * failure loses it. `checkpoints.ts` replaces the automatic checkpoint, and its connection can hold
 * a lock for an instant.
 */
export const CONNECTION_SETTINGS = `
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma journal_size_limit = 16777216;
  pragma wal_autocheckpoint = 0;
  pragma synchronous = full;
  pragma fullfsync = on;
  pragma cache_size = -16384;
  pragma temp_store = memory;`;
