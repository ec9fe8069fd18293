import { randomUUID } from 'node:crypto';

import { createIntervention } from '@/features/interventions';
import { saveChanges } from '@/lib/sync/save-changes';
import { createTestDevice, insertRow, readRow } from '@/tests/support/device';

import { deleteProcedure, saveProcedure } from './mutations';

const STEPS = [
  { id: 'lock', text: 'Lock out', required: true },
  { id: 'clean', text: 'Clean up', required: false },
];

async function createDeviceWithProcedure() {
  const { workspace } = await createTestDevice({ user: { role: 'manager' } });
  const procedure = await insertRow(workspace, 'procedures', { name: 'Seal', steps: STEPS });
  return { workspace, procedure };
}

test('editing a procedure leaves the steps of existing work alone', async () => {
  const { workspace, procedure } = await createDeviceWithProcedure();
  const id = await saveChanges(workspace, (writer) =>
    createIntervention(writer, {
      title: 'Leak',
      equipmentId: randomUUID(),
      procedureId: procedure.id,
    }),
  );

  await saveProcedure(workspace, { name: 'Seal', steps: STEPS.slice(1) }, procedure);

  expect((await readRow(workspace, 'interventions', id))?.steps).toEqual(STEPS);
});

test('deleting a procedure that a plan uses is refused, naming the plan', async () => {
  const { workspace, procedure } = await createDeviceWithProcedure();
  await insertRow(workspace, 'preventivePlans', {
    title: 'Yearly overhaul',
    equipmentId: randomUUID(),
    procedureId: procedure.id,
    occurrenceId: randomUUID(),
    createdAt: new Date().toISOString(),
  });

  await expect(deleteProcedure(workspace, procedure)).rejects.toMatchObject({
    values: { title: 'Yearly overhaul' },
  });
});
