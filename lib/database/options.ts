import type { ParseKeys, TFunction } from 'i18next';

import type { CollectionName, Payload, WritableCollectionName } from '@/lib/api/types';

/** How conflict notes and "Needs attention" show a field. For a list, it describes one member. */
export type FieldDescriptor = { labelKey: ParseKeys } & (
  | { kind: 'line' | 'paragraph' | 'number' | 'boolean' | 'date' | 'instant' }
  /** The text of a value is the translation of `<keyPrefix>.<value>`. */
  | { kind: 'choice'; keyPrefix: string }
  | { kind: 'itemQuantity' | 'tradeLine' }
  /** The id of a customer or of a supplier. */
  | { kind: 'party' }
  | { kind: 'reference'; collection: CollectionName }
  /** `row` is the record or, where the device has none, the values being described. */
  | { kind: 'custom'; describe(value: never, row: unknown, t: TFunction): string }
);

export interface CollectionOptions<Row = Record<string, unknown>, Field extends string = string> {
  /** The column that names a record to the user. */
  labelField?: keyof Row & string;
  /** The columns of the collection's full-text index. */
  searchFields?: (keyof Row & string)[];
  /** Every field that a payload may hold. Null hides one that means nothing to a user. */
  fields: Record<Field, FieldDescriptor | null>;
  /** Lists that merge per member. */
  setFields?: Field[];
  /** Fields that are sent together, and win or lose a merge together. */
  fieldGroups?: Field[][];
  /** True when the server would refuse a change to `field`, so a conflict note cannot apply it. */
  isLocked?(row: Row, field: string): boolean;
}

/** The options of collection `Name`, checked against its table's row and its API payload. */
export type OptionsOf<Name extends CollectionName, Row> = CollectionOptions<
  Row,
  Name extends WritableCollectionName ? keyof Payload<Name> & string : never
>;
