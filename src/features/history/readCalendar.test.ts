import { v4 as createUuid } from 'uuid';

import { createTestApp, launchTestApp } from '../../../dev/testing/createTestApp';
import { listDates } from '../../shared/datetime/localDate';
import { confirmDoses } from '../doses/doseThunks';
import { saveExtraDose } from '../doses/extraDoseThunks';
import { archiveMedication } from '../medications/medicationThunks';
import { EMPTY_COUNTS } from './doseCounts';
import { readCalendarCounts, readCalendarDay } from './readCalendar';

const TODAY = '2027-06-10';
const JUNE = { from: '2027-06-01', to: '2027-06-30' };

test('each of 19 days with the app closed has its missed doses', async () => {
  const { services, runtime } = await createTestApp({ scenario: 'two-doses' });
  runtime.stop();
  services.clock.setLocalTime('2027-06-30T07:00');
  await launchTestApp(services);

  const countsByDate = await readCalendarCounts(services.database, JUNE, '2027-06-30');
  const closedDates = listDates({ from: '2027-06-11', to: '2027-06-29' });
  expect(closedDates.map(date => countsByDate[date])).toEqual(
    Array(19).fill({ ...EMPTY_COUNTS, missed: 2 }),
  );
});

test('a projected day lists the doses that are stored when that day comes', async () => {
  const app = await createTestApp({ scenario: 'schedule-states' });
  const { entries } = await readCalendarDay(app.services.database, '2027-06-30', TODAY);
  await app.setLocalTime('2027-06-30T00:00');

  expect(entries).toHaveLength(3);
  expect(await app.readEvents()).toMatchObject(entries);
});

test('counts continue without a gap from stored to projected days', async () => {
  const { services } = await createTestApp({ scenario: 'two-doses' });
  const countsByDate = await readCalendarCounts(services.database, JUNE, TODAY);
  expect(countsByDate).toEqual(
    Object.fromEntries(
      listDates({ ...JUNE, from: TODAY }).map(date => [date, { ...EMPTY_COUNTS, pending: 2 }]),
    ),
  );
});

test('an extra dose is listed by time and is not counted', async () => {
  const app = await createTestApp({ now: '2027-06-10T09:00' });
  const medicationId = await app.addMedication({ rule: { times: ['08:00', '20:00'] } });
  const takenAt = '2027-06-10T08:30';
  await app.run(saveExtraDose({ id: createUuid(), medicationId, takenAt, amount: 1, unit: 'mg' }));

  const { database } = app.services;
  const day = await readCalendarDay(database, TODAY, TODAY);
  expect(day.entries).toMatchObject([{ status: 'pending' }, { takenAt }, { status: 'pending' }]);
  expect(day.counts).toEqual({ ...EMPTY_COUNTS, pending: 2 });
  expect((await readCalendarCounts(database, JUNE, TODAY))[TODAY]).toEqual(day.counts);
});

test('an archived medication keeps its history and has no later doses', async () => {
  const app = await createTestApp({ now: '2027-06-10T08:00' });
  const id = await app.addMedication();
  const eventIds = (await app.readEvents()).map(event => event.id);
  await app.run(confirmDoses(eventIds, 'taken'));
  await app.run(archiveMedication(id));

  expect(await readCalendarCounts(app.services.database, JUNE, TODAY)).toEqual({
    [TODAY]: { ...EMPTY_COUNTS, taken: 1 },
  });
});
