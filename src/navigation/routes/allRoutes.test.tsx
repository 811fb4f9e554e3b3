import { screen } from '@testing-library/react-native';

import {
  SIGNED_IN_ROUTE_NAMES,
  SIGNED_OUT_BUTTONS,
  getNavigationArguments,
} from '../../../screenshots/routeSamples';
import { createSampleServices } from '../../../screenshots/sampleWorkspace';
import { createFakeServices } from '../../../test/support/fakeServices';
import { launchApp, navigateTo, pressButton } from '../../../test/support/renderApp';
import { navigationRef } from '../navigationRef';

// A render error or a console warning also fails the test.
test.each(SIGNED_IN_ROUTE_NAMES)('%s opens with the sample data', async (name) => {
  await launchApp(await createSampleServices());

  await navigateTo(...getNavigationArguments(name));

  expect(navigationRef.getCurrentRoute().name).toBe(name);
});

test.each(Object.entries(SIGNED_OUT_BUTTONS))(
  '%s covers SignIn after a press on "%s"',
  async (_name, buttonName) => {
    await launchApp(createFakeServices(null));

    await pressButton(buttonName);

    expect(screen.queryByText('Your working day, on one timeline.')).toBeNull();
  },
);
