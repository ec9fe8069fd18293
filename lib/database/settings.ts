/**
 * A page of records changes index pages all over the file, so the cache (16 MiB) and the interval
 * between checkpoints are larger than SQLite's defaults. `page_size` applies only to a new file.
 */
export const CONNECTION_SETTINGS = `
  pragma page_size = 8192;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma cache_size = -16384;
  pragma wal_autocheckpoint = 2000;
  pragma temp_store = memory;`;
