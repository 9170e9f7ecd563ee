import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestApp } from '../../../dev/testing/createTestApp';
import { colorsByScheme } from '../../shared/theme/colors';
import { gradientsByScheme } from '../../shared/theme/gradients';
import { getNotice } from './getNotice';
import { homeWidgetMetrics } from './homeWidgetMetrics';
import { homeWidgetTapSchema } from './homeWidgetTap';
import { SNAPSHOT_VERSION } from './snapshot';

const readSwift = name =>
  readFileSync(path.join(__dirname, '../../../ios/DosedayWidget', `${name}.swift`), 'utf8');

const modelSource = readSwift('Snapshot') + readSwift('Tap');

function getFieldTypes(structName) {
  const [, body] = modelSource.match(new RegExp(`struct ${structName}: \\w+ \\{([^}]*)\\}`));
  return Object.fromEntries([...body.matchAll(/let (\w+): (\S+)/g)].map(match => match.slice(1)));
}

const SCALAR_CHECKS = {
  String: value => typeof value === 'string',
  Bool: value => typeof value === 'boolean',
  Double: Number.isFinite,
  Int: Number.isInteger,
  DisplayStatus: value =>
    modelSource
      .match(/enum DisplayStatus.*\n\s*case (.*)/)[1]
      .split(', ')
      .includes(value),
};

/** Returns the paths at which `value` differs from the Swift `type`. */
function findMismatches(value, type, valuePath) {
  if (type.endsWith('?')) {
    return value === null ? [] : findMismatches(value, type.slice(0, -1), valuePath);
  }
  if (value === null || value === undefined) {
    return [valuePath];
  }
  if (type.startsWith('[')) {
    return value.flatMap(element => findMismatches(element, type.slice(1, -1), `${valuePath}[]`));
  }
  if (SCALAR_CHECKS[type]) {
    return SCALAR_CHECKS[type](value) ? [] : [valuePath];
  }
  const fieldTypes = getFieldTypes(type);
  return Object.keys({ ...fieldTypes, ...value }).flatMap(name =>
    fieldTypes[name]
      ? findMismatches(value[name], fieldTypes[name], `${valuePath}.${name}`)
      : [`${valuePath}.${name}`],
  );
}

async function readStoredSnapshot(scenario) {
  const app = await createTestApp({ scenario, now: '2027-06-10T12:00' });
  return JSON.parse(app.services.homeWidgetStorage.getSnapshot());
}

test.each(['typical', 'widget-private', 'widget-nothing-due', 'two-doses'])(
  'the Swift model has the field names and types of the %s snapshot',
  async scenario => {
    expect(findMismatches(await readStoredSnapshot(scenario), 'Snapshot', '')).toEqual([]);
  },
);

test('a renamed field is reported as a mismatch', async () => {
  const { days, ...fields } = await readStoredSnapshot('widget-private');
  expect(findMismatches({ ...fields, dates: days }, 'Snapshot', '')).toEqual(['.days', '.dates']);
});

test('Swift writes the fields that the import reads', () => {
  expect(Object.keys(getFieldTypes('Tap'))).toEqual(Object.keys(homeWidgetTapSchema.shape));
});

test('Swift accepts the current snapshot version', () => {
  expect(modelSource).toContain(`supportedVersion = ${SNAPSHOT_VERSION}\n`);
});

test('Swift has the text of the expired notice', () => {
  const { title, message } = getNotice('expired');
  expect(modelSource).toContain(`Notice(title: "${title}", message: "${message}")`);
});

test.each(['light', 'dark'])('the Swift palette has the %s theme’s colors', scheme => {
  const themeColors = {
    ...colorsByScheme[scheme],
    ...Object.fromEntries(
      gradientsByScheme[scheme].header.map((color, index) => [`header${index}`, color]),
    ),
  };
  const pattern = new RegExp(`let (\\w+) = Color\\(.*${scheme}: 0x(\\w{8})`, 'g');
  const palette = [...readSwift('Theme').matchAll(pattern)].map(match => match.slice(1));

  expect(palette).not.toEqual([]);
  expect(palette).toEqual(
    palette.map(([name]) => [name, themeColors[name].slice(1).padEnd(8, 'F')]),
  );
});

test('Swift has the shared layout metrics', () => {
  const metrics = [...readSwift('Theme').matchAll(/let (\w+): CGFloat = (\d+)/g)];

  expect(metrics).not.toEqual([]);
  expect(homeWidgetMetrics).toMatchObject(
    Object.fromEntries(metrics.map(([, name, value]) => [name, Number(value)])),
  );
});
