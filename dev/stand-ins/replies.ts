import type { ErrorCode, Schemas } from '@/lib/api/types';

export function replyWithError(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: `Status ${status}.` } satisfies Schemas['ErrorBody'], {
    status,
  });
}
