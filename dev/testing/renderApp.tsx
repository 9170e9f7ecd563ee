import { format } from 'node:util';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { Platform } from 'react-native';

import { App } from '../../src/app/App';
import type { LocalDateTime } from '../../src/shared/datetime/types';
import type { AppThunk } from '../../src/shared/store/thunk';
import { createFakeDisplay } from '../fakes/createFakeDisplay';
import { createTestApp, launchTestApp, type TestApp, type TestAppOptions } from './createTestApp';
import { awaitWithFakeTimers } from './fakeTimers';
import { findUnlabeledControls } from './findUnlabeledControls';
import type { MedicationOverrides } from './medicationInputs';

/** A write causes a refresh, which causes queries, whose results can mount more queries. */
const RENDER_PASS_COUNT = 3;

/** Lets the store's batched notifications, which wait for an animation frame, reach React. */
const FRAME_MS = 17;

const PRESSABLE_ROLE_PATTERN = /^(button|tab|link|radio|switch|checkbox|menuitem|combobox)$/;

// The test renderer has no native view tags, which the bottom sheet looks up.
const MISSING_VIEW_TAG_WARNING = "Couldn't find the scrollable node handle id!";

const launchedApps: TestApp[] = [];
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  const apps = launchedApps.splice(0);
  apps.forEach(app => app.runtime.stop());
  jest.useRealTimers();
  expect({
    consoleMessages: consoleMessages.filter(message => message !== MISSING_VIEW_TAG_WARNING),
    loggedErrors: apps.flatMap(app => app.services.logger.takeErrors()),
  }).toEqual({ consoleMessages: [], loggedErrors: [] });
});

/** Runs `action`, then waits until the app is idle and has rendered the result. */
async function perform<Result>(app: TestApp, action: () => Result): Promise<Awaited<Result>> {
  const result = await act(() => awaitWithFakeTimers(Promise.resolve(action())));
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(async () => {
      await awaitWithFakeTimers(app.services.notifier.waitUntilIdle());
      await awaitWithFakeTimers(app.runtime.waitUntilIdle());
      jest.advanceTimersByTime(FRAME_MS);
    });
  }
  expect(findUnlabeledControls(screen.UNSAFE_root)).toEqual([]);
  return result;
}

export type RenderedApp = Omit<TestApp, 'setLocalTime'> & {
  /** Runs `action`, such as a control of a fake, and waits for its effects on the screen. */
  perform<Result>(action: () => Result): Promise<Awaited<Result>>;
  waitUntilIdle(): Promise<void>;
  /** Presses an element, or the one control with this accessible name. */
  press(target: ReactTestInstance | string | RegExp): Promise<void>;
  /** Focuses the input with this label and replaces its text. The input keeps the focus. */
  type(label: string | RegExp, text: string): Promise<void>;
  /** Confirms the open picker with an `HH:mm` or `YYYY-MM-DD` value. */
  pickDateTime(value: string): Promise<void>;
  setLocalTime(localTime: LocalDateTime): Promise<void>;
  advanceMinutes(minuteCount: number): Promise<void>;
  /** Advances JavaScript timers, such as a toast's. The `Clock` does not move. */
  advanceTimers(durationMs: number): Promise<void>;
  /** Ends the app and launches it again on the same fakes and data. */
  restart(whileStopped?: () => unknown): Promise<RenderedApp>;
};

async function mountApp(app: TestApp): Promise<RenderedApp> {
  const { clock, DateTimePicker } = app.services;
  const run = <Result,>(action: () => Result) => perform(app, action);
  const findControl = (name: string | RegExp) => screen.getByRole(PRESSABLE_ROLE_PATTERN, { name });

  launchedApps.push(app);
  const view = render(<App runtime={app.runtime} />);
  await run(() => undefined);

  return {
    ...app,
    perform: run,
    waitUntilIdle: () => run(() => undefined),
    run: <Result,>(thunk: AppThunk<Result>) => run(() => app.run(thunk)),
    addMedication: (overrides?: MedicationOverrides) => run(() => app.addMedication(overrides)),
    async press(target) {
      const element =
        typeof target === 'string' || target instanceof RegExp ? findControl(target) : target;
      await run(() => void fireEvent.press(element));
    },
    async type(label, text) {
      const input = screen.getByLabelText(label);
      await run(() => {
        fireEvent(input, 'focus', { nativeEvent: {} });
        fireEvent.changeText(input, text);
      });
    },
    pickDateTime: value => run(() => DateTimePicker.confirm(value)),
    setLocalTime: localTime => run(() => clock.setLocalTime(localTime)),
    setTimeZone: zone => run(() => clock.setTimeZone(zone)),
    advanceMinutes: minuteCount => run(() => clock.advanceMinutes(minuteCount)),
    advanceTimers: durationMs => run(() => jest.advanceTimersByTime(durationMs)),
    async restart(whileStopped) {
      view.unmount();
      app.runtime.stop();
      await whileStopped?.();
      return mountApp(await awaitWithFakeTimers(launchTestApp(app.services)));
    },
  };
}

/**
 * Renders the whole app on the fakes, with fake timers and reduced motion. The test fails on a
 * console warning, on a control without a role or label, and on a logged error that
 * `services.logger.takeErrors()` did not remove.
 */
export async function renderApp(options: TestAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const app = createTestApp({
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    display: createFakeDisplay({ isReducedMotion: true }),
    ...options,
  });
  return mountApp(await awaitWithFakeTimers(app));
}
