import { FAKE_ACCOUNT } from '@/dev/stand-ins/auth';
import type { Question } from '@/lib/database/tables/questionnaires';
import { loadViewer } from '@/lib/viewer';
import answerCases from '@/tests/cases/answers.json';
import {
  createTestDevice,
  type DeviceOptions,
  insertIntervention,
  insertRow,
  readOutbox,
  readRow,
  readRows,
  USER_ID,
} from '@/tests/support/device';

import { buildBlankQuestion, buildQuestionnaireSchema, type QuestionInput } from './editor/schema';
import { addAnswerPhoto, submitAnswers } from './fill/mutations';
import { buildAnswerInput, buildAnswerSchema, parseAnswer } from './fill/schema';
import { rejectResponse, saveQuestionnaire, validateResponses } from './mutations';
import { loadAnswerContext, loadResponsesToValidate, searchQuestionnaires } from './queries';
import { canAnswer, canReviewResponse, findAnswerError, isFailedAnswer } from './rules';

const YES = [{ questionId: 'q', value: 'yes' }];

function buildQuestion(fields: Partial<Question> = {}): Question {
  const limits = { options: [], acceptableAnswers: [], min: null, max: null, unit: '' };
  return {
    id: 'q',
    type: 'yes_no',
    label: 'Guard in place?',
    required: true,
    ...limits,
    ...fields,
  };
}

async function arrangeWork(question = buildQuestion(), options?: DeviceOptions) {
  const { workspace, createCacheFile } = await createTestDevice(options);
  const questionnaire = await insertRow(workspace, 'questionnaires', {
    title: 'Safety',
    status: 'published',
    questions: [question],
  });
  const work = await insertIntervention(workspace, { questionnaireId: questionnaire.id });
  const target = { interventionId: work.id, questionnaireId: questionnaire.id };
  const loadContext = async () =>
    (await workspace.database.read((orm) => loadAnswerContext(orm, USER_ID, target)))!;
  return {
    workspace,
    questionnaire,
    work,
    loadContext,
    viewer: (await workspace.database.read((orm) => loadViewer(orm, FAKE_ACCOUNT)))!,
    insertResponse: (fields = {}) =>
      insertRow(workspace, 'questionnaireResponses', {
        ...target,
        userId: 'colleague',
        questions: [question],
        answers: YES,
        ...fields,
      }),
    takePhoto: async (formValues: string[] = []) =>
      addAnswerPhoto(workspace, { resize: async ({ uri }) => uri }, await loadContext(), {
        image: { uri: createCacheFile(), width: 100, height: 100 },
        formValues,
      }),
  };
}

describe('answers', () => {
  test.each(answerCases)('$name', ({ question, value, error }) => {
    expect(findAnswerError(buildQuestion(question as Partial<Question>), value)).toBe(error);
  });

  test.each<[Partial<Question>, string, boolean]>([
    [{ acceptableAnswers: ['yes'] }, 'no', true],
    [{ acceptableAnswers: ['yes'] }, 'yes', false],
    [{ acceptableAnswers: ['yes'] }, '', false],
    [{}, 'no', false],
    [{ type: 'number', min: 2, max: 6 }, '6', false],
    [{ type: 'number', min: 2, max: 6 }, '6.0001', true],
    [{ type: 'number', min: 0 }, '-1', true],
    [{ type: 'number', max: 0 }, '1', true],
  ])('for %j, "%s" is a failure: %s', (fields, value, isFailed) => {
    expect(isFailedAnswer(buildQuestion(fields), value)).toBe(isFailed);
  });

  test.each([
    ['7,5', { value: '7.5' }],
    ['1,2,3', { errorKey: 'validation.number' }],
    ['1,200', { errorKey: 'validation.ambiguousNumber' }],
  ])('the typed number %s gives %j', (input, expected) => {
    expect(parseAnswer(buildQuestion({ type: 'number' }), input, 'en')).toEqual(expected);
  });

  test('a stored number is unchanged by a correction in French', () => {
    const questions = [buildQuestion({ type: 'number' })];
    const answers = [{ questionId: 'q', value: '1.125' }];

    const input = buildAnswerInput(questions, answers, 'fr');

    expect(buildAnswerSchema(questions, 'fr').parse(input)).toEqual({ answers });
  });

  test('a drafted choice that the question no longer offers must be made again', () => {
    const question = buildQuestion({ type: 'choice', options: ['Good', 'Worn'] });

    expect(parseAnswer(question, 'Torn', 'en')).toEqual({
      errorKey: 'questionnaires.answerRequired',
    });
  });
});

describe('the editor', () => {
  function parseQuestions(...fields: Partial<QuestionInput>[]) {
    const questions = fields.map((field) => ({
      ...buildBlankQuestion('q'),
      label: 'Label',
      ...field,
    }));
    return buildQuestionnaireSchema('en').safeParse({ title: 'Safety', questions });
  }

  test.each<[Partial<QuestionInput>[], string]>([
    [[], 'questionnaires.needsQuestion'],
    [[{ label: ' ' }], 'validation.required'],
    [[{ type: 'choice', optionsText: 'Same\n Same \n' }], 'questionnaires.needsOptions'],
    [[{ type: 'number', min: '3', max: '2,5' }], 'questionnaires.maxBelowMin'],
    [Array(6).fill({ type: 'photo' }), 'questionnaires.tooManyPhotos'],
  ])('refuses %j', (fields, expectedKey) => {
    expect(parseQuestions(...fields).error?.issues.map((issue) => issue.message)).toEqual([
      expectedKey,
    ]);
  });

  test('drops the settings that belong to another type', () => {
    const input = { optionsText: 'A\nB', acceptableAnswers: ['A', 'yes'], max: '6', unit: 'bar' };

    expect(parseQuestions(input).data?.questions).toEqual([
      buildQuestion({ label: 'Label', acceptableAnswers: ['yes'] }),
    ]);
  });

  test('a draft cannot be picked for work', async () => {
    const { workspace, questionnaire } = await arrangeWork();
    await saveQuestionnaire(workspace, { title: 'Draft', questions: [buildQuestion()] }, null);

    const choices = await workspace.database.read((orm) =>
      searchQuestionnaires(orm, '', { limit: 10, offset: 0 }, 'published'),
    );

    expect(choices).toEqual([questionnaire]);
  });
});

describe('filling in', () => {
  test('a correction keeps the questions that were first answered', async () => {
    const { workspace, questionnaire, insertResponse, loadContext } = await arrangeWork();
    await insertResponse({ userId: USER_ID, status: 'rejected' });

    const questions = [buildQuestion({ id: 'new' })];
    await saveQuestionnaire(workspace, { title: 'Safety', questions }, questionnaire);

    expect((await loadContext()).questions).toEqual(questionnaire.questions);
  });

  test('a colleague’s response is left alone', async () => {
    const { workspace, insertResponse, loadContext } = await arrangeWork();
    const theirs = await insertResponse({ status: 'rejected' });

    await submitAnswers(workspace, await loadContext(), [{ questionId: 'q', value: 'no' }]);

    expect(await readRows(workspace, 'questionnaireResponses')).toEqual([
      theirs,
      expect.objectContaining({ userId: USER_ID, status: 'submitted' }),
    ]);
  });

  test('answers cannot be submitted twice', async () => {
    const { workspace, loadContext } = await arrangeWork();
    const context = await loadContext();
    await submitAnswers(workspace, context, YES);

    await expect(submitAnswers(workspace, context, YES)).rejects.toMatchObject({
      messageKey: 'errors.record_locked',
    });
  });

  test('the response is queued before its photo, and submitted after unused photos go', async () => {
    const { workspace, loadContext, takePhoto } = await arrangeWork(
      buildQuestion({ type: 'photo' }),
    );
    const keptId = await takePhoto();
    await takePhoto([keptId]);

    await submitAnswers(workspace, await loadContext(), [{ questionId: 'q', value: keptId }]);

    const entries = await readOutbox(workspace);
    expect(
      entries.map((entry) => entry.payload.status ?? `${entry.op} ${entry.collection}`),
    ).toEqual(['draft', 'upsert photos', 'upsert photos', 'delete photos', 'submitted']);
  });

  test('retaking a photo many times stays under the photo limit', async () => {
    const { workspace, takePhoto } = await arrangeWork(buildQuestion({ type: 'photo' }));

    for (let count = 0; count < 11; count += 1) await takePhoto();

    expect(await readRows(workspace, 'photos')).toHaveLength(1);
  });

  test('a photo answer whose photo is gone is refused', async () => {
    const { workspace, loadContext } = await arrangeWork(buildQuestion({ type: 'photo' }));

    const submission = submitAnswers(workspace, await loadContext(), [
      { questionId: 'q', value: 'gone' },
    ]);

    await expect(submission).rejects.toMatchObject({ messageKey: 'questionnaires.photoMissing' });
  });

  test('a former assignee may correct their response, but not start one', async () => {
    const { viewer, work, insertResponse } = await arrangeWork();
    const reassignedWork = { ...work, assigneeIds: [] };
    const rejected = await insertResponse({ userId: USER_ID, status: 'rejected' });

    expect(canAnswer(viewer, reassignedWork, rejected)).toBe(true);
    expect(canAnswer(viewer, reassignedWork, null)).toBe(false);
  });
});

describe('reviewing', () => {
  const arrangeReview = () => arrangeWork(buildQuestion(), { user: { role: 'manager' } });

  test('a technician cannot review', async () => {
    const { viewer, insertResponse } = await arrangeWork();

    expect(canReviewResponse(viewer, await insertResponse())).toBe(false);
  });

  test('several responses are validated at once', async () => {
    const { workspace, viewer, insertResponse } = await arrangeReview();
    const responses = [await insertResponse(), await insertResponse()];

    await validateResponses(workspace, responses);

    const queue = await workspace.database.read((orm) => loadResponsesToValidate(orm, viewer, 10));
    expect(queue.totalCount).toBe(0);
  });

  test('a review carries the answers that it judged', async () => {
    const { workspace, insertResponse } = await arrangeReview();

    await validateResponses(workspace, [await insertResponse()]);

    expect((await readOutbox(workspace))[0]!.baseValues).toMatchObject({ answers: YES });
  });

  test('a rejection needs a note', async () => {
    const { workspace, insertResponse } = await arrangeReview();
    const response = await insertResponse();

    await expect(rejectResponse(workspace, response, ' ')).rejects.toMatchObject({
      messageKey: 'questionnaires.noteRequired',
    });
    expect(await readRow(workspace, 'questionnaireResponses', response.id)).toEqual(response);
  });

  test('answers on validated work cannot be rejected', async () => {
    const { workspace, insertResponse } = await arrangeReview();
    const work = await insertIntervention(workspace, { status: 'validated' });
    const response = await insertResponse({ interventionId: work.id });

    await expect(rejectResponse(workspace, response, 'Recheck')).rejects.toMatchObject({
      messageKey: 'questionnaires.reopenFirst',
    });
  });
});
