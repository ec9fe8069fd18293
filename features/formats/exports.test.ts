import { exportUsers } from '@/features/administration/spreadsheet';
import { exportContracts } from '@/features/commercial/contracts/spreadsheet';
import { exportDocuments } from '@/features/documents/spreadsheet';
import { exportMoves, exportStores } from '@/features/inventory/spreadsheet/exports';
import { exportForecast } from '@/features/preventives/spreadsheet/format';
import { exportQuestionnaires, exportResponses } from '@/features/questionnaires/spreadsheet';
import { exportTradeDocuments } from '@/features/trade/list/spreadsheet';
import type { ExportTable } from '@/lib/csv/types';
import { writeCsv } from '@/lib/csv/write';
import type { Orm } from '@/lib/database/database';
import type { Question } from '@/lib/database/tables/questionnaires';
import { insertIntervention, USER_ID } from '@/tests/support/device';
import { createImporter, type Importer, NOW } from '@/tests/support/import';

let importer: Importer;

beforeEach(async () => {
  importer = await createImporter();
});

/** Returns the file's lines below its header. */
async function readLines(load: (orm: Orm) => Promise<ExportTable>) {
  const table = await importer.workspace.database.read(load);
  return writeCsv(table, importer.context).split('\r\n').slice(1, -1);
}

test('a stock move names its kind, item, store and author', async () => {
  await importer.importCsv('items', 'Name,Code,Store,Qty,Cost', 'Seal,S-1,Van,4,9.5');

  expect(await readLines((orm) => exportMoves(orm, undefined))).toEqual([
    '2027-01-10 11:00,Count,Seal,S-1,4,Van,,,,Sam Okafor',
  ]);
});

test('a store gives the path of its location', async () => {
  await importer.importCsv('locations', 'Name,Parent', 'Hall,Plant');
  await importer.importCsv('items', 'Name,Store', 'Seal,Hall');

  expect(await readLines(exportStores)).toEqual(['Hall,Plant › Hall']);
});

test('the forecast has a row for each occurrence', async () => {
  await importer.importCsv(
    'preventivePlans',
    'Title,Asset,Days,Last done',
    'Oil,Pump,45,2027-01-01',
  );

  expect(await readLines((orm) => exportForecast(orm, importer.context, ''))).toEqual([
    '2027-02-15,Oil,Pump,,,60,No',
    '2027-04-01,Oil,Pump,,,60,No',
  ]);
});

test('a document names the records that it is attached to', async () => {
  const work = await insertIntervention(importer.workspace);
  const file = { mime: 'application/pdf', fileKey: '', size: 9, userId: USER_ID } as const;
  const { id } = await importer.insert('documents', {
    ...file,
    name: 'Manual',
    interventionIds: [work.id],
  });
  await importer.insert('equipment', { name: 'Fan', documentIds: [id] });

  expect(await readLines((orm) => exportDocuments(orm, ''))).toEqual([
    'Manual,PDF,9,Fan,INT-1001,Sam Okafor',
  ]);
});

test('a person has a role in words', async () => {
  expect(await readLines((orm) => exportUsers(orm, importer.context, ''))).toEqual([
    'Sam Okafor,sam@example.org,Administrator,Yes,All locations,35,',
  ]);
});

describe('questionnaires', () => {
  const questions = [
    { id: 'guard', type: 'yes_no', label: 'Guard fitted?', unit: '' },
    { id: 'heat', type: 'number', label: 'Temperature', unit: '°C' },
  ] as Question[];

  test('a questionnaire lists its questions', async () => {
    await importer.insert('questionnaires', { title: 'Restart', questions });

    expect(await readLines((orm) => exportQuestionnaires(orm, ''))).toEqual([
      'Restart,Draft,"Guard fitted?\nTemperature"',
    ]);
  });

  test('a response has a column for each answer', async () => {
    await importer.insert('questionnaireResponses', {
      questionnaireId: 'restart',
      interventionId: (await insertIntervention(importer.workspace)).id,
      userId: USER_ID,
      submittedAt: NOW,
      questions,
      answers: [
        { questionId: 'guard', value: 'no' },
        { questionId: 'heat', value: '-4.5' },
      ],
    });

    expect(await readLines((orm) => exportResponses(orm, importer.context, 'restart'))).toEqual([
      '2027-01-10 11:00,Sam Okafor,INT-1001,Replace seal,Feed pump,,,To validate,,No,-4.5',
    ]);
  });
});

test('a quote names its party, and gives its total', async () => {
  const { id: partyId } = await importer.insert('customers', { name: 'Dairy' });
  const quote = { number: 'QUO-1001', date: '2027-01-05', total: 24.5 };
  await importer.insert('quotes', { ...quote, partyType: 'customer', partyId });

  expect(
    await readLines((orm) => exportTradeDocuments(orm, importer.context, 'quotes', undefined)),
  ).toEqual(['QUO-1001,2027-01-05,Dairy,Customer,,,Draft,,24.5,EUR,,']);
});

test('a contract names its party and equipment', async () => {
  const { id: partyId } = await importer.insert('suppliers', { name: 'Lifts Ltd' });
  const { id } = await importer.insert('equipment', { name: 'Lift' });
  const terms = { title: 'Cover', start: '2025-01-01', end: '2025-12-31', equipmentIds: [id] };
  await importer.insert('contracts', { ...terms, partyType: 'supplier', partyId });

  expect(await readLines((orm) => exportContracts(orm, undefined, '2027-01-10'))).toEqual([
    'Cover,Lifts Ltd,Supplier,,Ended,2025-01-01,2025-12-31,30,Lift,',
  ]);
});
