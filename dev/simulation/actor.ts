import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { CollectionName } from '@/lib/api/types';
import { getTable, type Row } from '@/lib/database/collections';
import type { PickedFile } from '@/lib/device/document';
import type { ImageService, PickedImage } from '@/lib/device/types';
import type { Viewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';
import { PNG } from 'pngjs';

import type { Device } from './device';
import type { Random } from './random';
import { DAY_MS, type Scheduler, SECOND_MS } from './scheduler';

/** The app would not offer this action to this user, or has no record to apply it to. */
export class UnavailableError extends Error {}

export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new UnavailableError();
  return value;
}

/** Something that a user does, through the mutation that the app's screen calls. */
export type Action = (actor: Actor) => Promise<unknown>;
export type Actions = Record<string, Action>;

type RowFilter<Name extends CollectionName> = (row: Row<Name>) => unknown;

export const UNRESIZED_IMAGES: Pick<ImageService, 'resize'> = { resize: async ({ uri }) => uri };

/** A user during one action. Its choices come from `random`. */
export class Actor {
  /** Each must be in the ledger once the action has succeeded. */
  readonly createdTexts: string[] = [];

  constructor(
    readonly device: Device,
    readonly workspace: Workspace,
    readonly viewer: Viewer,
    readonly random: Random,
    private readonly scheduler: Scheduler,
  ) {}

  get userId(): string {
    return this.viewer.user.id;
  }

  require(isOffered: unknown): void {
    if (!isOffered) throw new UnavailableError();
  }

  /** Returns a text that no other edit has. */
  createText(): string {
    const text = `t${this.random.createUuid().slice(-12)}`;
    this.createdTexts.push(text);
    return text;
  }

  /** Returns the device's time plus `offsetMs`. */
  getInstant(offsetMs = 0): string {
    return new Date(this.workspace.services.clock.now().getTime() + offsetMs).toISOString();
  }

  getDate(dayOffset: number): string {
    return this.getInstant(dayOffset * DAY_MS).slice(0, 10);
  }

  /** Writes a picture that no other file equals, as the camera would. */
  createImage(): PickedImage {
    const size = { width: 2, height: 2 };
    const image = new PNG(size);
    const name = this.random.createUuid();
    image.data.write(name.replaceAll('-', ''), 'hex');
    const filePath = path.join(this.device.directory, `${name}.png`);
    writeFileSync(filePath, PNG.sync.write(image));
    return { uri: pathToFileURL(filePath).href, ...size };
  }

  createFile(): PickedFile {
    const { uri } = this.createImage();
    return { uri, name: `${this.createText()}.png`, mime: 'image/png', size: undefined };
  }

  async listRows<Name extends CollectionName>(
    name: Name,
    filter: RowFilter<Name> = () => true,
  ): Promise<Row<Name>[]> {
    const table = getTable(name);
    const rows = await this.workspace.database.read((orm) =>
      orm.select().from(table).orderBy(table.id),
    );
    return (rows as Row<Name>[]).filter(filter);
  }

  async pickRow<Name extends CollectionName>(
    name: Name,
    filter?: RowFilter<Name>,
  ): Promise<Row<Name>> {
    const rows = await this.listRows(name, filter);
    this.require(rows.length > 0);
    return this.random.pickOne(rows);
  }

  async pickId<Name extends CollectionName>(name: Name, filter?: RowFilter<Name>): Promise<string> {
    return (await this.pickRow(name, filter)).id;
  }

  async pickOptionalId<Name extends CollectionName>(
    name: Name,
    filter?: RowFilter<Name>,
  ): Promise<string | null> {
    const rows = await this.listRows(name, filter);
    return rows.length > 0 && this.random.getBoolean() ? this.random.pickOne(rows).id : null;
  }

  async pickIds(name: CollectionName): Promise<string[]> {
    const rows = await this.listRows(name);
    return rows.filter(() => this.random.getBoolean(0.4)).map(({ id }) => id);
  }

  /** Picks a row, then takes time to fill in its form, during which a pull may change it. */
  async openForm<Name extends CollectionName>(
    name: Name,
    filter?: RowFilter<Name>,
  ): Promise<Row<Name>> {
    const row = await this.pickRow(name, filter);
    await this.pause();
    return row;
  }

  pause(): Promise<void> {
    return this.scheduler.sleep(this.random.getInteger(0, 2 * SECOND_MS));
  }
}

/** Restricts `actions` to managers and to the holders of a `use` grant on `module`. */
export function restrictToManagers(module: string | null, actions: Actions): Actions {
  const entries = Object.entries(actions).map(([name, action]): [string, Action] => [
    name,
    async (actor: Actor) => {
      const { isManager, grants } = actor.viewer;
      actor.require(
        isManager || grants.some(({ scope, right }) => scope === module && right === 'use'),
      );
      return action(actor);
    },
  ]);
  return Object.fromEntries(entries);
}
