import { USER_ID } from '@/tests/support/device';
import { createImporter, type Importer, NOW, readFixture } from '@/tests/support/import';

let importer: Importer;

beforeEach(async () => {
  importer = await createImporter();
});

describe('interventions', () => {
  test('a file from another system needs no mapping', async () => {
    await importer.importCsv('procedures', readFixture('procedures'));
    await importer.importCsv('interventions', readFixture('interventions'));

    const keys = ['title', 'equipment', 'status', 'priority', 'plannedEnd', 'completedAt'];
    expect(await importer.exportRows('interventions', ...keys)).toEqual([
      ['=SUM(A1)', 'Boiler', 'planned', 3, null, null],
      [
        'Replace seal',
        'Feed pump',
        'validated',
        4,
        '2025-09-21T15:00:00.000Z',
        '2025-09-20T14:00:00.000Z',
      ],
      ['Repaint', 'Boiler', 'cancelled', 4, null, null],
      ['Sharpen bits', 'Bench drill', 'in_progress', 2, null, null],
      ['Test the generator', 'Generator', 'paused', 1, '2025-09-30T15:00:00.000Z', null],
      [
        'Replace seal',
        'Feed pump',
        'done',
        3,
        '2025-08-08T15:00:00.000Z',
        '2025-08-01T03:00:00.000Z',
      ],
    ]);
  });

  test('the preview says what is created with the work, and what is left out', async () => {
    const { notes } = await importer.importCsv(
      'interventions',
      'Title,Asset,Status,Completed on,Assigned to',
      'Leak,Pump,Open,2026-01-20,"Sam Okafor, Former Fitter"',
    );

    expect(notes).toEqual([
      'Former Fitter has no account, and is not assigned.',
      'These rows are not finished, so their completion date is left out: Leak',
      'Also creates the equipment Pump.',
    ]);
    expect(await importer.list('interventions')).toMatchObject([
      { status: 'assigned', assigneeIds: [USER_ID], completedAt: null },
    ]);
  });

  test('a completion date alone makes the work done', async () => {
    await importer.importCsv('interventions', 'Title,Asset,Completed on', 'Leak,Pump,2026-01-20');

    const instant = '2026-01-19T23:00:00.000Z';
    expect((await importer.listEntries()).at(-1)?.payload).toMatchObject({
      status: 'done',
      importedHistory: { createdAt: instant, completedAt: instant },
    });
  });

  test('an end date is a due date, and does not finish the work', async () => {
    await importer.importCsv(
      'interventions',
      'Objet;Machine;Date de fin',
      'Fuite;Pompe;2026-01-20',
    );

    expect(await importer.list('interventions')).toMatchObject([
      { status: 'planned', plannedEnd: '2026-01-20T16:00:00.000Z' },
    ]);
  });

  describe('with a creation date', () => {
    const HEADER = 'Title,Asset,Created on,Due';

    beforeEach(() =>
      importer.importCsv('interventions', HEADER, 'Leak,Pump,2026-01-05,2026-01-20'),
    );

    test('are not duplicated by another due date', async () => {
      await importer.importCsv('interventions', HEADER, 'Leak,Pump,2026-01-05,2026-01-27');

      expect(await importer.list('interventions')).toMatchObject([
        { plannedEnd: '2026-01-27T16:00:00.000Z' },
      ]);
    });

    test('stay apart when the file gives it to several rows', async () => {
      const rows = ['Leak,Pump,2026-01-05,2026-01-27', 'Leak,Pump,2026-01-05,2026-01-20'];

      const result = await importer.importCsv('interventions', HEADER, ...rows);

      expect(result).toMatchObject({ creates: [{ line: 2 }], unchanged: [{ line: 3 }] });
    });
  });

  test('new machines of one name in two locations stay apart', async () => {
    const rows = ['Leak,Pump,North', 'Noise,Pump,South', 'Rust,Pump,North'];

    await importer.importCsv('interventions', 'Title,Asset,Location', ...rows);

    expect(await importer.exportRows('equipment', 'location')).toEqual([['North'], ['South']]);
  });

  describe('that exist', () => {
    const HEADER = 'Number,Title,Equipment,Created on,Status';

    async function insertWork(status: 'planned' | 'validated') {
      const { id: equipmentId } = await importer.insert('equipment', { name: 'Pump' });
      const createdAt = '2026-01-20T08:00:12.345Z';
      const work = { number: 'INT-1001', title: 'Leak', status };
      return importer.insert('interventions', { ...work, equipmentId, createdAt });
    }

    test('are edited by number, also after Excel has dropped the seconds', async () => {
      const { id } = await insertWork('planned');

      await importer.importCsv('interventions', HEADER, 'INT-1001,Big leak,Pump,2026-01-20 09:00,');

      expect(await importer.list('interventions')).toMatchObject([{ id, title: 'Big leak' }]);
    });

    test('are not overwritten by other work with the same number', async () => {
      await insertWork('planned');

      await importer.importCsv('interventions', HEADER, 'INT-1001,Noise,Pump,2024-05-20 09:00,');

      expect(await importer.exportRows('interventions', 'title')).toEqual([['Leak'], ['Noise']]);
    });

    test('keep their status', async () => {
      await insertWork('planned');

      const { notes } = await importer.importCsv('interventions', HEADER, ',Leak,Pump,,Done');

      expect(notes).toEqual(['These interventions exist already, and keep their status: INT-1001']);
      expect(await importer.listEntries()).toEqual([]);
    });

    test('cannot be edited once closed', async () => {
      await insertWork('validated');
      const row = 'INT-1001,Big leak,Pump,2026-01-20 09:00,';

      expect((await importer.importCsv('interventions', HEADER, row)).errors).toEqual([
        '2 closedWork',
      ]);
    });
  });

  test.each([
    ['Status', 'Done', 'completionRequired'],
    ['Completed on', '2027-01-11', 'future'],
    ['Start,Due', '2026-01-21,2026-01-20', 'endBeforeStart'],
    ['Stopped from', '2026-01-21', 'incompleteDowntime'],
    ['Procedure', 'Missing', 'procedure'],
  ])('%s = %s is an error, and creates no equipment', async (headers, cells, code) => {
    const lines = [`Title,Asset,${headers}`, `Leak,Pump,${cells}`];

    expect((await importer.importCsv('interventions', ...lines)).errors).toEqual([`2 ${code}`]);
    expect(await importer.listEntries()).toEqual([]);
  });
});

describe('procedures', () => {
  test('steps follow their numbers', async () => {
    await importer.importCsv('procedures', readFixture('procedures'));

    expect((await importer.list('procedures'))[0]?.steps).toMatchObject([
      { text: 'Consigner la machine', required: true },
      { text: 'Graisser les paliers\ncôté moteur', required: true },
      { text: 'Nettoyer', required: false },
    ]);
  });

  test('a step that stays keeps its id and setting', async () => {
    const step = { id: 'clean', text: 'Clean', required: false };
    await importer.insert('procedures', { name: 'Service', steps: [step] });

    await importer.importCsv('procedures', 'Procedure,Step', 'Service,Isolate', 'Service,Clean');

    expect((await importer.list('procedures'))[0]?.steps).toMatchObject([
      { text: 'Isolate' },
      step,
    ]);
  });

  test('one invalid step refuses the whole procedure', async () => {
    const rows = ['Service,Isolate,maybe', 'Service,Open,yes', 'Service,Close,yes'];

    const { errors } = await importer.importCsv('procedures', 'Procedure,Step,Required', ...rows);

    expect(errors).toEqual(['2 choice', '3 invalidStep', '4 invalidStep']);
    expect(await importer.list('procedures')).toEqual([]);
  });
});

describe('preventive plans', () => {
  const HEADER = 'Title,Equipment,Days,Repeats,Meter,Meter interval,Last done';

  test('the next service follows the last-done date', async () => {
    const rows = ['Greasing,Pump,30,,,,2026-12-20', 'Inspection,Pump,,Yearly,,,2026-06-15'];

    await importer.importCsv('preventivePlans', HEADER, ...rows);

    expect(await importer.exportRows('preventivePlans', 'title', 'expectedDate')).toEqual([
      ['Greasing', '2027-01-19'],
      ['Inspection', '2027-06-15'],
    ]);
  });

  test('a meter plan counts from the reading of its last service', async () => {
    const readings = ['Pump,Hours,100,2026-01-01', 'Pump,Hours,900,2026-12-01'];
    await importer.importCsv('meterReadings', 'Equipment,Meter,Value,Date', ...readings);

    await importer.importCsv('preventivePlans', HEADER, 'Overhaul,Pump,,,Hours,500,2026-06-15');

    expect(await importer.list('preventivePlans')).toMatchObject([{ lastDoneValue: 100 }]);
  });

  test('an old file does not undo a later service', async () => {
    await importer.importCsv('preventivePlans', HEADER, `Greasing,Pump,30,,,,${NOW}`);

    await importer.importCsv('preventivePlans', HEADER, 'Greasing,Pump,60,,,,2026-01-20');

    expect(await importer.list('preventivePlans')).toMatchObject([
      { intervalDays: 60, lastDoneAt: NOW },
    ]);
  });

  test('an old reading without a date does not undo a later service', async () => {
    const header = 'Title,Equipment,Meter,Meter interval,Last done value,Last done';
    await importer.importCsv('preventivePlans', header, `Overhaul,Pump,Hours,500,1500,${NOW}`);

    await importer.importCsv('preventivePlans', header, 'Overhaul,Pump,Hours,500,1000,');

    expect(await importer.list('preventivePlans')).toMatchObject([{ lastDoneValue: 1500 }]);
  });

  test.each([
    [',,,,', 'triggerRequired'],
    ['30,Weekly,,,2026-01-20', 'mixedTriggers'],
    [',Weekly,,,', 'firstDateRequired'],
    [',,Hours,,', 'incompleteMeter'],
    ['1.5,,,,', 'notWhole'],
    ['30,,,,2027-01-11', 'future'],
  ])('the cells %s are the error %s', async (cells, code) => {
    const { errors } = await importer.importCsv('preventivePlans', HEADER, `Service,Pump,${cells}`);

    expect(errors).toEqual([`2 ${code}`]);
    expect(await importer.listEntries()).toEqual([]);
  });

  test('a meter is an error while its module is off', async () => {
    const { importCsv } = await createImporter({ enabledModules: ['equipment', 'preventives'] });

    const { errors } = await importCsv('preventivePlans', HEADER, 'Overhaul,Pump,,,Hours,500,');

    expect(errors).toEqual(['2 metersDisabled']);
  });
});

describe('customers and suppliers', () => {
  test('an empty cell erases nothing', async () => {
    await importer.insert('suppliers', { name: 'Seals & Co', phone: '0123' });

    await importer.importCsv('suppliers', 'Vendor,Phone,Contact', 'Seals & Co,,Léa');

    expect(await importer.list('suppliers')).toMatchObject([{ phone: '0123', contact: 'Léa' }]);
  });

  test('an invalid email address and a repeated name are errors', async () => {
    const rows = ['Dairy,nobody', 'Mill,', 'MILL,'];

    const { errors } = await importer.importCsv('customers', 'Name,Email', ...rows);

    expect(errors).toEqual(['2 invalidEmail', '4 duplicateRow']);
  });
});
