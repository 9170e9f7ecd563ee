import { v4 as createUuid } from 'uuid';

import { createFakeHomeWidget } from '../../../dev/fakes/createFakeHomeWidget';
import { seedMedication, seedPlus } from '../../../dev/scenarios/seedMedication';
import { createTestApp, launchTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { readClock } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { describeDoseStatus, getDisplayStatus } from '../doses/describeDoseStatus';
import { canQuickLog } from '../doses/doseStatus';
import { skipDose, takeDose, undoDoses } from '../doses/doseThunks';
import { saveExtraDose } from '../doses/extraDoseThunks';
import { isListedToday, summarizeToday } from '../doses/todaySummary';
import { updateRecentDoseEvents } from '../doses/updateDoseEvents';
import { getFormatter } from '../localization/formatter';
import { archiveMedication, deleteMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { updateSettings } from '../settings/settingsSlice';

async function createApp(seeds = [{ rule: { times: ['08:00', '20:00'] } }], options = {}) {
  const medicationIds = [];
  const app = await createTestApp({
    ...options,
    async scenario(services) {
      await seedPlus(services);
      for (const seed of seeds) {
        medicationIds.push(await seedMedication(services, seed));
      }
    },
  });
  const storage = app.services.homeWidgetStorage;
  return { ...app, storage, medicationIds, widget: createFakeHomeWidget(app.services) };
}

const describeRows = rows =>
  rows.map(({ item, appearance }) => `${item.timeText} ${item.title}: ${appearance.statusText}`);

/** Today's list and ring, or the widget's, in one comparable form. */
async function readToday({ services, readEvents }) {
  const now = readClock(services.clock);
  const events = await readEvents(addDays(now.date, -1), now.date);
  const { takenCount, scheduledCount } = summarizeToday(events, now);
  const formatter = getFormatter(services.locale);
  return {
    progress: scheduledCount > 0 ? `${takenCount}/${scheduledCount}` : undefined,
    rows: events
      .filter(event => isListedToday(event, now))
      .map(event => ({
        eventId: event.id,
        amount: event.amount,
        status: getDisplayStatus(event, now),
        statusText:
          event.scheduledAt < now.date
            ? expect.stringContaining('Last night')
            : describeDoseStatus(event, now, formatter),
        canLog: canQuickLog(event, now),
      })),
  };
}

function readWidget({ widget }) {
  return {
    progress: widget.getContent().progress?.text,
    rows: widget.getRows().map(({ item, appearance: { status, statusText, canLog } }) => ({
      eventId: item.eventId,
      amount: item.amount,
      status,
      statusText,
      canLog,
    })),
  };
}

describe('the snapshot matches Today', () => {
  const editedInput = buildMedicationInput({ rule: { times: ['08:00', '21:30'], amount: 850 } });

  test.each([
    ['take', ({ eventId }) => [takeDose(eventId)]],
    ['skip', ({ eventId }) => [skipDose(eventId)]],
    ['undo', ({ eventId }) => [takeDose(eventId), undoDoses([eventId])]],
    ['edit', ({ medicationId }) => [updateMedication(medicationId, editedInput)]],
    ['archive', ({ medicationId }) => [archiveMedication(medicationId)]],
    ['delete', ({ medicationId }) => [deleteMedication(medicationId)]],
  ])('after %s', async (_name, createThunks) => {
    const app = await createApp(
      [{ rule: { times: ['08:00', '20:00'] } }, { name: 'Ramipril', rule: { times: ['09:00'] } }],
      { now: '2027-06-10T08:05' },
    );
    const before = readWidget(app);
    const [{ id: eventId, medicationId }] = await app.readEvents();

    for (const thunk of createThunks({ eventId, medicationId })) {
      await app.run(thunk);
    }

    expect(readWidget(app)).not.toEqual(before);
    expect(readWidget(app)).toEqual(await readToday(app));
  });

  test.each(['2027-06-10', '2027-03-27', '2027-10-30'])(
    'around each threshold of the night after %s, without being rewritten',
    async date => {
      const times = ['00:00', '00:30', '02:30', '04:00', '18:00', '23:30'];
      const app = await createApp([{ rule: { times } }], { now: `${date}T21:00` });
      const json = app.storage.getSnapshot();
      const { clock } = app.services;
      const homeWidgetStorage = { getSnapshot: () => json, getActionFiles: () => [] };
      const widget = createFakeHomeWidget({ clock, homeWidgetStorage });
      app.runtime.stop();

      // Every threshold is on a half hour, so the steps visit each one and the minute before it.
      for (const minuteCount of Array(22).fill([29, 1]).flat()) {
        clock.advanceMinutes(minuteCount);
        await app.services.database.transaction(tx => updateRecentDoseEvents(tx, readClock(clock)));
        // A wall-clock threshold cannot tell the two occurrences of a repeated hour apart.
        if (!clock.getLocalTime().startsWith('2027-10-31T02')) {
          expect(readWidget({ widget })).toEqual(await readToday(app));
        }
      }
    },
  );
});

describe('with the app closed', () => {
  async function createClosedApp() {
    const app = await createApp([{ rule: { times: ['08:00', '22:00'] }, getOutcome: () => 5 }], {
      now: '2027-06-10T22:30',
    });
    app.runtime.stop();
    return app;
  }

  test('each of three midnights shows the new day without check marks', async () => {
    const { widget, services } = await createClosedApp();

    for (const date of ['2027-06-11', '2027-06-12', '2027-06-13']) {
      services.clock.setLocalTime(`${date}T00:00`);
      expect(widget.getContent()).toMatchObject({
        dateText: expect.stringContaining(`${date.slice(8)} Jun`),
        headline: 'Next at 08:00',
        progress: { text: '0/2' },
      });
      expect(describeRows(widget.getRows().filter(row => !row.isLastNight))).toEqual([
        '08:00 Metformin: Upcoming',
        '22:00 Metformin: Upcoming',
      ]);
    }
  });

  test('a tap after three midnights is taken in the app', async () => {
    const { widget, services } = await createClosedApp();
    services.clock.setLocalTime('2027-06-13T08:03');
    widget.writeTap(widget.getRows()[0].item.eventId);

    const app = await launchTestApp(services);

    expect(await app.readEvents()).toMatchObject([
      { scheduledAt: '2027-06-13T08:00', status: 'taken', actionAt: '2027-06-13T08:03' },
      { status: 'pending' },
    ]);
  });

  test('a dose of last night is labeled and leaves after six hours', async () => {
    const { widget, services } = await createClosedApp();

    services.clock.setLocalTime('2027-06-11T03:59');
    expect(describeRows(widget.getRows())[0]).toBe('22:00 Metformin: Last night · Taken');
    services.clock.setLocalTime('2027-06-11T04:00');
    expect(describeRows(widget.getRows())[0]).toBe('08:00 Metformin: Upcoming');
  });

  test('the widget asks to open the app after today + 7', async () => {
    const { widget, services } = await createClosedApp();

    services.clock.setLocalTime('2027-06-17T23:59');
    expect(widget.getContent().type).toBe('day');
    services.clock.setLocalTime('2027-06-18T00:00');
    expect(widget.getContent().notice.title).toBe('Open Doseday');
  });

  test('the doses follow a change of time zone', async () => {
    const { widget, services } = await createClosedApp();
    services.clock.setTimeZone('America/New_York');
    services.clock.setLocalTime('2027-06-11T08:00');

    expect(describeRows(widget.getRows())[0]).toBe('08:00 Metformin: Due now');
  });
});

describe('writes', () => {
  test('a day of refreshes writes nothing', async () => {
    const app = await createApp();
    const writeCount = app.storage.getWriteCount();

    for (const time of ['07:01', '08:00', '10:01', '19:00', '23:59']) {
      await app.setLocalTime(`2027-06-10T${time}`);
    }

    expect(app.storage.getWriteCount()).toBe(writeCount);
  });

  test('a restart does not rewrite an unchanged snapshot', async () => {
    const app = await createApp();
    const writeCount = app.storage.getWriteCount();
    app.runtime.stop();

    await launchTestApp(app.services);

    expect(app.storage.getWriteCount()).toBe(writeCount);
  });

  test('a change of time zone rewrites the snapshot', async () => {
    const app = await createApp();
    const writeCount = app.storage.getWriteCount();

    await app.setTimeZone('Europe/London');

    expect(app.storage.getWriteCount()).toBe(writeCount + 1);
  });

  test('the next refresh repeats a failed write', async () => {
    const app = await createApp();
    app.storage.failNext('writeSnapshot');
    await app.run(skipDose((await app.readEvents())[0].id));
    expect(app.services.logger.takeErrors()).toHaveLength(1);

    await app.runtime.refresh();

    expect(describeRows(app.widget.getRows())[0]).toBe('08:00 Metformin: Skipped');
  });

  test('the redraw times hold each midnight and each threshold', async () => {
    const app = await createApp();
    const { redrawTimes } = JSON.parse(app.storage.getSnapshot());

    expect(
      redrawTimes.filter(time => time.startsWith('2027-06-11')).map(time => time.slice(11)),
    ).toEqual(['00:00', '02:00', '07:00', '08:00', '10:00', '19:00', '20:00', '22:00']);
    expect(redrawTimes).toContain('2027-06-18T00:00');
  });
});

describe('privacy', () => {
  const cycle = { activeDays: 2, pauseDays: 2, pauseKind: 'placebo' };
  const seed = { name: 'Zoely', rule: { type: 'cycle', cycle, amount: 1.375, unit: 'tablet' } };
  const FACTS = /Zoely|1\.375|tablet|Placebo/gi;
  const findFacts = app => [...new Set(app.storage.getSnapshot().match(FACTS) ?? [])].sort();

  test('the snapshot holds the name, amount and placebo days by default', async () => {
    expect(findFacts(await createApp([seed]))).toEqual(['1.375', 'Placebo', 'Zoely', 'tablet']);
  });

  test('private wording hides only its own medication', async () => {
    const app = await createApp([
      { ...seed, privateWording: true },
      { rule: { times: ['09:00'] } },
    ]);

    expect(findFacts(app)).toEqual([]);
    expect(describeRows(app.widget.getRows())).toEqual([
      '08:00 Scheduled dose: Upcoming',
      '09:00 Metformin: Upcoming',
    ]);
  });

  test('the app lock hides every medication', async () => {
    const app = await createApp([seed]);

    await app.run(updateSettings({ lockEnabled: true }));

    expect(findFacts(app)).toEqual([]);
    expect(describeRows(app.widget.getRows())).toEqual(['08:00 Scheduled dose: Upcoming']);
  });

  test('a lapse removes every dose', async () => {
    const app = await createApp([seed]);

    app.services.billing.lapse();
    await app.runtime.waitUntilIdle();

    expect(JSON.parse(app.storage.getSnapshot())).toMatchObject({ days: [], redrawTimes: [] });
    expect(app.widget.getContent().notice.title).toBe('The widget comes with Plus');
  });
});

describe('states', () => {
  test('no medications', async () => {
    expect((await createApp([])).widget.getContent().notice.title).toBe('No active medications');
  });

  test('nothing due names the next dose, also beyond the snapshot', async () => {
    const app = await createApp([
      { rule: { type: 'interval', intervalDays: 14 }, createdDaysAgo: 3 },
    ]);

    expect(app.widget.getContent()).toMatchObject({
      progress: null,
      summary: { title: 'Nothing due today', message: expect.stringMatching(/21 Jun at 08:00/) },
    });
  });

  test('all done', async () => {
    const app = await createApp([{ getOutcome: () => 5 }], { now: '2027-06-10T09:00' });

    expect(app.widget.getContent()).toMatchObject({
      progress: { text: '1/1', label: '1 of 1 dose taken' },
      summary: { title: 'All done for today', message: 'Next dose tomorrow at 08:00' },
    });
  });

  test('a day that ends with a missed dose keeps listing it', async () => {
    const app = await createApp([{}], { now: '2027-06-10T10:00' });

    expect(app.widget.getContent().headline).toBe('No more doses today');
    expect(describeRows(app.widget.getRows())).toEqual(['08:00 Metformin: Missed']);
  });

  test('an extra dose does not count', async () => {
    const app = await createApp();
    const json = app.storage.getSnapshot();

    await app.run(
      saveExtraDose({
        id: createUuid(),
        medicationId: app.medicationIds[0],
        takenAt: '2027-06-10T07:00',
        amount: 500,
        unit: 'mg',
      }),
    );

    expect(app.storage.getSnapshot()).toBe(json);
  });
});

describe('when not all rows fit', () => {
  const seeds = [{ rule: { times: ['06:00', '09:00', '12:00', '18:00', '21:00'] } }];
  const getTimes = rows => rows.map(row => row.item.time);

  test('the next dose comes before a missed one', async () => {
    const app = await createApp(seeds, { now: '2027-06-10T15:00' });
    expect(getTimes(app.widget.getRows(1))).toEqual(['18:00']);
  });

  test('the latest taken dose fills a spare row', async () => {
    const app = await createApp([{ ...seeds[0], getOutcome: () => 5 }], {
      now: '2027-06-10T15:00',
    });
    expect(getTimes(app.widget.getRows(3))).toEqual(['12:00', '18:00', '21:00']);
  });

  test('a missed dose comes before a later or a taken one', async () => {
    const getOutcome = slot => (slot.time === '09:00' ? null : 5);
    const app = await createApp([{ ...seeds[0], getOutcome }], { now: '2027-06-10T15:00' });
    expect(getTimes(app.widget.getRows(2))).toEqual(['09:00', '18:00']);
  });
});
