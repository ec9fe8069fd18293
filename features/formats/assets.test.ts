import { createImporter, type Importer, NOW, readFixture } from '@/tests/support/import';

let importer: Importer;

beforeEach(async () => {
  importer = await createImporter();
});

describe('locations', () => {
  test('parents come in any order, by name or abbreviation, or are created', async () => {
    const { notes } = await importer.importCsv('locations', readFixture('locations'));

    expect(await importer.exportRows('locations', 'name', 'parent')).toEqual([
      ['North site', ''],
      ['Energy Centre (EC)', 'North site'],
      ['Boiler room', 'North site › Energy Centre (EC)'],
      ['Workshop', 'North site'],
      ['South site', ''],
      ['=SUM(A1)', 'South site'],
      ['Workshop', 'South site'],
    ]);
    expect(notes).toEqual([
      'Read as abbreviations: EC = Energy Centre (EC)',
      'Also creates the location South site.',
    ]);
  });

  test('a site that an equipment file created moves under its parent', async () => {
    await importer.importCsv('equipment', 'Name,Location', 'Pump,Hall');
    await importer.importCsv('locations', 'Name,Parent', 'Hall,Plant');

    expect(await importer.exportRows('equipment', 'location')).toEqual([['Plant › Hall']]);
  });

  test.each([
    ['a cycle', ['A,B,,', 'B,A,,'], ['2 cycle', '3 invalidParent']],
    ['its own parent', ['A,A,,'], ['2 cycle']],
    ['an invalid parent', ['A,,91,0', 'B,A,,'], ['2 aboveMaximum', '3 invalidParent']],
    ['half a position', ['A,New site,45,'], ['2 incompleteCoordinates']],
  ])('%s is an error, and creates nothing', async (_case, rows, errors) => {
    const result = await importer.importCsv('locations', 'Name,Parent,Lat,Lng', ...rows);

    expect(result.errors).toEqual(errors);
    expect(await importer.list('locations')).toEqual([]);
  });

  test('a site cannot move into its own room', async () => {
    await importer.importCsv('locations', 'Name,Parent', 'Hall,Plant');

    const { errors } = await importer.importCsv('locations', 'Name,Parent', 'Plant,Hall');

    expect(errors).toEqual(['2 cycle']);
  });
});

describe('equipment', () => {
  test('a file from another system needs no mapping', async () => {
    await importer.importCsv('equipment', readFixture('equipment'));

    const keys = ['name', 'code', 'location', 'parent', 'criticality'];
    expect(await importer.exportRows('equipment', ...keys)).toEqual([
      ['=SUM(A1)', '', 'Yard', null, 'normal'],
      ['Bench drill', '', 'North site › Workshop', null, 'low'],
      ['Bench drill', '', 'South site › Workshop', null, 'low'],
      ['Boiler', 'BLR-1', 'Boiler room', null, 'high'],
      ['Feed pump', 'PMP-1', 'Boiler room', 'Boiler', 'high'],
      ['Impeller', '0042', 'Boiler room', 'Feed pump', 'normal'],
    ]);
  });

  test('unknown columns join the characteristics, and other fields stay', async () => {
    const characteristics = [
      { key: 'Power', value: '5 kW' },
      { key: 'Make', value: 'KSB' },
    ];
    await importer.insert('equipment', {
      name: 'Pump',
      code: 'P-1',
      criticality: 'high',
      characteristics,
    });

    const { updates } = await importer.importCsv(
      'equipment',
      'Code,Name,POWER,Make,Year',
      'P-1,Feed pump,7 kW,,2019',
    );

    expect(updates).toMatchObject([{ line: 2, changedColumns: ['name', 'POWER', 'Year'] }]);
    expect(await importer.list('equipment')).toMatchObject([
      {
        name: 'Feed pump',
        criticality: 'high',
        characteristics: [
          { key: 'Power', value: '7 kW' },
          { key: 'Make', value: 'KSB' },
          { key: 'Year', value: '2019' },
        ],
      },
    ]);
  });

  test('a machine without a code is found by name, whatever its accents', async () => {
    const { id } = await importer.insert('equipment', { name: 'Échangeur' });

    await importer.importCsv('equipment', 'Name,Code', 'echangeur,EX-1');

    expect(await importer.list('equipment')).toMatchObject([{ id, code: 'EX-1' }]);
  });

  test('a row without a code leaves a namesake to the row that has its code', async () => {
    await importer.insert('equipment', { name: 'Pump', code: 'P-1' });

    await importer.importCsv('equipment', 'Name,Code', 'Pump,', 'Pump,P-1');

    expect((await importer.list('equipment')).map(({ code }) => code)).toEqual(['P-1', '']);
  });

  test('a placeholder for a code does not match another machine', async () => {
    await importer.importCsv('equipment', 'Name,Code', 'Pump,N/A');

    await importer.importCsv('equipment', 'Name,Code', 'Fan,N/A', 'Valve,-');

    expect(await importer.exportRows('equipment', 'name', 'code')).toEqual([
      ['Fan', ''],
      ['Pump', ''],
      ['Valve', ''],
    ]);
  });

  test('the preview names the machines that a code renames', async () => {
    await importer.insert('equipment', { name: 'Pump', code: '1' });

    const { notes } = await importer.importCsv('equipment', 'ID,Name', '1,Fan');

    expect(notes).toEqual(['Renames Pump → Fan']);
  });

  test('a chain of 5,000 parents imports from its last child up', async () => {
    const rows = Array.from({ length: 4999 }, (_, index) => `M${index},M${index + 1}`);

    const { creates } = await importer.importCsv('equipment', 'Name,Parent', ...rows, 'M4999,');

    expect(creates).toHaveLength(5000);
  });

  test.each([
    ['a repeated code', ['A,X,,,', 'B,x,,,'], '3 duplicateRow'],
    ['a repeated name without a code', ['A,,,,', 'a,,,,'], '3 duplicateRow'],
    ['an unknown parent', ['A,,Nothing,,'], '2 parent'],
    ['an ambiguous parent', ['A,1,,,', 'A,2,,,', 'B,,A,,'], '4 ambiguousName'],
    ['an ambiguous location', ['A,,,N > Hall,', 'B,,,S > Hall,', 'C,,,Hall,'], '4 ambiguousName'],
    ['a long characteristic', [`A,,,,${'x'.repeat(201)}`], '2 tooLong'],
    ['a long location', [`A,,,${'x'.repeat(201)},`], '2 tooLong'],
  ])('%s is an error', async (_case, rows, error) => {
    const result = await importer.importCsv('equipment', 'Name,Code,Parent,Location,Note', ...rows);

    expect(result.errors).toEqual([error]);
  });

  test('a machine cannot move under a descendant that the file does not list', async () => {
    await importer.importCsv('equipment', 'Name,Parent', 'A,', 'B,A', 'C,B');

    expect((await importer.importCsv('equipment', 'Name,Parent', 'A,C')).errors).toEqual([
      '2 cycle',
    ]);
  });

  test('a row that could update either of two machines is an error', async () => {
    await importer.importCsv('equipment', 'Name,Location', 'Fan,North', 'Fan,South');

    const { errors } = await importer.importCsv('equipment', 'Name,Power', 'Fan,2 kW');

    expect(errors).toEqual(['2 ambiguousRow']);
  });
});

describe('meters and readings', () => {
  const HEADER = 'Equipment,Meter,Unit,Value,Date';

  test('readings are queued oldest first, and create their meter and machine', async () => {
    const rows = ['Pump,Hours,h,20,2026-02-01', 'Pump,Hours,h,10,2026-01-01'];

    await importer.importCsv('meterReadings', HEADER, ...rows);

    expect((await importer.listEntries()).map(({ payload }) => payload)).toMatchObject([
      { name: 'Pump' },
      { name: 'Hours', unit: 'h' },
      { value: 10, takenAt: '2025-12-31T23:00:00.000Z' },
      { value: 20 },
    ]);
  });

  test('a meter may be read and replaced on the same day', async () => {
    const rows = ['Pump,Hours,0,2026-02-01,yes', 'Pump,Hours,900,2026-02-01,no'];

    await importer.importCsv('meterReadings', 'Equipment,Meter,Value,Date,Replaced', ...rows);

    expect(await importer.list('meterReadings')).toMatchObject([{ value: 900 }, { value: 0 }]);
  });

  test('a value without a date is read now, once', async () => {
    await importer.importCsv('meters', HEADER, 'Pump,Hours,h,10,');
    await importer.importCsv('meters', HEADER, 'Pump,Hours,h,10,');

    expect(await importer.list('meterReadings')).toMatchObject([{ value: 10, takenAt: NOW }]);
  });

  test.each([
    ['below the previous one', 'Pump,Hours,h,99,2026-02-01', '2 valueTooLow'],
    ['above the next one', 'Pump,Hours,h,201,2026-02-01', '2 valueTooHigh'],
    ['at the time of another', 'Pump,Hours,h,150,2026-01-01', '2 differentReading'],
    ['in the future', 'Pump,Hours,h,300,2027-01-11', '2 future'],
    ['in another unit', 'Pump,Hours,km,150,2026-02-01', '2 differentUnit'],
    ['of no meter', 'Fan,,h,150,2026-02-01', '2 meterRequired'],
    ['of no equipment', ',Hours,h,150,2026-02-01', '2 equipmentRequired'],
  ])('a reading %s is an error', async (_case, row, error) => {
    const history = ['Pump,Hours,h,100,2026-01-01', 'Pump,Hours,h,200,2026-03-01'];
    await importer.importCsv('meterReadings', HEADER, ...history);

    expect((await importer.importCsv('meterReadings', HEADER, row)).errors).toEqual([error]);
  });
});
