/**
 * A page of records changes index pages all over the file, so the cache (16 MiB) and the interval
 * between checkpoints (8 MiB) are larger than SQLite's defaults. Without `fullfsync`, iOS leaves a
 * commit in the drive's cache, where a power failure loses it.
 */
export const CONNECTION_SETTINGS = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma fullfsync = on;
  pragma cache_size = -16384;
  pragma wal_autocheckpoint = 2000;
  pragma temp_store = memory;`;
