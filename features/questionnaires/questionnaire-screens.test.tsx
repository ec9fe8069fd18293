import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Intervention } from '@/lib/database/tables/interventions';
import type { Question } from '@/lib/database/tables/questionnaires';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readRows,
  USER_ID,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

const QUESTION: Question = {
  id: 'pressure',
  type: 'number',
  label: 'Pressure',
  required: true,
  options: [],
  acceptableAnswers: [],
  min: null,
  max: 6,
  unit: 'bar',
};

async function openFailedAnswer(followUp?: Partial<Intervention>) {
  const device = await createTestDevice();
  const { workspace } = device;
  const work = await insertIntervention(workspace);
  const response = await insertRow(workspace, 'questionnaireResponses', {
    interventionId: work.id,
    questionnaireId: 'questionnaire',
    userId: USER_ID,
    title: 'Safety',
    questions: [QUESTION],
    answers: [{ questionId: QUESTION.id, value: '7.5' }],
  });
  if (followUp) await insertIntervention(workspace, { followUpOfId: work.id, ...followUp });
  await renderApp(device, { path: `answers/${response.id}` });
  return { workspace, work };
}

test('a failed answer creates corrective work that follows up its intervention', async () => {
  const { workspace, work } = await openFailedAnswer();

  await fireEvent.press(await screen.findByText('Create corrective work'));
  await fireEvent.press(await screen.findByText('Create'));

  await waitFor(async () =>
    expect(await readRows(workspace, 'interventions')).toContainEqual(
      expect.objectContaining({
        title: 'Pressure — 7.5 bar',
        type: 'corrective',
        equipmentId: work.equipmentId,
        followUpOfId: work.id,
      }),
    ),
  );
});

test('a failed answer that has corrective work offers to open it', async () => {
  await openFailedAnswer({ title: 'Replace the regulator', description: 'Pressure — 8 bar' });

  expect(await screen.findByText('Open corrective work')).toBeOnTheScreen();
});

test.each<[string, Partial<Intervention>]>([
  ['was cancelled', { title: 'Pressure — 7.5 bar', status: 'cancelled' }],
  ['is for another question', { title: 'Temperature — 90 °C' }],
])('corrective work can be created when the only follow-up %s', async (_, followUp) => {
  await openFailedAnswer(followUp);

  expect(await screen.findByText('Create corrective work')).toBeOnTheScreen();
});
