import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { ReactTestInstance } from 'react-test-renderer';
import { App } from '../../App';
import type { Services } from '../../src/services/types';
import { createFakeDevice } from '../fakes/createFakeDevice';
import type { DeviceState } from '../fakes/deviceState';
import { type Scenario, type Step, toDeviceState } from '../scenarios/scenario';

/** The slider's width at the test window's size. */
const SLIDER_WIDTH = 332;
/** Long enough for the sensor filters and throttled readouts to settle. */
const SETTLE_MS = 400;

/** Query option for elements inside a drawing, which screen readers get as one description. */
export const IN_DRAWING = { includeHiddenElements: true };

/** Returns an animated element's current transforms as one object. */
export function getTransform(element: ReactTestInstance) {
  const { transform } = getAnimatedStyle(element) as { transform: object[] };
  return Object.assign({}, ...transform);
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React flushes effects only between `act` scopes, so the time passes in several steps. */
async function waitUntilSettled() {
  for (const durationMs of [0, SETTLE_MS, SETTLE_MS]) await advanceTime(durationMs);
}

export function toPattern(text: string, prefix = ''): RegExp {
  return new RegExp(prefix + text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
}

function getControl(label: string) {
  const control =
    screen.queryAllByLabelText(label).at(-1) ?? screen.getAllByLabelText(toPattern(label, '^'))[0];
  if (!control) throw new Error(`No control has label "${label}"`);
  return control;
}

/** Returns the texts on the focused screen that contain `text`, including those in drawings. */
export function queryTexts(text: string) {
  const drawings = screen
    .queryAllByRole('img')
    .concat(screen.queryAllByTestId(/^(map-grid|tile-map)$/));
  const pattern = toPattern(text);
  return [
    ...screen.queryAllByText(pattern),
    ...drawings.flatMap((drawing) => within(drawing).queryAllByText(pattern, IN_DRAWING)),
  ];
}

export async function pressControl(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(getControl(label));
    await waitUntilSettled();
  }
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(getControl(label), text);
  await advanceTime(0);
}

/** Sends `events` to the gesture with `testId`: the first activates it, and the last also ends it. */
export async function performGesture(testId: string, ...events: object[]) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]),
  );
  await advanceTime(SETTLE_MS);
}

/** Drags the time slider through `hours`, on a 24-hour day. */
export function dragSlider(...hours: number[]) {
  return performGesture(
    'time-slider-pan',
    ...hours.map((hour) => ({ x: (hour / 24) * SLIDER_WIDTH })),
  );
}

export async function runSteps(steps: Step[]) {
  for (const step of steps) {
    if ('press' in step) await pressControl(step.press);
    if ('fill' in step) await fillField(step.fill, step.text);
    if ('submit' in step) fireEvent(getControl(step.submit), 'submitEditing');
    if ('waitMs' in step) await advanceTime(step.waitMs);
    if ('dragArOverlayBy' in step) {
      await performGesture('ar-drag', { translationX: 0 }, { translationX: step.dragArOverlayBy });
    }
  }
}

/** Renders the whole App on a fake device, and performs the scenario's steps. */
export async function launchApp(
  scenario: Partial<Scenario> = {},
  serviceOverrides: Partial<Services> = {},
) {
  const sensorPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  const device = createFakeDevice(toDeviceState({ sensorPlatform, ...scenario }));
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={{ ...device.services, ...serviceOverrides }} />
    </Profiler>,
  );
  await waitUntilSettled();
  await runSteps(scenario.steps ?? []);

  return {
    ...device,
    /** Called once per React commit. */
    onRender,
    async updateDevice(changes: Partial<DeviceState>, settleMs = SETTLE_MS) {
      act(() => device.store.setState(changes));
      await advanceTime(settleMs);
    },
    /** Starts a new App on the data that this one stored. */
    async restartApp() {
      screen.unmount();
      await advanceTime(0);
      return launchApp({ ...scenario, steps: [], storedItems: device.storedItems });
    },
  };
}
