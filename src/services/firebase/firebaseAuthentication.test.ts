import { signInWithEmailAndPassword } from 'firebase/auth';

import { createFirebaseAuthentication } from './firebaseAuthentication';

jest.mock('firebase/auth', () => ({ signInWithEmailAndPassword: jest.fn() }));
jest.useFakeTimers();

const authentication = createFirebaseAuthentication({});

test('signIn fails as unavailable after 15 seconds without a response', async () => {
  signInWithEmailAndPassword.mockReturnValue(new Promise(() => undefined));
  const handleResult = jest.fn();
  void authentication.signIn('user1@example.com', 'password').then(handleResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleResult).toHaveBeenCalledWith({ status: 'failed', reason: 'unavailable' });
});

test('signIn maps auth/invalid-credential, which the emulator never sends, to wrongCredentials', async () => {
  signInWithEmailAndPassword.mockRejectedValue({ code: 'auth/invalid-credential' });

  const result = await authentication.signIn('user1@example.com', 'password');

  expect(result).toEqual({ status: 'failed', reason: 'wrongCredentials' });
});
