import { fireEvent, screen } from '@testing-library/react-native';

import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { readMedications } from '../../features/medications/medicationRepository';
import { deleteMedication } from '../../features/medications/medicationThunks';
import { updateMedication } from '../../features/medications/saveMedication';
import { FREE_SOUND_IDS, SOUND_IDS } from '../../shared/sounds/soundIds';

const METFORMIN_ID = getSeedMedicationId('Metformin');

async function startMedication(app: RenderedApp, name = 'Ramipril', amount = '5') {
  await app.press(screen.getAllByRole('button', { name: /^Add (a )?medication$/ })[0]!);
  await app.type('Name', name);
  await app.type('Amount per dose', amount);
}

async function editMedication(app: RenderedApp, name = 'Metformin') {
  await app.press(screen.getAllByRole('button', { name: new RegExp(`^\\d.+, ${name}`) })[0]!);
  await app.press('Edit medication');
}

async function pickValue(app: RenderedApp, buttonName: string | RegExp, value: string) {
  await app.press(buttonName);
  await app.pickDateTime(value);
}

function readStored(app: RenderedApp) {
  return app.perform(() => readMedications(app.services.database));
}

test('adds a daily medication once when Save is pressed twice', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await startMedication(app, ' Ramipril ', '2 1/2');
  expect(screen.getByText('Next dose: today at 08:00')).toBeOnTheScreen();

  const saveButton = screen.getByRole('button', { name: 'Save' });
  await app.perform(() => [1, 2].forEach(() => fireEvent.press(saveButton)));

  expect(await readStored(app)).toMatchObject([
    { name: 'Ramipril', revisions: [{ rule: { type: 'daily', amount: 2.5, times: ['08:00'] } }] },
  ]);
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('shows each error beside its field, and removes it once corrected', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await startMedication(app, 'x'.repeat(81), '0');
  await pickValue(app, 'Add a time', '08:00');
  await app.press('Save');

  expect(screen.getByText('Use at most 80 characters. This has 81.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  expect(screen.getByText('08:00 is already on the list.')).toBeOnTheScreen();
  expect(await readStored(app)).toEqual([]);

  await app.type('Amount per dose', '0,5');
  expect(screen.queryByText('Enter an amount above zero.')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(81));
});

test('keeps the draft after a failed write, and saves it on the next attempt', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await startMedication(app);
  app.services.database.failNext('write');
  await app.press('Save');

  expect(screen.getByText('That wasn’t saved. Please try again.')).toBeOnTheScreen();
  expect(app.services.logger.takeErrors()).toHaveLength(1);
  expect(await readStored(app)).toEqual([]);

  await app.press('Save');
  expect(await readStored(app)).toMatchObject([{ name: 'Ramipril' }]);
});

test('asks before discarding changes', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await startMedication(app);
  await app.press('Back');
  await app.press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramipril');

  await app.press('Back');
  await app.press('Discard changes');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('saves an amount for each time, in a typed unit', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await startMedication(app, 'Senna', '1');
  await app.press('Unit, mg');
  await app.type('Another unit', 'Tablets');
  await app.press('Done');
  await pickValue(app, 'Add a time', '06:00');
  await app.press('Different amount at each time');
  await app.type('Amount at 06:00', '2');
  await app.press('Save');

  const [medication] = await readStored(app);
  expect(medication?.schedule.rule).toMatchObject({
    unit: 'tablet',
    timeAmounts: { '06:00': 2, '08:00': 1 },
  });
});

test('continues to the cycle builder after a purchase, with the draft intact', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await startMedication(app);
  await app.press(/^Schedule, /);
  await app.press(/^Cycle/);
  await app.press('Get Plus');
  await app.type('Today is day', '10');
  await app.press('Done');
  await app.press('Save');

  expect(await readStored(app)).toMatchObject([
    { name: 'Ramipril', schedule: { rule: { type: 'cycle', startDate: '2027-06-01' } } },
  ]);
});

test('saves stages in their new order', async () => {
  const app = await renderApp({ scenario: 'empty-plus' });
  await startMedication(app);
  await app.press(/^Schedule, /);
  await app.press(/^Phased plan/);
  await app.press('Add a stage');
  await app.press('Done');
  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();

  await app.type('Amount per dose in stage 2', '10');
  await app.type('Days in stage 2', '3');
  await app.press('Move stage 2 up');
  await app.press('Done');
  await app.press('Save');

  const [medication] = await readStored(app);
  expect(medication?.schedule.rule).toMatchObject({
    phases: [
      { lengthDays: 3, amount: 10 },
      { lengthDays: 7, amount: 5 },
    ],
  });
});

test('completes a save that needed Plus after the purchase', async () => {
  const app = await renderApp({ scenario: 'two-doses' });
  await startMedication(app);
  await app.addMedication({ name: 'Aspirin' });
  await app.press('Save');
  await app.press('Get Plus');

  expect((await readStored(app)).map(({ name }) => name)).toContain('Ramipril');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('asks when a change starts, and preselects the start that keeps today’s dose', async () => {
  const app = await renderApp({ scenario: 'two-doses', now: '2027-06-10T19:30' });
  await editMedication(app);
  await pickValue(app, 'Change 20:00', '19:00');
  await app.press('Save');
  expect(screen.getByRole('radio', { name: /^Tomorrow/ })).toBeChecked();
  expect(screen.getByText(/Next: tomorrow at 08:00, 12 hours later/)).toBeOnTheScreen();

  await app.press('Save change');
  const [medication] = await readStored(app);
  expect(medication?.schedule).toMatchObject({
    effectiveFrom: '2027-06-11T00:00',
    rule: { times: ['08:00', '19:00'] },
  });
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('merges a change from elsewhere into the fields that were not edited', async () => {
  const app = await renderApp({ scenario: 'two-doses' });
  await editMedication(app);
  await app.type('Name', 'Metformin XR');
  const remoteInput = buildMedicationInput({ rule: { amount: 850, times: ['08:00', '20:00'] } });
  await app.run(updateMedication(METFORMIN_ID, remoteInput));
  expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();

  await app.press('Save');
  expect(await readStored(app)).toMatchObject([
    { name: 'Metformin XR', schedule: { rule: { amount: 850 } } },
  ]);
});

test('saves the draft of a deleted medication under a new id', async () => {
  const app = await renderApp({ scenario: 'two-doses' });
  await editMedication(app);
  await app.type('Amount per dose', '850');
  await app.run(deleteMedication(METFORMIN_ID));
  expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();

  await app.press('Save');
  const [medication] = await readStored(app);
  expect(medication?.schedule.rule.amount).toBe(850);
  expect(medication?.id).not.toBe(METFORMIN_ID);
});

test('renames a plan that is read-only after a lapse', async () => {
  const app = await renderApp({ scenario: 'lapsed' });
  await editMedication(app, 'Prednisolone');
  expect(screen.getByText('Changing this plan needs Plus')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Schedule, / })).toBeNull();

  await app.type('Name', 'Prednisone');
  await app.press('Save');
  const renamed = (await readStored(app)).find(({ name }) => name === 'Prednisone');
  expect(renamed?.revisions).toHaveLength(1);
});

test('warns beside Save at a large text size when the dates leave no reminder', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await app.perform(() => app.services.display.setSettings({ fontScale: 2 }));
  await startMedication(app);
  await app.press(/^Schedule, /);
  await pickValue(app, /^Start date, /, '2027-06-01');
  await pickValue(app, /^End date, /, '2027-06-05');
  await app.press('Done');
  expect(screen.getByText('No reminders with these dates')).toBeOnTheScreen();
});

describe('duplicate name', () => {
  test('is reported whatever its case and spacing', async () => {
    const app = await renderApp({ scenario: 'two-doses' });
    await startMedication(app, ' METFORMIN ');
    expect(screen.getByText(/^Metformin is already on your list/)).toBeOnTheScreen();
  });

  test('is not reported while the stored name is unchanged', async () => {
    const app = await renderApp({ scenario: 'two-doses' });
    await app.addMedication({ name: 'Metformin' });
    await editMedication(app);
    expect(screen.queryByText(/already on your list/)).toBeNull();
  });
});

describe('options', () => {
  async function saveEdit(app: RenderedApp) {
    await app.press('Save');
    return (await readStored(app))[0];
  }

  async function openEditor() {
    const app = await renderApp({ scenario: 'two-doses' });
    await editMedication(app);
    return app;
  }

  test('saves the repeats from their sheet', async () => {
    const app = await openEditor();
    await app.press(/^Repeat until confirmed, /);
    await app.press('Every 30 minutes');
    await app.press('Up to 6 times');
    await app.press('Done');
    expect(await saveEdit(app)).toMatchObject({ schedule: { repeatMinutes: 30, repeatMax: 6 } });
  });

  test('saves the notes from their sheet', async () => {
    const app = await openEditor();
    await app.press(/^Notes, /);
    await app.type('Your note', ' With food ');
    await app.press('Done');
    expect(await saveEdit(app)).toMatchObject({ notes: 'With food' });
  });

  test('leaves private wording off when the Paywall is closed', async () => {
    const app = await openEditor();
    await app.press(/^Private wording/);
    await app.press('Close');
    expect(await saveEdit(app)).toMatchObject({ privateWording: false });
  });

  test('turns private wording on after a purchase', async () => {
    const app = await openEditor();
    await app.press(/^Private wording/);
    await app.press('Get Plus');
    expect(await saveEdit(app)).toMatchObject({ privateWording: true });
  });

  test('selects a locked sound after a purchase', async () => {
    const app = await openEditor();
    await app.press(/^Sound, /);
    await app.press(screen.getAllByRole('radio', { name: /Plus/ })[0]!);
    await app.press('Get Plus');
    await app.press('Done');
    const paidSound = SOUND_IDS.find(sound => !FREE_SOUND_IDS.includes(sound));
    expect(await saveEdit(app)).toMatchObject({ sound: paidSound });
  });

  test('keeps both the draft and a supply that was set up from the editor', async () => {
    const app = await openEditor();
    await app.type('Name', 'Metformin XR');
    await app.press('Supply and refills, Not counting');
    await app.type('You have now', '56');
    await app.press('Start tracking');
    await app.press('Back');
    expect(await saveEdit(app)).toMatchObject({ name: 'Metformin XR', supply: { unit: 'tablet' } });
  });
});
