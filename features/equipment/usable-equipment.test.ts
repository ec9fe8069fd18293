import { randomUUID } from 'node:crypto';

import { loadViewer } from '@/lib/viewer';
import { createTestDevice, insertIntervention, insertRow, USER_ID } from '@/tests/support/device';

import { canUseEquipment } from './queries';

/** A technician of one site, and a line with a pump and its motor at another. */
async function createOtherSite() {
  const { workspace } = await createTestDevice({ user: { locationIds: [randomUUID()] } });
  const line = await insertRow(workspace, 'equipment', { name: 'Line', locationId: randomUUID() });
  const pump = await insertRow(workspace, 'equipment', { name: 'Pump', parentId: line.id });
  const motor = await insertRow(workspace, 'equipment', { name: 'Motor', parentId: pump.id });

  function canUse({ id }: { id: string }) {
    return workspace.database.read(async (orm) =>
      canUseEquipment(orm, (await loadViewer(orm, workspace.account))!, id),
    );
  }

  return { workspace, line, pump, motor, canUse };
}

test('assigned work makes the sub-assemblies of its equipment usable', async () => {
  const { workspace, line, motor, canUse } = await createOtherSite();
  await insertIntervention(workspace, { equipmentId: line.id });

  expect(await canUse(motor)).toBe(true);
});

test('assigned work does not make the parent of its equipment usable', async () => {
  const { workspace, line, pump, canUse } = await createOtherSite();
  await insertIntervention(workspace, { equipmentId: pump.id });

  expect(await canUse(line)).toBe(false);
});

test("a colleague's work makes nothing usable", async () => {
  const { workspace, pump, canUse } = await createOtherSite();
  await insertIntervention(workspace, { equipmentId: pump.id, assigneeIds: [randomUUID()] });

  expect(await canUse(pump)).toBe(false);
});

test('a use grant covers the sub-assemblies', async () => {
  const { workspace, pump, motor, canUse } = await createOtherSite();
  await insertRow(workspace, 'accessGrants', {
    fromUserId: randomUUID(),
    toUserId: USER_ID,
    scope: pump.id,
    scopeCollection: 'equipment',
    right: 'use',
    until: '2999-01-01T00:00:00.000Z',
  });

  expect(await canUse(motor)).toBe(true);
});
