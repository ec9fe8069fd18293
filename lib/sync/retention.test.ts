import { addDays } from 'date-fns';

import { uploadPendingFiles } from '@/lib/media/uploads';
import { readOutbox } from '@/tests/support/device';
import { addTestPhoto, createSyncedDevice, syncDaily } from '@/tests/support/sync';

async function createDeviceWithSentEntry() {
  const device = await createSyncedDevice();
  await device.createLocation('Yard');
  await device.sync();
  return device;
}

test.each([
  [29, 1],
  [31, 0],
])('after %d days, %d acknowledged entries remain', async (dayCount, expectedCount) => {
  const device = await createDeviceWithSentEntry();

  await syncDaily(device, dayCount);

  expect(await readOutbox(device.workspace)).toHaveLength(expectedCount);
});

test('a clock that jumps a month ahead expires no entry, then or at the next sync', async () => {
  const device = await createDeviceWithSentEntry();
  device.services.clock.now = () => addDays(new Date(), 31);

  await device.sync();
  await device.sync();

  expect(await readOutbox(device.workspace)).toHaveLength(1);
});

test('a clock that jumps a month ahead expires no uploaded file', async () => {
  const device = await createSyncedDevice();
  await addTestPhoto(device, device.workId);
  await device.sync();
  await uploadPendingFiles(device.workspace);
  device.services.clock.now = () => addDays(new Date(), 31);

  await syncDaily(device, 2);

  expect(await device.readFiles()).toMatchObject([{ state: 'uploaded' }]);
});

test('entries expire 30 days after a jump of the clock', async () => {
  const device = await createDeviceWithSentEntry();
  device.services.clock.now = () => addDays(new Date(), 31);

  await syncDaily(device, 32);

  expect(await readOutbox(device.workspace)).toEqual([]);
});

test('entries also expire on a device that syncs only every 10 days', async () => {
  const device = await createDeviceWithSentEntry();
  const start = new Date();

  for (let day = 10; day <= 50; day += 10) {
    device.services.clock.now = () => addDays(start, day);
    await device.sync();
  }

  expect(await readOutbox(device.workspace)).toEqual([]);
});
