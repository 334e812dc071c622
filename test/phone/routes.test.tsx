import '@/shared/platform/prepare-runtime';
import { getFeed } from '@cooking/core/feed';
import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import { ExpoRoot, router } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { players } from 'expo-video';
import { terminate } from 'firebase/firestore';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Platform, StyleSheet } from 'react-native';
import { call, firestore } from '@/modules/firebase';
import { translate } from '@/shared/i18n';
import { queryClient } from '@/shared/query';
import { expectedScreens } from './expected-screens';

const context = requireContext(path.resolve('src/app'));
const laidOut = new WeakSet();
let post;

/** With no native side to measure them, views are told that they fill the screen. */
function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  )) {
    if (!laidOut.has(view)) view.props.onLayout({ nativeEvent: { layout }, persist() {} });
    laidOut.add(view);
  }
}

async function until(look) {
  for (const deadline = Date.now() + 90_000; Date.now() < deadline; await setTimeout(200)) {
    layOut();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    const found = look();
    if (found) return found;
  }
  const texts = screen.queryAllByText(/\w/).map(({ props }) => props.children);
  throw new Error(`The wait ran out, and the screen says: ${texts.join(' | ')}`);
}

/** The first shown element with these words as its text or label. */
const find = (words) =>
  until(() => screen.queryAllByText(words)[0] ?? screen.queryAllByLabelText(words)[0]);

const playingCount = () => [...players].filter(({ playing }) => playing).length;

beforeAll(async () => {
  render(<ExpoRoot context={context} location="/" />);
  // Answers from the server arrive when they will, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  fireEvent.press(await find('Enter as a demo cook'));
  await find('For You');
  const { items } = await call(getFeed, { feed: 'following', cursor: null });
  post = items.find(({ recipe, durationSec }) => recipe && durationSec);
});

afterAll(async () => {
  screen.unmount();
  queryClient.clear();
  await terminate(firestore);
});

afterEach(async () => {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
  await find('For You');
});

it('plays one video on Home, and none once it is left', async () => {
  expect(await until(playingCount)).toBe(1);
  fireEvent.press(await find('Profile'));
  await until(() => playingCount() === 0);
});

it.each(Object.keys(expectedScreens))('opens %s', async (route) => {
  const { id, shows } = expectedScreens[route](post);
  router.navigate(route.replace(/\[.+]/, id));
  await until(() => screen.queryAllByText('For You').length === 0);
  expect(await find(shows)).toBeTruthy();
});

it('offers pushes on a phone that has not been asked yet', async () => {
  router.navigate('/inbox');
  expect(await find(translate('notification.pushOffer'))).toBeTruthy();
});

it('shows a filter in an iPhone’s viewfinder, and names it on Android', async () => {
  router.navigate('/camera');
  fireEvent.press(await find('Style'));
  fireEvent.press(await find('Mono'));
  const isTint = ({ props }) => StyleSheet.flatten(props.style)?.mixBlendMode === 'saturation';
  const isTinted = () =>
    screen.UNSAFE_root.findAll((view) => view.type === 'View' && isTint(view)).length > 0;
  const isNamed = () => screen.queryByText('Shown in the next step: Mono') !== null;
  await until(() => isTinted() || isNamed());
  expect([isTinted(), isNamed()]).toEqual([Platform.OS === 'ios', Platform.OS === 'android']);
});

it('has a row for every route behind sign-in', () => {
  const routes = context
    .keys()
    .filter((file) => file.startsWith('./(app)/') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect(['/', ...Object.keys(expectedScreens)].sort()).toEqual(routes.sort());
});
