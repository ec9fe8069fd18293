import { buildKey, collectKeys, type OptionalText, TextIndex } from './lookup';

interface CodedRecord {
  id: string;
  name: string;
  code: string;
}

/** Indexes records that have a name and an optional code, as the rows of a file change them. */
export class CodedRecordIndex<Member extends CodedRecord> {
  readonly byName: TextIndex<Member>;
  readonly byCode: TextIndex<Member>;
  private readonly uncodedByName: TextIndex<Member>;
  private readonly fileCodes: Set<string>;

  /** `fileCodes` are the codes by which the file's rows identify their own records. */
  constructor(records: readonly Member[], fileCodes: OptionalText[] = []) {
    this.byName = new TextIndex(records, ({ name }) => name);
    this.byCode = new TextIndex(records, ({ code }) => code);
    this.uncodedByName = new TextIndex(records, ({ name, code }) => (code ? null : name));
    this.fileCodes = collectKeys(fileCodes);
  }

  add(record: Member): void {
    this.byName.add(record.name, record);
    this.byCode.add(record.code, record);
    if (!record.code) this.uncodedByName.add(record.name, record);
  }

  /** A renamed record is still found under its earlier name, which other rows may use. */
  update(record: Member, changes: Partial<Member>): void {
    const isDifferent = (field: 'name' | 'code'): boolean =>
      changes[field] !== undefined && buildKey(changes[field]) !== buildKey(record[field]);
    if (isDifferent('name')) this.byName.add(changes.name, record);
    if (isDifferent('code')) this.byCode.add(changes.code, record);
    Object.assign(record, changes);
  }

  /**
   * Lists the records that a row may describe: those with its code or, failing that, its
   * namesakes that no other code identifies. `listNamesakes` may narrow those that it is given.
   */
  listCandidates(
    { name, code }: { name: string; code?: OptionalText },
    listNamesakes = (namesakes: readonly Member[]) => namesakes,
  ): readonly Member[] {
    const codeMatches = this.byCode.find(code);
    if (codeMatches.length > 0) return codeMatches;
    const isFree = (record: Member): boolean =>
      record.code === '' || (!code && !this.fileCodes.has(buildKey(record.code)));
    // Thousands of records with codes can share one name.
    return listNamesakes((code ? this.uncodedByName : this.byName).find(name)).filter(isFree);
  }
}
