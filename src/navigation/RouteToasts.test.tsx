import { screen } from '@testing-library/react-native';

import { navigateTo, openTab, pressButton, renderApp } from '../../test/support/renderApp';
import { ToastHost } from '../components/App/ToastHost';

async function showToast() {
  await renderApp();
  await openTab('Reports');
  await pressButton('Export CSV');
}

/** The region is only a layout container, so it has no role or label to query. */
function getToastRegion() {
  return screen.UNSAFE_getByType(ToastHost).findByType('View');
}

test('a toast on a tab stays clear of the tab bar', async () => {
  await showToast();

  expect(getToastRegion()).toHaveStyle({ bottom: 76, right: 16 });
});

test('a toast on the timeline stays clear of the floating buttons', async () => {
  await showToast();

  await openTab('Timeline');

  expect(getToastRegion()).toHaveStyle({ bottom: 76, right: 88 });
});

test('a toast moves to the bottom edge when a screen is pushed', async () => {
  await showToast();

  await navigateTo('CsvImport');

  expect(getToastRegion()).toHaveStyle({ bottom: 20, right: 16 });
});

test("a toast moves to the top, clear of a sheet's actions", async () => {
  await showToast();

  await navigateTo('ProjectEditor', {});

  expect(getToastRegion()).toHaveStyle({ top: 8 });
});

test("a toast leaves a tall sheet's Close button uncovered", async () => {
  await showToast();

  await navigateTo('ProjectEditor', {});

  const [, column] = getToastRegion().findAllByType('View');
  expect(column).toHaveStyle({ paddingRight: 44 });
});
