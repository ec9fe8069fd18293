import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';

import { WorkspaceContext } from '@/contexts/workspace';
import { loadDraft } from '@/lib/database/drafts';
import { i18n } from '@/lib/i18n';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice } from '@/tests/support/device';

import { useDraftForm } from './use-draft-form';

const DRAFT_KEY = 'locations/1';
const schema = z.object({ name: z.string() });

async function renderForm(workspace: Workspace, record: { name: string }) {
  const save = jest.fn((target: Workspace, values: { name: string }) =>
    saveChanges(target, (writer) => writer.create('locations', values)),
  );
  const options = { draftKey: DRAFT_KEY, schema, defaultValues: record, base: record, save };
  const { result, unmount } = await renderHook(
    () => useDraftForm({ ...options, onSaved: jest.fn() }),
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <I18nextProvider i18n={i18n}>
          <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
        </I18nextProvider>
      ),
    },
  );
  return { result, unmount, save };
}

/** Leaves a draft that renames "Yard" to "Mine". */
async function createDeviceWithDraft() {
  const device = await createTestDevice();
  const { result, unmount } = await renderForm(device.workspace, { name: 'Yard' });
  await act(() => result.current.form.setValue('name', 'Mine'));
  await unmount();
  return device;
}

async function renderRestoredForm(workspace: Workspace, record: { name: string }) {
  const form = await renderForm(workspace, record);
  await waitFor(() => expect(form.result.current.isRestored).toBe(true));
  return form;
}

test('a draft keeps its original base, however often it is restored', async () => {
  const { workspace } = await createDeviceWithDraft();
  await (await renderRestoredForm(workspace, { name: 'Theirs' })).unmount();
  const { result, save } = await renderRestoredForm(workspace, { name: 'Theirs' });

  await act(() => result.current.submit.run());

  expect(save).toHaveBeenCalledWith(expect.anything(), { name: 'Mine' }, { name: 'Yard' });
});

test('after a draft is discarded, an edit is based on the current record', async () => {
  const { workspace } = await createDeviceWithDraft();
  const { result, save } = await renderRestoredForm(workspace, { name: 'Theirs' });
  await act(() => result.current.discardDraft());

  await act(() => result.current.submit.run());

  expect(save).toHaveBeenCalledWith(expect.anything(), { name: 'Theirs' }, { name: 'Theirs' });
});

test('saving deletes the draft', async () => {
  const { workspace } = await createDeviceWithDraft();
  const { result } = await renderRestoredForm(workspace, { name: 'Yard' });

  await act(() => result.current.submit.run());

  expect(await workspace.database.read((orm) => loadDraft(orm, DRAFT_KEY))).toBeNull();
});

test('the draft is deleted in the transaction that saves the record', async () => {
  const { workspace } = await createDeviceWithDraft();
  const { result } = await renderRestoredForm(workspace, { name: 'Yard' });
  const transactions: string[][] = [];
  workspace.database.subscribe((tables) => transactions.push([...tables]));

  await act(() => result.current.submit.run());

  expect(transactions).toContainEqual(expect.arrayContaining(['drafts', 'locations']));
});

test('a save that fails keeps the draft', async () => {
  const { workspace } = await createDeviceWithDraft();
  const { result, save } = await renderRestoredForm(workspace, { name: 'Yard' });
  save.mockImplementation((target) => saveChanges(target, () => Promise.reject(new Error())));

  await act(() => result.current.submit.run());

  expect(await workspace.database.read((orm) => loadDraft(orm, DRAFT_KEY))).not.toBeNull();
});
