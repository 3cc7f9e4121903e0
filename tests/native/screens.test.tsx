import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppRoot } from '@/components/shell/AppRoot';
import { createMemoryApi } from '@/dev/memoryApi';
import { createTestApi } from '../support/api';
import { TestDevice } from '../support/TestDevice';
import { buildStraightTrack, buildUpload } from '../support/workouts';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Polyline: 'Polyline' }));

configure({ asyncUtilTimeout: 30_000 });

let device;
let workoutId;

async function pressElement(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

async function startLiveWorkout() {
  await act(() => device.pairSensor());
  await pressElement('tab', 'Workout');
  await pressElement('button', 'Start workout');
  await screen.findByRole('timer');
  await act(() => device.advanceSeconds(90, 160));
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const { transport } = createMemoryApi();
  const api = createTestApi('http://memory.test', transport);
  const { admin } = await api.createClub();
  device = await new TestDevice({ network: { transport } }).launch();
  await device.signIn(api, admin);
  workoutId = await device.saveWorkout(buildUpload({ kind: 'gps', gps_points: buildStraightTrack(600) }));
  render(<AppRoot services={device.services} routes={getMockContext('./app')} />);
  await screen.findByText('This week');
});

afterEach(() => device.kill());

test.each([
  ['/', 'Intervals'],
  ['/journal', 'March 2026'],
  ['/workout', 'Continue without HR'],
  ['/club', 'Members (3)'],
  ['/me', 'Nothing is waiting'],
  ['/profile', '1 April 1990'],
  ['/sensor', 'No sensor found'],
  ['/fitness-test', 'Work for 3 minutes'],
  ['/club-settings', 'Share the code'],
])('%s renders', async (path, expectedText) => {
  await act(async () => router.navigate(path));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['List', /^1 workout · 10 min · /],
  ['Reports', 'Outside and club'],
])("the journal's %s view renders", async (tabName, expectedText) => {
  await pressElement('tab', 'Journal');
  await pressElement('tab', tabName);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the sign-in screen renders after sign-out', async () => {
  await act(() => device.services.session.signOut());
  expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
});

test('the workout detail uses the native map only on iOS', async () => {
  await act(async () => router.navigate(`/workouts/${workoutId}`));
  await screen.findByRole('img', { name: 'Route' });
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('the heart-rate chart draws once it has a layout', async () => {
  await act(async () => router.navigate(`/workouts/${workoutId}`));
  const chart = await screen.findByRole('img', { name: /^Heart-rate chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(chart.findAllByType('RNSVGPath').some((path) => path.props.d.startsWith('M30.0 '))).toBe(true);
});

test('the live screen shows the reading and its zone', async () => {
  await startLiveWorkout();
  expect(screen.getByLabelText('Heart rate: 160, Z4 · Hard')).toHaveStyle({ backgroundColor: '#facc15' });
});

test('a long press stops the workout', async () => {
  await startLiveWorkout();
  await act(async () => fireGestureHandler(getByGestureTestId('hold')));
  expect(await screen.findByLabelText('1:30 duration')).toBeOnTheScreen();
});

test('a screen reader can stop the workout', async () => {
  await startLiveWorkout();
  const stopButton = screen.getByRole('button', { name: 'Hold to stop' });
  fireEvent(stopButton, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await pressElement('button', 'Stop');
  expect(await screen.findByLabelText('1:30 duration')).toBeOnTheScreen();
});

test('the sign-out confirmation reuses the native modal of the menu', async () => {
  await pressElement('button', 'Open menu');
  const menuModal = screen.UNSAFE_getByType(Modal);
  await pressElement('button', 'Sign out');
  await screen.findByText('Sign out?');
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(menuModal.instance);
});
