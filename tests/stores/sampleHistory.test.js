import { RECORD_SCHEMAS } from '@leeward/domain/records/recordSchemas';
import { countRiskEvents, findRiskWindows, listRecordedDates } from '@leeward/domain/riskWindows';
import { buildBenchmarkHistory, buildSampleHistory } from '../../dev/sampleHistory';

const now = new Date('2027-03-22T12:00:00').toISOString();

describe('buildSampleHistory', () => {
  it.each([1, 90, 1826])('returns only valid records for dayCount %i', (dayCount) => {
    const invalidRecords = Object.entries(buildSampleHistory({ now, dayCount })).flatMap(
      ([collection, records]) =>
        records.filter((record) => !RECORD_SCHEMAS[collection].safeParse(record).success),
    );

    expect(invalidRecords).toEqual([]);
  });

  it('returns the same records for the same arguments', () => {
    expect(buildSampleHistory({ now })).toEqual(buildSampleHistory({ now }));
  });

  it('ends on the day before now', () => {
    expect(listRecordedDates(buildSampleHistory({ now })).at(-1)).toBe('2027-03-21');
  });

  it('has its main risk window in the evening', () => {
    const [mainWindow] = findRiskWindows(countRiskEvents(buildSampleHistory({ now })));

    expect(mainWindow).toMatchObject({ startHour: 20, endHour: 23 });
  });

  it.each([0, 1.5, NaN, 1827])('rejects dayCount %d', (dayCount) => {
    expect(() => buildSampleHistory({ now, dayCount })).toThrow(RangeError);
  });
});

describe('buildBenchmarkHistory', () => {
  it('returns recordCount sessions and check-ins', () => {
    const { flowSessions, dailySignals } = buildBenchmarkHistory({ now, recordCount: 1000 });

    expect(flowSessions.length + dailySignals.length).toBe(1000);
  });
});
