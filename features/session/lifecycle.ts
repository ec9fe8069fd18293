import { Mutex } from 'async-mutex';

/** Orders the opening, closing and deletion of workspaces, which may use the same file. */
export const lifecycleMutex = new Mutex();
