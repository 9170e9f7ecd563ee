import { v4 as createUuid } from 'uuid';

import { TABLET_SUPPLY } from '../../../dev/scenarios/supplyScenarios';
import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  buildMedicationInput,
  type MedicationOverrides,
} from '../../../dev/testing/medicationInputs';
import { readClock } from '../../shared/datetime/clockReading';
import { correctTakenTime, skipDose, takeDose, undoDoses } from '../doses/doseThunks';
import { removeExtraDose, saveExtraDose } from '../doses/extraDoseThunks';
import { readMedication, readMedications } from '../medications/medicationRepository';
import { archiveMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { planSupplyNotices } from './planSupplyNotices';
import { readSupplyStatus } from './readSupplyStatus';
import { dismissSupplyAlerts, readSupplyAlerts } from './supplyAlerts';
import { saveSupplyEntry, saveSupplySettings, stopSupplyTracking } from './supplyThunks';

/** Counts `quantity` tablets of 500 mg on 2027-06-10 at 07:00. */
async function setUpSupply(quantity = 30, overrides?: MedicationOverrides) {
  const app = await createTestApp({ scenario: 'empty', plus: true });
  const { database, clock } = app.services;
  const medicationId = await app.addMedication(overrides);
  await app.run(saveSupplySettings(medicationId, TABLET_SUPPLY, { id: createUuid(), quantity }));
  const eventId = (await app.readEvents())[0]?.id ?? '';

  return {
    ...app,
    medicationId,
    eventId,
    readStatus: async () =>
      readSupplyStatus(database, await readMedication(database, medicationId), readClock(clock)),
    readNotices: async () =>
      planSupplyNotices(database, await readMedications(database), readClock(clock)),
    saveEntry: (kind: 'count' | 'refill', entryQuantity: number, id = createUuid()) =>
      app.run(saveSupplyEntry({ id, medicationId, kind, quantity: entryQuantity, unit: 'tablet' })),
    editRule: (rule: MedicationOverrides['rule'], startsOn?: string) =>
      app.run(updateMedication(medicationId, buildMedicationInput({ rule }), startsOn)),
  };
}

describe('remainder', () => {
  it('follows Taken and Undo', async () => {
    const app = await setUpSupply();
    await app.setLocalTime('2027-06-10T08:00');
    await app.run(takeDose(app.eventId));
    expect(await app.readStatus()).toMatchObject({ remaining: 29 });
    await app.run(undoDoses([app.eventId]));
    expect(await app.readStatus()).toMatchObject({ remaining: 30 });
  });

  it('ignores skipped and missed doses', async () => {
    const app = await setUpSupply();
    await app.run(skipDose(app.eventId));
    await app.setLocalTime('2027-06-13T12:00');
    expect(await app.readStatus()).toMatchObject({ remaining: 30 });
  });

  it('scales with the amount of an extra dose until it is removed', async () => {
    const app = await setUpSupply();
    const dose = { id: createUuid(), medicationId: app.medicationId, amount: 750, unit: 'mg' };
    await app.run(saveExtraDose({ ...dose, takenAt: '2027-06-10T07:00' }));
    expect(await app.readStatus()).toMatchObject({ remaining: 28.5 });
    await app.run(removeExtraDose(dose.id));
    expect(await app.readStatus()).toMatchObject({ remaining: 30 });
  });

  it('subtracts a dose taken after a count in the same minute', async () => {
    const app = await setUpSupply();
    await app.run(takeDose(app.eventId));
    expect(await app.readStatus()).toMatchObject({ remaining: 29 });
  });

  it('does not subtract a dose taken before a count in the same minute', async () => {
    const app = await setUpSupply();
    await app.run(takeDose(app.eventId));
    await app.saveEntry('count', 20);
    expect(await app.readStatus()).toMatchObject({ remaining: 20 });
  });

  it('orders a late or corrected dose by the time it was taken', async () => {
    const app = await setUpSupply();
    await app.setLocalTime('2027-06-10T09:00');
    await app.saveEntry('count', 20);
    await app.setLocalTime('2027-06-10T12:00');
    await app.run(takeDose(app.eventId, '2027-06-10T08:00'));
    expect(await app.readStatus()).toMatchObject({ remaining: 20 });
    await app.run(correctTakenTime(app.eventId, '2027-06-10T09:30'));
    expect(await app.readStatus()).toMatchObject({ remaining: 19 });
  });

  it('does not subtract a dose from before a count that has an earlier local time', async () => {
    const app = await setUpSupply();
    await app.setLocalTime('2027-06-10T08:00');
    await app.run(takeDose(app.eventId));
    await app.setTimeZone('America/New_York');
    await app.setLocalTime('2027-06-10T06:00');
    await app.saveEntry('count', 20);
    expect(await app.readStatus()).toMatchObject({ remaining: 20 });
  });

  it('does not change with the time zone', async () => {
    const app = await setUpSupply();
    await app.setLocalTime('2027-06-10T12:00');
    await app.saveEntry('count', 20);
    await app.setTimeZone('America/New_York');
    await app.setLocalTime('2027-06-10T08:00');
    await app.run(takeDose(app.eventId));
    await app.setLocalTime('2027-06-11T08:00');
    await app.run(takeDose((await app.readEvents())[0]!.id));
    expect(await app.readStatus()).toMatchObject({ remaining: 19 });
    await app.setTimeZone('Europe/Berlin');
    expect(await app.readStatus()).toMatchObject({ remaining: 19 });
  });

  it('subtracts a placebo dose', async () => {
    const cycle = { activeDays: 1, pauseDays: 7, pauseKind: 'placebo' } as const;
    const app = await setUpSupply(30, { rule: { type: 'cycle', cycle, startDate: '2027-06-09' } });
    await app.run(takeDose(app.eventId));
    expect(await app.readEvents()).toMatchObject([{ placebo: true }]);
    expect(await app.readStatus()).toMatchObject({ remaining: 29 });
  });

  it('shows a deficit as zero and takes it off the next refill', async () => {
    const app = await setUpSupply(0);
    await app.run(takeDose(app.eventId));
    expect(await app.readStatus()).toMatchObject({ remaining: 0, balance: -1, isLow: true });
    await app.saveEntry('refill', 28);
    expect(await app.readStatus()).toMatchObject({ remaining: 27 });
  });
});

describe('entries', () => {
  it('stores a repeated refill once', async () => {
    const app = await setUpSupply();
    const id = createUuid();
    await Promise.all([app.saveEntry('refill', 28, id), app.saveEntry('refill', 28, id)]);
    expect(await app.readStatus()).toMatchObject({ remaining: 58 });
  });

  it('corrects and removes a refill', async () => {
    const app = await setUpSupply();
    const id = createUuid();
    await app.saveEntry('refill', 280, id);
    await app.saveEntry('refill', 28, id);
    expect(await app.readStatus()).toMatchObject({ remaining: 58 });
    await app.saveEntry('refill', 0, id);
    expect(await app.readStatus()).toMatchObject({ remaining: 30, refills: [] });
  });

  it('keeps a corrected refill before a later count', async () => {
    const app = await setUpSupply();
    const id = createUuid();
    await app.saveEntry('refill', 280, id);
    await app.saveEntry('count', 58);
    await app.setLocalTime('2027-06-10T07:30');
    await app.saveEntry('refill', 28, id);
    expect(await app.readStatus()).toMatchObject({ remaining: 58 });
  });

  it('prefers a new count to one made while the clock was ahead', async () => {
    const app = await setUpSupply();
    await app.setLocalTime('2027-06-12T07:00');
    await app.saveEntry('count', 5);
    await app.setLocalTime('2027-06-10T07:30');
    await app.saveEntry('count', 20);
    await app.run(takeDose(app.eventId));
    expect(await app.readStatus()).toMatchObject({ remaining: 19 });
  });

  it('has no status after tracking stops', async () => {
    const app = await setUpSupply();
    await app.run(stopSupplyTracking(app.medicationId));
    expect(await app.readStatus()).toBeNull();
  });
});

describe('unit change', () => {
  it('asks for a new count', async () => {
    const app = await setUpSupply();
    await app.editRule({ amount: 5, unit: 'mL' });
    expect(await readSupplyAlerts(app.services)).toMatchObject([
      { status: { kind: 'unitChanged' } },
    ]);
    expect(await app.readNotices()).toEqual([]);
  });

  it('subtracts doses that are now in the unit of the supply', async () => {
    const app = await setUpSupply();
    await app.editRule({ amount: 2, unit: 'tablet' });
    await app.run(takeDose(app.eventId));
    expect(await app.readStatus()).toMatchObject({ remaining: 28 });
  });

  it('ends the forecast where a later change starts', async () => {
    const app = await setUpSupply();
    await app.editRule({ amount: 5, unit: 'mL' }, '2027-06-25');
    expect(await app.readStatus()).toMatchObject({
      forecast: { kind: 'unitChanges', date: '2027-06-25' },
    });
  });

  it('does not add a refill in another unit', async () => {
    const app = await setUpSupply();
    const refill = { id: createUuid(), kind: 'refill', quantity: 100, unit: 'mL' } as const;
    await app.run(saveSupplyEntry({ ...refill, medicationId: app.medicationId }));
    expect(await app.readStatus()).toMatchObject({ kind: 'unitChanged' });
  });
});

describe('warning', () => {
  it('plans one notice, whose date a taken dose does not move', async () => {
    const app = await setUpSupply();
    const notices = await app.readNotices();
    await app.run(takeDose(app.eventId));
    expect(notices).toMatchObject([{ warningDate: '2027-07-03', runOutDate: '2027-07-10' }]);
    expect(await app.readNotices()).toEqual(notices);
  });

  it('is absent for a plan that ends first', async () => {
    const app = await setUpSupply(3, { rule: { endDate: '2027-06-12' } });
    expect(await app.readStatus()).toMatchObject({
      forecast: { kind: 'coversPlan' },
      isLow: false,
    });
    expect(await app.readNotices()).toEqual([]);
  });

  it('is absent for an archived medication', async () => {
    const app = await setUpSupply(0, { rule: { type: 'asNeeded', times: [] } });
    expect(await readSupplyAlerts(app.services)).toHaveLength(1);
    await app.run(archiveMedication(app.medicationId));
    expect(await readSupplyAlerts(app.services)).toEqual([]);
  });

  it.each([
    [8, 0],
    [7, 1],
  ])('with %d days left has %d alerts', async (quantity, alertCount) => {
    const app = await setUpSupply(quantity);
    expect(await readSupplyAlerts(app.services)).toHaveLength(alertCount);
  });

  it('stays dismissed until the next count', async () => {
    const app = await setUpSupply(5);
    await app.run(dismissSupplyAlerts(await readSupplyAlerts(app.services)));
    await app.run(takeDose(app.eventId));
    expect(await readSupplyAlerts(app.services)).toEqual([]);
    await app.saveEntry('count', 3);
    expect(await readSupplyAlerts(app.services)).toHaveLength(1);
  });
});
