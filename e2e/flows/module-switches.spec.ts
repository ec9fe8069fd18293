import type { ModuleName } from '@/data/modules';

import type { ApiUser } from '../support/api-user';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';

/** By module: its deep link, and the words that give it away on other screens. */
const TRACES: Partial<Record<ModuleName, { path: string; words: RegExp }>> = {
  importExport: { path: '/import', words: /Import and export|Export as CSV|Import a spreadsheet/ },
  contracts: { path: '/contracts', words: /Contracts|Zinc cover/ },
  sales: { path: '/customers', words: /Customer|Zinc buyer|Zinc quote/ },
  purchasing: { path: '/orders', words: /Commercial|Suppliers|Orders|Zinc seller|Zinc order/ },
  preventives: { path: '/preventives', words: /Preventives|Weekly greasing/ },
  procedures: { path: '/procedures', words: /Procedures|"Procedure:/ },
  documents: { path: '/documents', words: /Documents|Zinc manual/ },
  inventory: { path: '/stock', words: /Stock|Parts used|Zinc anode/ },
  meters: { path: '/meters', words: /Meters|Running hours/ },
  planning: { path: '/planning', words: /Planning/ },
  chat: { path: '/chat', words: /Chat/ },
  questionnaires: { path: '/questionnaires', words: /Forms|Questionnaire|Restart check/ },
  indicators: { path: '/indicators', words: /Indicators/ },
  interventions: { path: '/edit-work', words: /tab "Work"|New intervention|History|Zinc repair/ },
  equipment: { path: '/edit-equipment', words: /tab "Equipment"|Locations|Zinc bath/ },
};

async function createRecords(api: ApiUser) {
  const { id: equipmentId } = await api.create('equipment', { name: 'Zinc bath' });
  await api.create('items', { name: 'Zinc anode' });
  await api.create('documents', {
    name: 'Zinc manual',
    mime: 'application/pdf',
    size: 1,
    fileKey: crypto.randomUUID(),
  });
  await api.create('meters', { equipmentId, name: 'Running hours' });
  await api.create('preventivePlans', {
    equipmentId,
    title: 'Weekly greasing',
    intervalDays: 7,
    firstDueDate: '2099-01-01',
  });
  const { id: questionnaireId } = await api.create('questionnaires', {
    title: 'Restart check',
    status: 'published',
    questions: [{ id: 'noise', type: 'text', label: 'Noise?' } as never],
  });
  const { id: customerId } = await api.create('customers', { name: 'Zinc buyer' });
  const { id: supplierId } = await api.create('suppliers', { name: 'Zinc seller' });
  const date = '2026-01-05';
  await api.create('quotes', { partyId: customerId, title: 'Zinc quote', date });
  await api.create('orders', { partyId: supplierId, title: 'Zinc order', date });
  await api.create('contracts', {
    partyType: 'supplier',
    partyId: supplierId,
    title: 'Zinc cover',
    start: date,
    end: '2099-01-01',
    equipmentIds: [equipmentId],
  });
  const work = await api.create('interventions', {
    title: 'Zinc repair',
    equipmentId,
    questionnaireId,
    customerId,
    assigneeIds: [api.userId],
  });
  return [`/equipment/${equipmentId}`, `/work/${work.id}`, `/edit-work?id=${work.id}`];
}

/** Reads the accessibility tree once the screen has loaded and stopped changing. */
async function readScreen(device: Device) {
  let previous = '';
  await expect
    .poll(
      async () => {
        const current = await device.app.ariaSnapshot();
        const isSettled =
          current === previous && current.includes('button') && !current.includes('"Loading"');
        previous = current;
        return isSettled;
      },
      { intervals: [200] },
    )
    .toBe(true);
  return previous;
}

/** Reads Today, More, a search, and the screens at `paths`. */
async function readApp(device: Device, paths: string[]) {
  await device.sync();
  const screens = [await readScreen(device)];
  await device.openTab('More');
  screens.push(await readScreen(device));
  await device.followLink('/search');
  if (await readScreen(device).then((screen) => screen.includes('textbox'))) {
    await device.app.getByRole('textbox').fill('zinc');
    screens.push(await readScreen(device));
  }
  for (const path of paths) {
    await device.followLink(path);
    screens.push(await readScreen(device));
  }
  return screens.join('\n');
}

test('each module, once switched off, is nowhere in the app', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  test.setTimeout(300_000);
  const paths = await createRecords(managerApi);
  const device = await openDevice(organisation.manager);
  let [settings] = await managerApi.list('organisations');
  let appText = await readApp(device, paths);

  // Modules go off one after another, those that others depend on last.
  for (const [module, { path, words }] of Object.entries(TRACES)) {
    expect(appText, `${module} while it is on`).toMatch(words);
    const enabledModules = settings!.enabledModules.filter((name) => name !== module);
    settings = await managerApi.update('organisations', settings!, { enabledModules });

    appText = await readApp(device, paths);

    expect(appText, `${module} once it is off`).not.toMatch(words);
    await device.followLink(path);
    await expect(device.getText('Not available to you')).toBeVisible();
  }
});
