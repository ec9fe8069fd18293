import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenFocusContext } from '@/contexts/screen-focus';
import { WorkspaceContext } from '@/contexts/workspace';
import type { Orm } from '@/lib/database/database';
import { locations } from '@/lib/database/tables/locations';
import { createQueryClient, invalidateOnWrites } from '@/lib/query-client';
import { addCleanup, createTestDevice, insertRow } from '@/tests/support/device';

import { useLocalQuery } from './use-local-query';

async function renderLocationCount(isInitiallyFocused: boolean) {
  const { workspace } = await createTestDevice();
  const client = createQueryClient();
  addCleanup(() => client.clear());
  addCleanup(invalidateOnWrites(client, workspace.database));
  const countLocations = jest.fn(async (orm: Orm) => orm.$count(locations));

  function LocationCount() {
    return <Text>{useLocalQuery(['locationCount'], countLocations).data}</Text>;
  }

  const buildTree = (isFocused: boolean) => (
    <QueryClientProvider client={client}>
      <WorkspaceContext value={workspace}>
        <ScreenFocusContext value={isFocused}>
          <LocationCount />
        </ScreenFocusContext>
      </WorkspaceContext>
    </QueryClientProvider>
  );
  const { rerender, unmount } = await render(buildTree(isInitiallyFocused));
  addCleanup(unmount);
  return {
    countLocations,
    setFocused: (isFocused: boolean) => rerender(buildTree(isFocused)),
    addLocation: () =>
      act(async () => {
        await insertRow(workspace, 'locations', { name: 'Yard' });
        // Queues behind any read that the write has started.
        await workspace.database.read(async () => undefined);
      }),
  };
}

test('a screen that opens covered loads its data', async () => {
  await renderLocationCount(false);

  expect(await screen.findByText('0')).toBeOnTheScreen();
});

test('a covered screen does not read again after a write', async () => {
  const { countLocations, addLocation } = await renderLocationCount(false);
  await screen.findByText('0');

  await addLocation();

  expect(countLocations).toHaveBeenCalledTimes(1);
});

test('an uncovered screen shows the writes that it missed', async () => {
  const { setFocused, addLocation } = await renderLocationCount(true);
  await screen.findByText('0');
  await setFocused(false);
  await addLocation();

  await setFocused(true);

  expect(await screen.findByText('1')).toBeOnTheScreen();
});
