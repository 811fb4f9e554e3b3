import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressButton } from '../../../test/support/renderApp';
import {
  FAILURE,
  PROPOSAL,
  delayReply,
  renderWithNotes,
} from '../../../test/support/renderWithNotes';

describe('Rewrite all', () => {
  function openBatch() {
    return pressButton('Rewrite this day');
  }

  test('one Undo reverts proposals that were accepted singly and together', async () => {
    const { listDescriptions } = await renderWithNotes(['fix nav', 'call']);
    await openBatch();
    fireEvent.press(screen.getAllByRole('button', { name: 'Accept' })[0]);
    await advanceTime();
    await pressButton('Accept all');
    expect(listDescriptions()).toEqual([PROPOSAL, PROPOSAL]);

    await pressButton('Undo');

    expect(listDescriptions()).toEqual(['fix nav', 'call']);
  });

  test('Accept all closes the sheet when no note remains', async () => {
    await renderWithNotes(['fix nav', 'call']);
    await openBatch();

    await pressButton('Accept all');

    expect(screen.queryByRole('heading', { name: 'Rewrite all' })).toBeNull();
  });

  test('Accept all keeps the sheet open when a proposal needs review', async () => {
    await renderWithNotes(['fix PROJ-12', 'call']);
    await openBatch();

    await pressButton('Accept all');

    expect(screen.getByRole('heading', { name: 'Rewrite all' })).toBeOnTheScreen();
  });

  test('Accept all leaves out a proposal that changes a fact', async () => {
    const { listDescriptions } = await renderWithNotes(['fix PROJ-12', 'call']);
    await openBatch();

    await pressButton('Accept all');

    expect(listDescriptions()).toEqual(['fix PROJ-12', PROPOSAL]);
  });

  test('Accept all leaves out a note that was edited meanwhile', async () => {
    const { listDescriptions, editDescription } = await renderWithNotes(['fix nav', 'call']);
    await openBatch();
    await editDescription('user1_0', 'other work');

    await pressButton('Accept all');

    expect(listDescriptions()).toEqual(['other work', PROPOSAL]);
  });

  test('Try again requests only the note that failed', async () => {
    const { handleRequest } = await renderWithNotes(['fix nav', 'call']);
    handleRequest.mockReturnValueOnce(FAILURE);
    await openBatch();

    await pressButton('Try again');

    expect(handleRequest.mock.calls).toMatchObject([
      [{ text: 'fix nav' }],
      [{ text: 'call' }],
      [{ text: 'fix nav' }],
    ]);
  });

  test('closing the sheet sends no more requests', async () => {
    const { handleRequest } = await renderWithNotes(['fix nav', 'call']);
    handleRequest.mockImplementation(delayReply(PROPOSAL, 1000));
    await openBatch();

    await pressButton('Close');
    await advanceTime(5000);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});

describe("a client's unbilled entries", () => {
  test.each([
    ['', true, 'No work note of yours to rewrite'],
    ['fix nav', false, 'Rewrite needs a connection'],
  ])(
    'with the note %j and isOnline %j, Rewrite all is disabled and says why',
    async (note, isOnline, reason) => {
      const { services } = await renderWithNotes([note]);
      await navigateTo('ClientDetail', { clientId: 'client1' });

      await act(async () => services.connectivity.setOnline(isOnline));

      expect(screen.getByRole('button', { name: 'Rewrite all' })).toBeDisabled();
      expect(screen.getByText(reason)).toBeOnTheScreen();
    },
  );
});
