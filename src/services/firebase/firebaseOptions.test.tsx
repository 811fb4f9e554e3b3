import { readFirebaseOptions } from './firebaseOptions';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key1',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project1',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app1',
};

beforeEach(() => {
  Object.assign(process.env, SETTINGS);
});

test('readFirebaseOptions returns the project that the environment names', () => {
  expect(readFirebaseOptions()).toEqual({ apiKey: 'key1', projectId: 'project1', appId: 'app1' });
});

test.each(Object.keys(SETTINGS))('readFirebaseOptions names %s when it is missing', (name) => {
  delete process.env[name];

  expect(readFirebaseOptions).toThrow(`Environment variable ${name} is not set; see .env.example`);
});

test('readFirebaseOptions refuses a variable that was left empty', () => {
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';

  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID is not set');
});
