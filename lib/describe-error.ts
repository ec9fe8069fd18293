import type { TFunction } from 'i18next';

import { HttpError, NetworkError } from '@/lib/api/errors';
import type { ErrorCode } from '@/lib/api/types';
import { PermissionDeniedError } from '@/lib/device/errors';
import { RuleError } from '@/lib/errors';

// What SQLite, Android and iOS each say when storage is full.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

/** Drizzle wraps SQLite's error in one whose message quotes the user's text, so read the root cause. */
export function isStorageFull(error: unknown): boolean {
  const cause = error instanceof Error && error.cause;
  return cause ? isStorageFull(cause) : STORAGE_FULL_PATTERN.test(String(error));
}

/** A newer server may send a code that this version has no text for. */
export function describeErrorCode(code: ErrorCode | null | undefined, t: TFunction): string {
  return t([`errors.${code ?? 'unavailable'}`, 'errors.invalid_request']);
}

/** Says what went wrong in the user's words. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof RuleError) return t(error.messageKey, error.values);
  if (error instanceof HttpError) return describeErrorCode(error.code, t);
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof PermissionDeniedError) return t(`errors.permission.${error.permission}`);
  return t(isStorageFull(error) ? 'errors.storageFull' : 'errors.unexpected');
}
