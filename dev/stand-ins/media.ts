/** `/media` routes that keep their files in a temporary directory. */
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Schemas } from '@/lib/api/types';

import { replyWithError } from './replies';

export class FakeMedia {
  constructor(private readonly directory: string) {}

  hasFile(fileKey: string): boolean {
    return existsSync(path.join(this.directory, fileKey));
  }

  storeFile(fileKey: string, content: Uint8Array | string): Promise<void> {
    return writeFile(path.join(this.directory, fileKey), content);
  }

  async upload(form: FormData): Promise<Response> {
    const fileKey = String(form.get('fileKey'));
    await this.storeFile(fileKey, await (form.get('file') as Blob).bytes());
    return Response.json({ fileKey } satisfies Schemas['FileReference']);
  }

  async download(fileKey: string): Promise<Response> {
    if (!this.hasFile(fileKey)) return replyWithError(404, 'not_found');
    return new Response(await readFile(path.join(this.directory, fileKey)));
  }
}
