import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, setHours, startOfWeek } from 'date-fns';

import { interventions } from '@/lib/database/tables/interventions';
import { users } from '@/lib/database/tables/organisations';
import {
  buildUserFields,
  createTestDevice,
  insertIntervention,
  insertRow,
  readRow,
  USER_ID,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

const MANAGER = { user: { role: 'manager' as const } };

test('a week of 100 people and 2,000 jobs renders only the rows in view', async () => {
  const device = await createTestDevice(MANAGER);
  const monday = startOfWeek(new Date(), { weekStartsOn: 1 });
  const bookkeeping = { rev: 1, updatedAt: monday.toISOString() };
  await device.workspace.database.write(async (orm) => {
    for (let personIndex = 0; personIndex < 100; personIndex += 1) {
      const id = `user-${personIndex}`;
      await orm.insert(users).values({ id, ...bookkeeping, ...buildUserFields() });
      const jobs = Array.from({ length: 20 }, (_, index) => ({
        ...bookkeeping,
        id: `${id}-job-${index}`,
        title: 'Inspection',
        equipmentId: 'pump',
        assigneeIds: [id],
        createdAt: bookkeeping.updatedAt,
        plannedStart: setHours(addDays(monday, index % 7), index).toISOString(),
      }));
      await orm.insert(interventions).values(jobs);
    }
  });

  await renderApp(device, { path: 'planning' });

  expect((await screen.findAllByTestId('staff-row')).length).toBeLessThan(30);
});

test('tapping a cell assigns a job from the tray', async () => {
  const device = await createTestDevice(MANAGER);
  const work = await insertIntervention(device.workspace, { status: 'planned', assigneeIds: [] });
  await renderApp(device, { path: 'planning' });

  const [cell] = await screen.findAllByLabelText(/^Assign work to Sam Okafor/);
  await fireEvent.press(cell!);
  await fireEvent.press(await screen.findByText('P3 Normal'));

  await screen.findByText(/moved to Sam Okafor/);
  expect(await readRow(device.workspace, 'interventions', work.id)).toMatchObject({
    status: 'assigned',
    assigneeIds: [USER_ID],
    plannedStart: expect.any(String),
  });
});

test('a manager sets weekly hours with a decimal comma', async () => {
  const device = await createTestDevice(MANAGER);
  await renderApp(device, { path: `planning/${USER_ID}` });

  await fireEvent.press(await screen.findByText('Hours per week'));
  await fireEvent.changeText(await screen.findByDisplayValue('35'), '37,5');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('37 h 30')).toBeOnTheScreen();
});

test('choosing only the first day saves an absence of one day', async () => {
  const device = await createTestDevice(MANAGER);
  await renderApp(device, { path: `planning/${USER_ID}` });

  await fireEvent.press(await screen.findByRole('button', { name: 'Add absence' }));
  await fireEvent.press(await screen.findByLabelText('First day: Choose'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
  await waitFor(() => expect(screen.queryByLabelText('Last day: Choose')).toBeNull());
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Leave · 1 day')).toBeOnTheScreen();
});

test('the absence form names its person to a screen reader', async () => {
  const device = await createTestDevice(MANAGER);
  await renderApp(device, { path: `planning/${USER_ID}` });

  await fireEvent.press(await screen.findByRole('button', { name: 'Add absence' }));

  await screen.findByLabelText('First day: Choose');
  expect(screen.getByRole('heading', { name: 'Sam Okafor' })).toBeOnTheScreen();
});

test('a technician cannot open a colleague’s availability', async () => {
  const device = await createTestDevice();
  const colleague = await insertRow(device.workspace, 'users', buildUserFields());

  await renderApp(device, { path: `planning/${colleague.id}` });

  expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
});
