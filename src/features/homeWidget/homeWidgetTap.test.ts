import { createFakeHomeWidget } from '../../../dev/fakes/createFakeHomeWidget';
import { seedMedication, seedPlus } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { logHomeWidgetTap } from '../../app/logHomeWidgetTap';
import { selectNavigationRequest } from '../../shared/navigation/navigationRequestSlice';
import { skipDose, takeDose, undoDoses } from '../doses/doseThunks';
import { deleteMedication } from '../medications/medicationThunks';

/** Sorts before any other id, so that its dose is listed first. */
const FIRST_ID = '00000000-0000-4000-8000-000000000000';

/** Metformin at 08:00 and 20:00 and Ramipril at 08:00. The app is in the background. */
async function createApp(now = '2027-06-10T08:05', times = ['08:00', '20:00']) {
  const app = await createTestApp({
    now,
    async scenario(services) {
      await seedPlus(services);
      await seedMedication(services, {
        rule: { times },
        repeatMinutes: 10,
        repeatMax: 3,
        id: FIRST_ID,
      });
      await seedMedication(services, { name: 'Ramipril' });
    },
  });
  app.services.lifecycle.setState('background');
  const [event] = await app.readEvents();
  return {
    ...app,
    event,
    clock: app.services.clock,
    storage: app.services.homeWidgetStorage,
    widget: createFakeHomeWidget(app.services),
    refresh: () => app.runtime.refresh().then(app.runtime.waitUntilIdle),
    readStatuses: async () => (await app.readEvents(event.scheduledAt.slice(0, 10))).map(getStatus),
  };
}

const getStatus = event => event.status;

describe('an action file', () => {
  test('shows its dose as taken before the app runs', async () => {
    const { widget, event } = await createApp();

    widget.writeTap(event.id);

    expect(widget.getRows()[0].appearance).toMatchObject({ status: 'taken', canLog: false });
    expect(widget.getContent().progress.text).toBe('1/3');
  });

  test('is imported with the time of the tap, then deleted', async () => {
    const { widget, event, clock, storage, refresh, readEvents } = await createApp();
    const tapInstant = clock.getNow();
    widget.writeTap(event.id);
    clock.setLocalTime('2027-06-12T15:00');

    await refresh();

    expect((await readEvents('2027-06-10'))[0]).toMatchObject({
      status: 'taken',
      actionAt: '2027-06-10T08:05',
      updatedAt: tapInstant,
    });
    expect(storage.getActionFiles()).toEqual([]);
  });

  test('keeps the wall-clock time of the tap after travel', async () => {
    const { widget, event, clock, refresh, readEvents } = await createApp();
    widget.writeTap(event.id);
    clock.setTimeZone('Asia/Tokyo');

    await refresh();

    expect((await readEvents())[0].actionAt).toBe('2027-06-10T08:05');
  });

  test('cancels the dose’s follow-ups in the refresh that imports it', async () => {
    const { widget, event, services, runtime } = await createApp();
    const findTriggers = () =>
      services.notifier.listTriggers().filter(({ eventIds }) => eventIds.includes(event.id));
    expect(findTriggers()).toHaveLength(3);
    widget.writeTap(event.id);

    await runtime.refresh();

    expect(findTriggers()).toEqual([]);
  });

  test('starts no further refresh', async () => {
    const { widget, event, storage, refresh } = await createApp();
    const readActionFiles = jest.spyOn(storage, 'readActionFiles');
    widget.writeTap(event.id);

    await refresh();

    expect(readActionFiles).toHaveBeenCalledTimes(1);
  });

  test('for a deleted medication creates nothing', async () => {
    const { widget, event, run, storage, refresh, services } = await createApp();
    await run(deleteMedication(event.medicationId));
    services.database.resetCounters();
    widget.writeTap(event.id);

    await refresh();

    expect(services.database.getCounters().writtenRowCount).toBe(0);
    expect(storage.getActionFiles()).toEqual([]);
  });

  test.each([
    ['Skip', id => [skipDose(id)], 'skipped'],
    ['Undo', id => [takeDose(id), undoDoses([id])], 'pending'],
  ])('does not overwrite a later %s in the app', async (_name, createThunks, expectedStatus) => {
    const app = await createApp('2027-06-10T07:30');
    app.storage.failAlways('readActionFiles');
    app.widget.writeTap(app.event.id);
    app.clock.advanceMinutes(1);
    for (const thunk of createThunks(app.event.id)) {
      await app.run(thunk);
    }
    expect(app.widget.getRows()[0].appearance.status).not.toBe('taken');
    app.storage.clearFaults();

    await app.refresh();

    expect((await app.readStatuses())[0]).toBe(expectedStatus);
  });

  test.each([
    ['truncated JSON', '{"eventId":"'],
    ['an empty file', ''],
    ['a missing field', '{"eventId":"a"}'],
    ['an invalid time', '{"eventId":"a","instant":1,"dateTime":"2027-02-30T08:00"}'],
  ])('with %s is skipped, and the others are imported', async (_name, content) => {
    const { widget, event, storage, refresh, readStatuses, services } = await createApp();
    storage.addActionFile({ name: 'corrupt.json', content });
    widget.writeTap(event.id);

    await refresh();

    expect(await readStatuses()).toEqual(['taken', 'pending', 'pending']);
    expect(storage.getActionFiles()).toEqual([]);
    expect(services.logger.takeErrors()).toHaveLength(1);
  });

  test.each([
    ['the commit', ({ database }) => database.failNext('commit')],
    ['the snapshot write', ({ homeWidgetStorage }) => homeWidgetStorage.failNext('writeSnapshot')],
    ['its deletion', ({ homeWidgetStorage }) => homeWidgetStorage.failNext('deleteActionFiles')],
  ])('survives a failure of %s', async (_name, injectFault) => {
    const { widget, event, storage, refresh, readStatuses, services } = await createApp();
    widget.writeTap(event.id);
    injectFault(services);

    await refresh();
    expect(storage.getActionFiles()).toHaveLength(1);
    expect(widget.getRows()[0].appearance.status).toBe('taken');

    await refresh();
    expect(storage.getActionFiles()).toEqual([]);
    expect(await readStatuses()).toEqual(['taken', 'pending', 'pending']);
  });

  test('that arrives during a refresh waits for the next one', async () => {
    const { widget, event, storage, refresh, readEvents } = await createApp();
    const [, secondEvent] = await readEvents();
    widget.writeTap(event.id);
    const unsubscribe = storage.subscribeToSnapshot(() => widget.writeTap(secondEvent.id));

    await refresh();
    unsubscribe();

    expect(storage.getActionFiles()).toEqual([
      expect.objectContaining({ content: expect.stringContaining(secondEvent.id) }),
    ]);
  });
});

describe.each([
  ['iOS', (app, eventId) => app.widget.writeTap(eventId)],
  ['Android', (app, eventId) => logHomeWidgetTap(app.runtime, eventId)],
])('on %s', (_platform, tapDose) => {
  test('two quick taps log one dose, at the time of the first', async () => {
    const app = await createApp();
    const firstInstant = app.clock.getNow();

    const firstTap = tapDose(app, app.event.id);
    app.clock.setNow(firstInstant + 300);
    await Promise.all([firstTap, tapDose(app, app.event.id)]);
    await app.refresh();

    expect(await app.readEvents()).toMatchObject([
      { status: 'taken', updatedAt: firstInstant },
      { status: 'pending' },
      { status: 'pending' },
    ]);
  });

  test('a tapped row is held before the next dose replaces it', async () => {
    const app = await createApp();
    const getVisibleId = () => app.widget.getRows(1)[0].item.eventId;
    const tapInstant = app.clock.getNow();

    await tapDose(app, app.event.id);

    app.clock.setNow(tapInstant + 4999);
    expect(getVisibleId()).toBe(app.event.id);
    app.clock.setNow(tapInstant + 5000);
    expect(getVisibleId()).toBe((await app.readEvents())[1].id);
  });

  test.each([
    ['06:59', 'pending'],
    ['07:00', 'taken'],
    ['09:59', 'taken'],
    ['10:00', 'missed'],
  ])('a tap at %s on a stale widget leaves the 08:00 dose %s', async (time, expectedStatus) => {
    const app = await createApp();
    app.clock.setLocalTime(`2027-06-10T${time}`);

    await tapDose(app, app.event.id);
    await app.refresh();

    expect((await app.readStatuses())[0]).toBe(expectedStatus);
  });
});

test.each(['01:30', '03:00'])(
  'on the night of a repeated hour, the %s dose accepts exactly the taps that the widget offers',
  async time => {
    for (let offset = 0; offset <= 240; offset += 30) {
      const app = await createApp('2027-10-31T01:00', [time]);
      app.clock.advanceMinutes(offset);
      const { canLog } = app.widget.getRows()[0].appearance;
      app.widget.writeTap(app.event.id);

      await app.refresh();

      expect({ offset, isTaken: (await app.readStatuses())[0] === 'taken' }).toEqual({
        offset,
        isTaken: canLog,
      });
    }
  },
);

test('a dose link requests that dose’s sheet', async () => {
  const { storage, event, store, refresh } = await createApp();

  storage.openDoseLink(event.id);
  await refresh();

  expect(selectNavigationRequest(store.getState())).toEqual({
    screen: 'DoseSheet',
    eventId: event.id,
  });
});
