import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { buildProject } from '../../../test/support/documents';
import { advanceTime, navigateTo, openTab, renderApp } from '../../../test/support/renderApp';
import { navigationRef } from '../navigationRef';
import { SIGNED_IN_LINKING, SIGNED_OUT_LINKING } from './linkingOptions';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));

async function receiveLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
  await advanceTime();
}

function getCurrentPath() {
  return SIGNED_IN_LINKING.getPathFromState(navigationRef.getRootState());
}

test('a link that launches the app opens its screen', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('daystint://projects/project1');

  await renderApp({ projects: [buildProject()] });

  expect(screen.getByText('Website')).toBeOnTheScreen();
});

test("Back from a link that launched the app opens its screen's tab", async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('daystint://projects/project1');
  await renderApp({ projects: [buildProject()] });

  act(() => navigationRef.goBack());
  await advanceTime();

  expect(getCurrentPath()).toBe('/projects');
});

test('a link to an unknown project shows a message', async () => {
  await renderApp();

  await receiveLink('daystint://projects/unknown');

  expect(screen.getByText(/^This project/)).toBeOnTheScreen();
});

test('an unknown link leaves a phone on its screen', async () => {
  await renderApp();

  await receiveLink('daystint://oauthredirect?code=1');

  expect(getCurrentPath()).toBe('/timeline');
});

test('the path of a tab holds its parameters', async () => {
  await renderApp();

  await openTab('Reports', { from: '2027-01-01', to: '2027-01-31' });

  expect(getCurrentPath()).toBe('/reports?from=2027-01-01&to=2027-01-31');
});

test('a sheet keeps the path of the screen under it', async () => {
  await renderApp({ projects: [buildProject()] });
  await navigateTo('ProjectDetail', { projectId: 'project1' });

  await navigateTo('RewriteEditor', { original: 'private note', proposal: 'Private note.' });

  expect(getCurrentPath()).toBe('/projects/project1');
});

test('a sheet without a screen under it has the root path', () => {
  const state = { routes: [{ name: 'Choice', params: { title: 'Delete?' } }] };

  expect(SIGNED_IN_LINKING.getPathFromState(state)).toBe('/');
});

test('a restored prompt closes when no caller waits for it', async () => {
  await renderApp();

  await navigateTo('Choice', { title: 'Delete?', choices: [], promptId: -1 });

  expect(screen.queryByText('Delete?')).toBeNull();
});

test('a repeated query parameter parses to its last value', async () => {
  await renderApp();

  await receiveLink('daystint://reports/entries?projectId=first&projectId=second');

  expect(navigationRef.getCurrentRoute().params).toEqual({ projectId: 'second' });
});

test('the path of a signed-out screen omits the e-mail address', () => {
  const { getPathFromState, config } = SIGNED_OUT_LINKING;
  const state = { routes: [{ name: 'SignUp', params: { email: 'ada@example.com' } }] };

  expect(getPathFromState(state, config)).toBe('/sign-up');
});
