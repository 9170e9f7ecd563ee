import { XMLValidator } from 'fast-xml-parser';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { createTestApp } from '../../../dev/testing/createTestApp';
import { logHomeWidgetTap } from '../../app/logHomeWidgetTap';
import { colorsByScheme } from '../../shared/theme/colors';
import { createWidgetTaskHandler } from './registerAndroidWidget';

const listNodes = node => [node, ...node.children.flatMap(listNodes)];
const listProps = (tree, name) => listNodes(tree).flatMap(node => node.props[name] ?? []);
const findClickAreas = (tree, action) =>
  listNodes(tree)
    .map(node => node.props)
    .filter(props => props.clickAction === action);

async function createWidget(options = {}) {
  const app = await createTestApp({
    scenario: 'typical',
    now: '2027-06-10T09:10',
    platform: 'android',
    ...options,
  });
  const handleTask = createWidgetTaskHandler(app.services, eventId =>
    logHomeWidgetTap(app.runtime, eventId),
  );

  /** Resolves the trees that the library's builder made for each draw. */
  async function runTask({ width = 340, height = 160, onDraw, ...task } = {}) {
    const draws = [];
    await handleTask({
      widgetAction: 'WIDGET_UPDATE',
      widgetInfo: { width, height },
      renderWidget({ light, dark }) {
        draws.push({ light: buildWidgetTree(light), dark: buildWidgetTree(dark) });
        onDraw?.();
      },
      ...task,
    });
    expect(app.services.logger.takeErrors()).toEqual([]);
    return draws;
  }
  return { ...app, runTask };
}

test('draws the progress, the headline and the doses', async () => {
  const [{ light }] = await (await createWidget()).runTask();

  expect(listProps(light, 'text')).toEqual([
    ...['2/5', 'Due now', expect.stringContaining('10 Jun')],
    ...['09:00', 'Prednisolone', 'Due now', ' · 10 mg'],
    ...['13:00', 'Vitamin D', 'Upcoming', ' · 1 capsule'],
    ...['20:00', 'Metformin', 'Upcoming', ' · 500 mg'],
  ]);
});

test('draws both color schemes', async () => {
  const [{ light, dark }] = await (await createWidget()).runTask();

  expect(light.props.backgroundColor).toBe(colorsByScheme.light.surface);
  expect(dark.props.backgroundColor).toBe(colorsByScheme.dark.surface);
});

test('lists as many doses as its size holds', async () => {
  const { runTask } = await createWidget();
  const countRows = async size => findClickAreas((await runTask(size))[0].light, 'OPEN_URI').length;

  expect(await countRows({ width: 160, height: 160 })).toBe(1);
  expect(await countRows({ width: 340, height: 130 })).toBe(2);
  expect(await countRows({ width: 340, height: 300 })).toBe(5);
});

test('has a check button only for a dose that one tap can log', async () => {
  const [{ light }] = await (await createWidget()).runTask();

  expect(findClickAreas(light, 'TAKE_DOSE')).toMatchObject([
    { accessibilityLabel: 'Mark Prednisolone at 09:00 as taken' },
  ]);
  expect(findClickAreas(light, 'OPEN_URI')[1]).toMatchObject({
    accessibilityLabel: '13:00, Vitamin D, 1 capsule, Upcoming',
    clickActionData: { uri: expect.stringMatching(/^doseday:\/\/dose\/[\w-]{36}$/) },
  });
});

test('a tap logs the dose, shows it as taken and then moves on', async () => {
  const { runTask, readEvents, services } = await createWidget();
  const [{ light }] = await runTask({ width: 160 });
  const [{ clickAction, clickActionData }] = findClickAreas(light, 'TAKE_DOSE');

  const draws = await runTask({
    width: 160,
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData,
    onDraw: () => services.clock.advanceMinutes(1),
  });

  expect(await readEvents()).toContainEqual(
    expect.objectContaining({ id: clickActionData.eventId, actionAt: '2027-06-10T09:10' }),
  );
  expect(draws.map(draw => listProps(draw.light, 'text').slice(3))).toEqual([
    ['Prednisolone', '09:00 · 10 mg', 'Taken 09:10'],
    ['Vitamin D', '13:00 · 1 capsule', 'Upcoming'],
  ]);
});

test('a redraw does not write the snapshot, which would cause another redraw', async () => {
  const { runTask, services } = await createWidget();
  const writeCount = services.homeWidgetStorage.getWriteCount();

  await runTask();

  expect(services.homeWidgetStorage.getWriteCount()).toBe(writeCount);
});

test.each([
  ['two-doses', 'The widget comes with Plus'],
  ['empty-plus', 'No active medications'],
  ['widget-nothing-due', 'Nothing due today'],
  ['widget-all-taken', 'All done for today'],
  ['widget-private', 'Scheduled dose'],
])('draws the %s scenario in both layouts', async (scenario, expectedText) => {
  const now = scenario === 'widget-private' ? '2027-06-10T08:00' : '2027-06-10T23:00';
  const { runTask } = await createWidget({ scenario, now });

  for (const width of [160, 340]) {
    const [{ light }] = await runTask({ width });
    expect(listProps(light, 'text')).toContain(expectedText);
    expect(light.props.clickAction).toBe('OPEN_APP');
    for (const svg of listProps(light, 'svgString')) {
      expect(XMLValidator.validate(svg)).toBe(true);
    }
  }
});
