import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_USER, buildClient } from '../../../test/support/documents';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { openTestStore } from '../../../test/support/testStore';

function answerCall(services, name, data) {
  services.functions.handlers[name] = () => ({ status: 'ok', data });
}

function acceptCode(services, isPasswordReset = false) {
  answerCall(services, 'issueMagicCode', { status: 'sent' });
  answerCall(services, 'verifyMagicCode', {
    status: 'verified',
    token: TEST_USER.email,
    isPasswordReset,
  });
}

/** Launches signed out, with the address of `TEST_USER` typed and their workspace on the device. */
async function launchSignedOut() {
  const { services } = await openTestStore({ services: createFakeServices(null) });
  const sessionStore = await launchApp(services);
  await typeText('E-mail', ' User1@Example.com ');
  return { services, getStatus: () => sessionStore.getState().session.status };
}

describe('sign-in', () => {
  test('opens the workspace for an address with spaces and capitals', async () => {
    const { getStatus } = await launchSignedOut();

    await typeText('Password', 'correct horse');
    await pressButton('Sign in');

    expect(getStatus()).toBe('ready');
  });

  test('shows an error at each invalid field', async () => {
    await launchSignedOut();

    await typeText('E-mail', 'user1');
    await pressButton('Sign in');

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  test.each([
    ['wrongCredentials', "That e-mail address or password isn't right."],
    ['unavailable', "Couldn't sign in, try again"],
  ])('explains %s and keeps the input', async (reason, expectedMessage) => {
    const { services } = await launchSignedOut();
    jest.spyOn(services.auth, 'signIn').mockResolvedValue({ status: 'failed', reason });

    await typeText('Password', 'wrong horse');
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong horse');
  });

  test('sends one request when the return key is pressed twice', async () => {
    const { services } = await launchSignedOut();
    jest.spyOn(services.auth, 'signIn');
    await typeText('Password', 'correct horse');

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();

    expect(services.auth.signIn).toHaveBeenCalledTimes(1);
  });

  test('reveals the password on request', async () => {
    await launchSignedOut();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

test('sign-up refuses a password of seven characters', async () => {
  await launchSignedOut();
  await pressButton('Create an account');

  await typeText('Password', '1234567');
  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent('A password needs at least 8 characters');
});

test('password reset sends a link to the address typed at sign-in', async () => {
  await launchSignedOut();
  await pressButton('Forgot password?');

  await pressButton('Send reset link');

  expect(screen.getByText(/If user1@example.com has an account/)).toBeOnTheScreen();
});

describe('code sign-in', () => {
  async function signInWithCode() {
    await pressButton('Use a one-time code');
    await pressButton('Send code');
    await typeText('Code', '123 456');
    await pressButton('Sign in');
  }

  test('opens the workspace for a code pasted with a space', async () => {
    const { services, getStatus } = await launchSignedOut();
    acceptCode(services);

    await signInWithCode();

    expect(getStatus()).toBe('ready');
  });

  test.each([
    ['wrongCode', "That code isn't right. Check it and try again."],
    ['expiredCode', 'That code has expired. Send a new one.'],
    ['usedCode', 'That code has already been used. Send a new one.'],
    ['attemptLimit', 'A code allows 5 attempts. Send a new one.'],
  ])('explains %s', async (status, expectedMessage) => {
    const { services } = await launchSignedOut();
    answerCall(services, 'issueMagicCode', { status: 'sent' });
    answerCall(services, 'verifyMagicCode', { status });

    await signInWithCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('says that the password was reset before it signs in', async () => {
    const { services, getStatus } = await launchSignedOut();
    acceptCode(services, true);

    await signInWithCode();
    expect(screen.getByRole('alert')).toHaveTextContent(/Your password was reset/);
    await pressButton('Continue');

    expect(getStatus()).toBe('ready');
  });

  test('needs no new code when the sign-in after an accepted one fails', async () => {
    const { services, getStatus } = await launchSignedOut();
    acceptCode(services);
    jest
      .spyOn(services.auth, 'signInWithToken')
      .mockResolvedValueOnce({ status: 'failed', reason: 'unavailable' });
    await signInWithCode();
    answerCall(services, 'verifyMagicCode', { status: 'usedCode' });

    await pressButton('Sign in');

    expect(getStatus()).toBe('ready');
  });
});

describe('Settings', () => {
  test('Sign out returns to sign-in', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('Sign out is refused with a reason while edits cannot be saved', async () => {
    const { services, store } = await renderApp();
    await openTab('Settings');
    services.storage.shouldFailWrite = () => true;
    await act(() =>
      store.getState().putDocuments([{ collection: 'clients', document: buildClient() }]),
    );

    await pressButton('Sign out');

    expect(screen.getByText(/You're still signed in/)).toBeOnTheScreen();
  });

  test('a code marks the address as verified', async () => {
    const { services } = await renderApp();
    acceptCode(services);
    await openTab('Settings');

    await pressButton('Verify e-mail address');
    await pressButton('Send code');
    await typeText('Code', '123456');
    await pressButton('Verify');

    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function requestDeletion(response) {
    const { services } = await renderApp();
    // Reanimated must register the timeline's frame callback before the timeline unmounts.
    await advanceTime(100);
    answerCall(services, 'deleteAccount', response);
    await openTab('Settings');
    await pressButton('Delete account');
    fireEvent(screen.getByLabelText("I know this can't be undone"), 'valueChange', true);
    await pressButton('Delete my account');
    return services;
  }

  test('names the workspace that still has members', async () => {
    await requestDeletion({ status: 'workspaceHasMembers', workspaceNames: ['Studio'] });

    expect(screen.getByRole('alert')).toHaveTextContent(/Studio\. Remove its members first/);
  });

  test('continues after the password when the sign-in is not recent', async () => {
    const services = await requestDeletion({ status: 'recentSignInRequired' });
    answerCall(services, 'deleteAccount', { status: 'deleted' });

    await typeText('Password', 'correct horse');
    await pressButton('Confirm');

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  test('leaves no key of the user after the app has closed their workspace', async () => {
    const services = await requestDeletion({ status: 'deleted' });

    await advanceTime(60_000);

    expect(await services.storage.getAllKeys()).toEqual(['daystint/session']);
  });
});
