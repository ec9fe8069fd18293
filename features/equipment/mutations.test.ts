import { createTestDevice, insertIntervention, insertRow, readRow } from '@/tests/support/device';

import { deleteEquipment, saveEquipment } from './mutations';
import type { EquipmentValues } from './rules';

const VALUES: EquipmentValues = {
  name: 'Motor',
  code: '',
  locationId: null,
  parentId: null,
  criticality: 'normal',
  characteristics: [],
};

async function createPump() {
  const { workspace } = await createTestDevice();
  const pump = await insertRow(workspace, 'equipment', { name: 'Pump', locationId: 'north' });
  return { workspace, pump };
}

test('a new sub-assembly takes the location of its parent', async () => {
  const { workspace, pump } = await createPump();

  const id = await saveEquipment(workspace, { ...VALUES, parentId: pump.id }, null);

  expect(await readRow(workspace, 'equipment', id)).toMatchObject({ locationId: 'north' });
});

test('equipment cannot become part of its own sub-assembly', async () => {
  const { workspace, pump } = await createPump();
  const motor = await insertRow(workspace, 'equipment', { name: 'Motor', parentId: pump.id });

  await expect(
    saveEquipment(workspace, { ...VALUES, parentId: motor.id }, pump),
  ).rejects.toMatchObject({ messageKey: 'errors.tree_cycle' });
});

describe('deleting equipment', () => {
  test('succeeds when nothing refers to it', async () => {
    const { workspace, pump } = await createPump();

    await deleteEquipment(workspace, pump);

    expect(await readRow(workspace, 'equipment', pump.id)).toBeNull();
  });

  test('is refused while it has interventions', async () => {
    const { workspace, pump } = await createPump();
    await insertIntervention(workspace, { equipmentId: pump.id });

    await expect(deleteEquipment(workspace, pump)).rejects.toMatchObject({
      messageKey: 'equipment.deleteBlocked.interventions',
    });
  });

  test.each([
    ['children', 'equipment', { name: 'Motor', parentId: 'pump' }],
    ['meters', 'meters', { name: 'Hours', equipmentId: 'pump' }],
    [
      'plans',
      'preventivePlans',
      {
        title: 'Service',
        equipmentId: 'pump',
        occurrenceId: 'first',
        createdAt: '2027-01-04T08:00:00Z',
      },
    ],
  ] as const)('is refused while it has %s', async (dependant, collection, values) => {
    const { workspace } = await createTestDevice();
    const pump = await insertRow(workspace, 'equipment', { id: 'pump', name: 'Pump' });
    await insertRow(workspace, collection, values);

    await expect(deleteEquipment(workspace, pump)).rejects.toMatchObject({
      messageKey: `equipment.deleteBlocked.${dependant}`,
    });
  });
});
