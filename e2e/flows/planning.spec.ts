import { addDays, addHours, format, isSunday, setHours, startOfDay } from 'date-fns';

import type { Payload } from '@/lib/api/types';

import type { ApiUser } from '../support/api-user';
import { type Device, TABLET } from '../support/device';
import { dragAndDrop } from '../support/drag';
import { expect, test } from '../support/fixtures';

async function createJob(managerApi: ApiUser, payload: Payload<'interventions'> = {}) {
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  return managerApi.create('interventions', {
    title: 'Leak on line 2',
    equipmentId: pump.id,
    ...payload,
  });
}

function getCell(device: Device, name: string, day: Date) {
  return device.getButton(`Assign work to ${name}, ${format(day, 'EEE d')}`);
}

test('a job dragged from the tray reaches the technician’s Today', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  await createJob(managerApi);
  const manager = await openDevice(organisation.manager, TABLET);
  await manager.openLink('/planning');
  const cell = getCell(manager, 'Tomás Ferreira', new Date());

  await dragAndDrop(manager, manager.getButton(/^Leak on line 2/), cell);

  await expect(manager.getButton(/^Leak on line 2 · .* · Tomás Ferreira/)).toBeVisible();
  await expect(manager.getSheet()).toHaveCount(0);
  await manager.sync();
  const technician = await openDevice(organisation.technician);
  await expect(technician.app.getByTestId('intervention-card')).toContainText(
    /Assigned.*Leak on line 2/,
  );
});

test('an offline drag to another person on a phone can be undone', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const start = setHours(startOfDay(new Date()), 9);
  await createJob(managerApi, {
    assigneeIds: [technicianApi.userId],
    plannedStart: start.toISOString(),
    plannedEnd: addHours(start, 2).toISOString(),
  });
  const manager = await openDevice(organisation.manager);
  await manager.openLink('/planning');
  await manager.goOffline();
  await dragAndDrop(
    manager,
    manager.getButton(/^Leak on line 2/),
    getCell(manager, 'Awa Diallo', start),
  );
  await expect(manager.getButton(/^Leak on line 2 · .* · Awa Diallo/)).toBeVisible();

  await manager.tap('Undo');

  await expect(manager.getButton(/^Leak on line 2 · .* · Tomás Ferreira/)).toBeVisible();
  await manager.goOnline();
  await manager.sync();
  expect(await managerApi.list('interventions')).toMatchObject([
    { assigneeIds: [technicianApi.userId], rev: 3 },
  ]);
});

test('a job dropped on a day of the phone’s strip moves to that day', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const start = setHours(startOfDay(new Date()), 9);
  const newStart = addDays(start, isSunday(start) ? -1 : 1);
  await createJob(managerApi, {
    assigneeIds: [technicianApi.userId],
    plannedStart: start.toISOString(),
  });
  const manager = await openDevice(organisation.manager);
  await manager.openLink('/planning');
  const dayTab = manager.app.getByRole('tab', { name: format(newStart, 'EEE d') });

  await dragAndDrop(manager, manager.getButton(/^Leak on line 2/), dayTab);

  await dayTab.click();
  const description = `^Leak on line 2 · .* · Tomás Ferreira · ${format(newStart, 'EEE d')}`;
  await expect(manager.getButton(new RegExp(description))).toBeVisible();
});

test('dragging near the edge scrolls the list to a person out of view', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const users = await managerApi.list('users');
  const awa = users.find((user) => user.displayName === 'Awa Diallo')!;
  const start = startOfDay(new Date());
  for (let hour = 0; hour < 14; hour += 1) {
    await createJob(managerApi, {
      title: `Job ${hour}`,
      assigneeIds: [awa.id],
      plannedStart: addHours(start, hour).toISOString(),
    });
  }
  const manager = await openDevice(organisation.manager);
  await manager.openLink('/planning');
  const lastCell = getCell(manager, 'Priya Nair', start);

  await manager.getButton(/^Job 0 /).hover();
  await manager.page.mouse.down();
  await expect(manager.app.getByTestId('lifted-card')).toBeVisible();
  await manager.page.mouse.move(200, manager.page.viewportSize()!.height - 30, { steps: 5 });
  await expect(lastCell).toBeInViewport({ ratio: 1 });
  await lastCell.hover();
  await manager.page.mouse.up();

  await expect(manager.getText(/“Job 0”.*Priya Nair/)).toBeVisible();
});
