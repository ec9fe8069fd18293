import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { type ImportRequest, type ImportSummary, previewImport } from './preview';
import type { FormatContext, ProgressListener } from './types';

const PROGRESS_STEP_COUNT = 100;

/** Reports each whole percent, and then yields so that the screen can draw it. */
function createProgressListener(onProgress: (fraction: number) => void): ProgressListener {
  let reportedStep = 0;
  return async (doneCount, totalCount) => {
    const step = Math.floor((doneCount / totalCount) * PROGRESS_STEP_COUNT);
    if (step === reportedStep) return;
    reportedStep = step;
    onProgress(step / PROGRESS_STEP_COUNT);
    await new Promise((resolve) => setTimeout(resolve));
  };
}

/**
 * Saves every valid row, or none. It plans again inside the transaction, because a sync may have
 * changed the records since the preview.
 */
export function applyImport(
  workspace: Workspace,
  request: ImportRequest,
  context: FormatContext,
  onProgress: (fraction: number) => void,
): Promise<ImportSummary> {
  return saveChanges(workspace, async (writer) => {
    const { apply, ...summary } = await previewImport(writer.orm, request, context);
    await apply(writer, createProgressListener(onProgress));
    return summary;
  });
}
