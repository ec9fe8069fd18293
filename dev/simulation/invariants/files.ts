import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ServerRows } from './server-rows';
import type { World } from '../world';

/** The server must hold the file of each record, byte for byte as the camera wrote it. */
export function checkFiles({ context, stack, devices }: World, rows: ServerRows): void {
  const fileKeys = [
    ...[...rows.photos, ...rows.documents, ...rows.attachments].map(
      (row) => !row.deleted && row.fileKey,
    ),
    ...rows.interventions.map((row) => !row.deleted && row.signatureFileId),
  ];
  for (const fileKey of fileKeys) {
    if (!fileKey) continue;
    const storedPath = path.join(stack.mediaDirectory, fileKey.slice(0, 2), fileKey);
    assert(
      existsSync(storedPath),
      `Lost file: the server has a record of ${fileKey}, but no file.`,
    );
    const sourcePath = devices.map(({ sourcePaths }) => sourcePaths.get(fileKey)).find(Boolean);
    assert.deepEqual(readFileSync(storedPath), readFileSync(sourcePath ?? ''));
    context.tally.add('Compared', 'files with their source');
  }
}
