/** Form schemas. Each error message is a translation key. */
import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseNumber } from './numbers';

export function withMessage(key: ParseKeys): { error: ParseKeys } {
  return { error: key };
}

export const requiredText = z.string().trim().min(1, withMessage('validation.required'));

/** The id of a record that the user must pick. */
export const requiredChoice = z
  .string()
  .nullable()
  .pipe(z.string(withMessage('validation.choose')));

/** Typed text, parsed to a number. */
export function buildNumberSchema(
  language: string,
  maxDecimals?: number,
): z.ZodType<number, string> {
  return requiredText.transform((text, context) => {
    const result = parseNumber(text, language, maxDecimals);
    if ('value' in result) return result.value;
    context.addIssue(result.errorKey);
    return z.NEVER;
  });
}
