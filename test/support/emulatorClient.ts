import { disconnectFromEmulators } from './emulatorAccounts';

// Jest tests import the emulator helpers from here, so that their connections are closed.
export * from './emulatorAccounts';

afterAll(disconnectFromEmulators);
