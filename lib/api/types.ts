import type { components } from './schema.generated';

export type Schemas = components['schemas'];

type RecordLists = Required<Schemas['Changes']>;
export type CollectionName = keyof RecordLists;
export type ApiRecord<Name extends CollectionName = CollectionName> = RecordLists[Name][number];

export type PushEntry = Schemas['PushRequest']['entries'][number];
export type WritableCollectionName = PushEntry['collection'];
export type Payload<Name extends WritableCollectionName> = NonNullable<
  Extract<PushEntry, { collection: Name }>['payload']
>;

export type PushResult = Schemas['PushResult'];
export type PullPage = Schemas['PullResponse'];
export type ErrorCode = Schemas['ErrorBody']['code'];
