import type { ParseKeys } from 'i18next';

/** A broken product rule. `messageKey` names the translated text that tells the user why. */
export class RuleError extends Error {
  constructor(
    readonly messageKey: ParseKeys,
    readonly values: Record<string, string | number> = {},
  ) {
    super(`Rule violated: ${messageKey}`);
  }
}
