import { expect } from '@playwright/test';
import { generateUpload, OUTSIDE_ACTIVITIES } from '@/dev/demo/workouts';
import { seededRandom } from '@/dev/random';
import { buildClipForm } from '@/dev/sampleUploads';
import { generateEmail, PASSWORD } from './api';
import { connectToSession, startBackdatedSession } from './liveSocket';
import { buildStartFields } from './time';
import { buildFitnessTest, DEFAULT_BIOMETRICS } from './workouts';

function uploadActivity(user, activityIndex, hoursAgo, overrides = {}) {
  const { started_at, utc_offset_min } = buildStartFields(hoursAgo);
  const upload = generateUpload(OUTSIDE_ACTIVITIES[activityIndex], {
    startMs: Date.parse(started_at),
    utc_offset_min,
    biometrics: DEFAULT_BIOMETRICS,
    random: seededRandom(activityIndex),
  });
  return user.fetchBody('POST', '/workouts', { ...upload, ...overrides });
}

/** Creates a club with an open session, and a member with workouts, a clip, a comment and a fitness test. */
export async function createScreenData(server) {
  const { club, admin, trainer, member } = await server.createClub();
  const session = await startBackdatedSession(server, trainer);
  await uploadActivity(member, 2, 26);
  await uploadActivity(member, 1, 0.9, { kind: 'live', live_session_id: session.id, title: '' });
  const workout = await uploadActivity(member, 5, 3, { notes: 'Windy on the way back.' });
  const workoutWithoutHr = await uploadActivity(member, 6, 50);
  const clip = await member.fetchBody(
    'POST',
    '/clips',
    buildClipForm(workout.id, { start_ms: 400_000, length_ms: 1000 }),
  );
  await trainer.fetchBody('POST', `/workouts/${workout.id}/comments`, { body: 'Good pacing.' });
  await member.fetchBody('POST', '/tests', buildFitnessTest());
  const userWithoutClub = await server.createUser();
  return { server, club, admin, trainer, member, userWithoutClub, session, workout, workoutWithoutHr, clip };
}

async function sendTicks({ server, session, admin, trainer }) {
  for (const [index, user] of [admin, trainer].entries()) {
    const connection = await connectToSession(server.origin, session.id, user.tokens.access_token);
    connection.sendTick({ bpm: 140 + 35 * index, zone: 3 + 2 * index, effort_points: 20 + 40 * index });
  }
}

async function runLiveWorkout(app, typeName) {
  await app.pairSensor(null);
  await app.startWorkout(typeName);
  await app.advanceClock(760);
}

/** Every screen. `navigate` runs after its path has loaded, and `readyText` is visible once it has loaded. */
export const SCREENS = [
  { name: 'sign in', path: '/sign-in', readyText: 'Forgot your password?' },
  { name: 'sign up', path: '/sign-up', readyText: 'Create your account' },
  { name: 'reset password', path: '/reset-password', readyText: 'Mail me a code' },
  { name: 'privacy', path: '/privacy', readyText: 'Who sees it' },
  { name: 'not found', path: '/no-such-page', readyText: 'This page does not exist' },
  {
    name: 'profile setup',
    path: '/sign-up',
    readyText: 'Save profile',
    async navigate(app) {
      await app.fillFields({ 'E-mail': generateEmail(), Password: PASSWORD });
      await app.clickButton('Sign up');
    },
  },
  { name: 'empty dashboard', user: 'userWithoutClub', readyText: 'No workouts yet – start one.' },
  { name: 'join a club', user: 'userWithoutClub', path: '/club', readyText: 'Find the club' },
  { name: 'dashboard', user: 'member', readyText: 'Morning spin' },
  { name: 'menu', user: 'member', navigate: (app) => app.clickButton('Open menu'), readyText: 'Harbour Gym' },
  { name: 'calendar', user: 'member', path: '/journal', readyText: 'Hill repeats' },
  {
    name: 'list',
    user: 'member',
    path: '/journal',
    navigate: (app) => app.selectTab('List'),
    readyText: 'Tempo run',
  },
  {
    name: 'reports',
    user: 'member',
    path: '/journal',
    navigate: (app) => app.selectTab('Reports'),
    readyText: 'Outside and club',
  },
  { name: 'start workout', user: 'member', path: '/workout', readyText: 'Morning spin' },
  { name: 'pairing', user: 'member', path: '/sensor', readyText: 'Simulated strap' },
  {
    name: 'live indoor',
    user: 'member',
    navigate: (app) => runLiveWorkout(app, /Indoor/),
    readyText: '12:40',
  },
  { name: 'live GPS', user: 'member', navigate: (app) => runLiveWorkout(app, /GPS/), readyText: '12:40' },
  {
    name: 'live club session',
    user: 'member',
    readyText: 'Ada Admin',
    async navigate(app, data) {
      await runLiveWorkout(app, /Morning spin/);
      await sendTicks(data);
    },
  },
  {
    name: 'clip recorder',
    user: 'member',
    readyText: 'Flip',
    async navigate(app) {
      await runLiveWorkout(app, /Indoor/);
      await app.clickButton('Clip');
    },
  },
  {
    name: 'workout',
    user: 'member',
    getPath: (data) => `/workouts/${data.workout.id}`,
    readyText: /The thin line/,
  },
  {
    name: 'workout without HR',
    user: 'member',
    getPath: (data) => `/workouts/${data.workoutWithoutHr.id}`,
    readyText: /first workout of its kind/,
  },
  {
    name: 'edit workout',
    user: 'member',
    getPath: (data) => `/workouts/${data.workout.id}`,
    readyText: 'Edit workout',
    async navigate(app) {
      await app.clickButton('Edit or delete');
      await app.clickButton('Edit title and notes');
    },
  },
  {
    name: 'clip',
    user: 'member',
    getPath: (data) => `/clips/${data.clip.id}?workoutId=${data.workout.id}`,
    readyText: /^Share/,
  },
  { name: 'club as a member', user: 'member', path: '/club', readyText: 'Live now' },
  { name: 'me', user: 'member', path: '/me', readyText: /^Last sync/ },
  { name: 'profile', user: 'member', path: '/profile', readyText: 'Save profile' },
  { name: 'change password', user: 'member', path: '/change-password', readyText: 'New password' },
  { name: 'delete account', user: 'member', path: '/delete-account', readyText: 'Your password' },
  { name: 'fitness test instructions', user: 'member', path: '/fitness-test', readyText: 'Excellent' },
  ...[
    { name: 'fitness test effort', elapsedS: 40, readyText: 'Keep a steady effort' },
    { name: 'fitness test result', elapsedS: 240, readyText: 'Save result' },
  ].map(({ elapsedS, ...screen }) => ({
    ...screen,
    user: 'member',
    async navigate(app) {
      await app.pairSensor(170);
      await app.clickButton(/^Fitness test/);
      await app.clickButton('Start the test');
      await app.advanceClock(elapsedS);
    },
  })),
  { name: 'club as a trainer', user: 'trainer', path: '/club', readyText: 'Members (3)' },
  {
    name: 'member',
    user: 'trainer',
    getPath: (data) => `/members/${data.member.id}`,
    readyText: 'Excellent',
  },
  {
    name: 'class board',
    user: 'trainer',
    getPath: (data) => `/sessions/${data.session.id}`,
    navigate: (_app, data) => sendTicks(data),
    readyText: '60 pts',
  },
  { name: 'club settings', user: 'admin', path: '/club-settings', readyText: 'Share the code' },
];

export async function openScreen(openApp, screen, data, options = {}) {
  const path = screen.getPath?.(data) ?? screen.path;
  const app = await openApp(data[screen.user], { path, ...options });
  await screen.navigate?.(app, data);
  await expect(app.getByText(screen.readyText).first()).toBeVisible();
  return app;
}
