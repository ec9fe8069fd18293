import {
  addDocument,
  attachDocument,
  deleteDocument,
  detachDocument,
  renameDocument,
} from '@/features/documents/mutations';
import { deleteEquipment, saveEquipment } from '@/features/equipment/mutations';
import type { EquipmentValues } from '@/features/equipment/rules';
import { setEquipmentPart } from '@/features/inventory/parts/mutations';
import { deleteLocation, saveLocation } from '@/features/locations/mutations';
import { deleteMeter, deleteReading, saveMeter, saveReading } from '@/features/meters/mutations';
import { addPhoto, deletePhoto } from '@/features/photos/mutations';
import { attachReading } from '@/features/scan/mutations';
import { deleteDownloads } from '@/features/settings/mutations';

import { pickOwnWork } from './work';
import { type Actions, type Actor, restrictToManagers, UNRESIZED_IMAGES } from '../actor';

export const locations = restrictToManagers(null, {
  async create(actor) {
    const values = { name: actor.createText(), parentId: await actor.pickOptionalId('locations') };
    await saveLocation(actor.workspace, values, null);
  },
  async edit(actor) {
    const values = { name: actor.createText(), lat: actor.random.getInteger(-80, 80), lng: 2.5 };
    await saveLocation(actor.workspace, values, await actor.openForm('locations'));
  },
  async move(actor) {
    const parentId = await actor.pickOptionalId('locations');
    await saveLocation(actor.workspace, { parentId }, await actor.openForm('locations'));
  },
  delete: async (actor) => deleteLocation(actor.workspace, await actor.openForm('locations')),
});

async function editEquipment(actor: Actor, changes: Partial<EquipmentValues>): Promise<void> {
  const base = await actor.openForm('equipment');
  const { name, code, locationId, parentId, criticality, characteristics } = base;
  const values = { name, code, locationId, parentId, criticality, characteristics, ...changes };
  await saveEquipment(actor.workspace, values, base);
}

export const equipment: Actions = {
  async create(actor) {
    const values = {
      name: actor.createText(),
      code: actor.createText(),
      locationId: await actor.pickId('locations'),
      parentId: await actor.pickOptionalId('equipment'),
      criticality: 'normal' as const,
      characteristics: [],
    };
    await saveEquipment(actor.workspace, values, null);
  },
  edit: (actor) =>
    editEquipment(actor, {
      name: actor.createText(),
      characteristics: [{ key: 'Model', value: actor.createText() }],
    }),
  move: async (actor) => editEquipment(actor, { locationId: await actor.pickId('locations') }),
  setParent: async (actor) =>
    editEquipment(actor, { parentId: await actor.pickOptionalId('equipment') }),
  async setPart(actor) {
    const part = { itemId: await actor.pickId('items'), qty: actor.random.getInteger(0, 3) };
    await setEquipmentPart(actor.workspace, await actor.pickId('equipment'), part);
  },
  async attachTag(actor) {
    const reading = { kind: 'tag', value: actor.createText() } as const;
    await attachReading(actor.workspace, reading, 'equipment', await actor.pickId('equipment'));
  },
  ...restrictToManagers(null, {
    delete: async (actor) => deleteEquipment(actor.workspace, await actor.openForm('equipment')),
  }),
};

export const meters = restrictToManagers(null, {
  async create(actor) {
    const values = {
      equipmentId: await actor.pickId('equipment'),
      name: actor.createText(),
      unit: 'h',
    };
    await saveMeter(actor.workspace, values, null);
  },
  async rename(actor) {
    const base = await actor.openForm('meters');
    const values = { equipmentId: base.equipmentId, name: actor.createText(), unit: base.unit };
    await saveMeter(actor.workspace, values, base);
  },
  delete: async (actor) => deleteMeter(actor.workspace, await actor.pickId('meters')),
});

export const meterReadings: Actions = {
  async create(actor) {
    const meterId = await actor.pickId('meters');
    const readings = await actor.listRows('meterReadings', (row) => row.meterId === meterId);
    const replaced = actor.random.getBoolean(0.1);
    const lastValue = replaced ? 0 : Math.max(0, ...readings.map((reading) => reading.value));
    const value = lastValue + actor.random.getInteger(1, 200) / 4;
    const entry = { value, confirmedValue: value, replaced, finalValue: null, takenAt: null };
    await saveReading(actor.workspace, meterId, entry, null);
  },
  ...restrictToManagers(null, {
    async correct(actor) {
      const base = await actor.openForm('meterReadings');
      const { replaced, finalValue } = base;
      const value = base.value + actor.random.getInteger(1, 8) / 4;
      const entry = { value, confirmedValue: value, replaced, finalValue, takenAt: null };
      await saveReading(actor.workspace, base.meterId, entry, base);
    },
    delete: async (actor) => deleteReading(actor.workspace, await actor.openForm('meterReadings')),
  }),
};

async function pickParent(
  actor: Actor,
): Promise<{ type: 'equipment' | 'interventions'; id: string }> {
  return actor.random.getBoolean()
    ? { type: 'equipment', id: await actor.pickId('equipment') }
    : { type: 'interventions', id: (await pickOwnWork(actor)).id };
}

function buildOwnerFilter(actor: Actor): (row: { userId: string }) => boolean {
  return ({ userId }) => actor.viewer.isManager || userId === actor.userId;
}

export const photos: Actions = {
  async create(actor) {
    const parent = { ...(await pickParent(actor)), label: '' };
    await addPhoto(actor.workspace, UNRESIZED_IMAGES, parent, actor.createImage());
  },
  async delete(actor) {
    await deletePhoto(actor.workspace, await actor.pickRow('photos', buildOwnerFilter(actor)), '');
  },
  freeStorage: (actor) => deleteDownloads(actor.workspace),
};

export const documents: Actions = {
  async create(actor) {
    const parent = actor.random.getBoolean(0.7) ? await pickParent(actor) : undefined;
    await addDocument(actor.workspace, actor.createFile(), parent);
  },
  async attach(actor) {
    await attachDocument(actor.workspace, await actor.pickId('documents'), await pickParent(actor));
  },
  async detachFromEquipment(actor) {
    const { id, documentIds } = await actor.pickRow('equipment', (row) => row.documentIds.length);
    await detachDocument(actor.workspace, actor.random.pickOne(documentIds), {
      type: 'equipment',
      id,
    });
  },
  async detachFromWork(actor) {
    const document = await actor.pickRow('documents', (row) => row.interventionIds.length);
    const id = actor.random.pickOne(document.interventionIds);
    await detachDocument(actor.workspace, document.id, { type: 'interventions', id });
  },
  async rename(actor) {
    const base = await actor.openForm('documents', buildOwnerFilter(actor));
    await renameDocument(actor.workspace, base, actor.createText());
  },
  async delete(actor) {
    await deleteDocument(
      actor.workspace,
      await actor.pickRow('documents', buildOwnerFilter(actor)),
    );
  },
};
