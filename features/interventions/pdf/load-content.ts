/** Gathers what the PDF report shows. */
import { eq } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { users } from '@/lib/database/tables/organisations';
import { photos } from '@/lib/database/tables/photos';
import { RuleError } from '@/lib/errors';
import { ensureLocalFile, type FileReference } from '@/lib/media/files';
import type { Workspace } from '@/lib/workspace';

import { findInterventionSummary, type InterventionSummary } from '../queries';
import { getSignatureFile } from '../signature/mutations';

export interface ReportPart {
  name: string;
  code: string;
  unit: string;
  quantity: number;
}

export type ListParts = (orm: Orm, interventionId: string) => Promise<ReportPart[]>;

export interface ReportContent extends InterventionSummary {
  userNames: Record<string, string>;
  parts: ReportPart[];
  /** Data URIs. Null stands for a file that the device could not get. */
  photoUris: (string | null)[];
  signatureUri: string | null;
}

async function readDataUri(workspace: Workspace, file: FileReference): Promise<string | null> {
  // A file that cannot be downloaded must not block the report, which says that it is missing.
  const path = await ensureLocalFile(workspace, file).catch(() => null);
  return path && `data:image/jpeg;base64,${await workspace.services.files.readBase64(path)}`;
}

export async function loadReportContent(
  workspace: Workspace,
  id: string,
  listParts: ListParts | null,
): Promise<ReportContent> {
  const { summary, userRows, photoRows, parts } = await workspace.database.read(async (orm) => ({
    summary: await findInterventionSummary(orm, id),
    userRows: await orm.select({ id: users.id, name: users.displayName }).from(users),
    photoRows: await orm
      .select()
      .from(photos)
      .where(eq(photos.parentId, id))
      .orderBy(photos.takenAt),
    parts: (await listParts?.(orm, id)) ?? [],
  }));
  if (!summary) throw new RuleError('errors.record_missing');

  const signatureFile = getSignatureFile(summary.intervention);
  const [signatureUri, ...photoUris] = await Promise.all([
    signatureFile && readDataUri(workspace, signatureFile),
    ...photoRows.map(({ id: docId, fileKey }) =>
      readDataUri(workspace, { fileKey, docId, extension: 'jpg', collection: 'photos' }),
    ),
  ]);
  const userNames = Object.fromEntries(userRows.map((user) => [user.id, user.name]));
  return { ...summary, userNames, parts, photoUris, signatureUri };
}
