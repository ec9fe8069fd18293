import type { DraftControls } from '@/hooks/use-draft-form';

/** Shows `summary` beside the save button, because a long form's errors may be out of view. */
export function addErrorSummary(draft: DraftControls, summary: string | undefined): DraftControls {
  const errorMessage = summary ?? draft.submit.errorMessage;
  return { ...draft, submit: { ...draft.submit, errorMessage } };
}
