import { RuleError } from '@/lib/errors';

interface MatchRequest<Candidate> {
  line: number;
  /** Equal for two rows that describe the same record. */
  key: string;
  candidates: readonly Candidate[];
  isUnchanged: (candidate: Candidate) => boolean;
  /** Decides between several candidates that the row would all change. */
  preferred?: Candidate;
}

/** Gives each row its own record, so that importing a file again makes no duplicates. */
export class RowMatcher {
  private readonly claimedIds = new Set<string>();
  private readonly linesByKey = new Map<string, number>();

  /** Keeps later rows from matching `id`, such as that of a record which this file creates. */
  claim(id: string): void {
    this.claimedIds.add(id);
  }

  /**
   * Returns the record that the row updates, or null if the row is new. Records that nothing tells
   * apart are matched only by rows that leave them unchanged, as the rows of an export do.
   */
  match<Candidate extends { id: string }>(request: MatchRequest<Candidate>): Candidate | null {
    const { line, key, isUnchanged, preferred } = request;
    const candidates = request.candidates.filter(({ id }) => !this.claimedIds.has(id));
    const earlierLine = this.linesByKey.get(key);
    if (earlierLine === undefined) this.linesByKey.set(key, line);

    const isClear = earlierLine === undefined && candidates.length <= 1;
    const match = isClear
      ? candidates[0]
      : (candidates.find(isUnchanged) ?? candidates.find((candidate) => candidate === preferred));
    if (match) this.claim(match.id);
    if (match || isClear) return match ?? null;
    throw earlierLine === undefined
      ? new RuleError('formats.errors.ambiguousRow', { matchCount: candidates.length })
      : new RuleError('formats.errors.duplicateRow', { line: earlierLine });
  }
}

/** Returns the `candidates` that pass `test`, or all of them if none does. */
export function preferCandidates<Candidate>(
  candidates: readonly Candidate[],
  test: (candidate: Candidate) => boolean,
): readonly Candidate[] {
  const preferredCandidates = candidates.filter(test);
  return preferredCandidates.length > 0 ? preferredCandidates : candidates;
}
