import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/support/renderApp';
import {
  FAILURE,
  PROPOSAL,
  delayReply,
  renderWithNotes,
} from '../../../test/support/renderWithNotes';
import { getGridPoint, longPressAt } from '../../../test/support/timelineGestures';
import { navigationRef } from '../navigationRef';

const NOTE = 'fix nav bug + call';

function openFirstEntry() {
  return navigateTo('EntryEditor', { entryId: 'user1_0' });
}

async function renderEditor(note = NOTE, options = {}) {
  const app = await renderWithNotes([note], options);
  await openFirstEntry();
  return app;
}

async function acceptRewrite() {
  await pressButton('Rewrite');
  await pressButton('Accept');
}

describe('accepting and undoing', () => {
  test('acceptance 6: accepting a rewrite replaces the description, and Undo restores it', async () => {
    const { listDescriptions } = await renderEditor();

    await acceptRewrite();
    await pressButton('Save');
    expect(listDescriptions()).toEqual([PROPOSAL]);

    await pressButton('Undo');
    expect(listDescriptions()).toEqual([NOTE]);
  });

  test('Undo rewrite restores a typed note exactly after the entry is saved and reopened', async () => {
    await renderEditor('');
    await typeText('Description', ' fix  nav\n+ call ');
    await acceptRewrite();
    await pressButton('Save');
    await openFirstEntry();

    await pressButton('Undo rewrite');

    expect(screen.getByLabelText('Description').props.value).toBe(' fix  nav\n+ call ');
  });

  test('Cancel keeps the note after a proposal is shown', async () => {
    await renderEditor();
    await pressButton('Rewrite');
    expect(screen.getByText(PROPOSAL)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(NOTE);
  });

  test('a proposal that drops a ticket id names it and has no plain Accept', async () => {
    await renderEditor('fix PROJ-12');

    await pressButton('Rewrite');

    expect(screen.getByRole('alert')).toHaveTextContent('PROJ-12 is missing');
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('Edit and Accept replace the note with the edited proposal', async () => {
    await renderEditor('fix PROJ-12');
    await pressButton('Rewrite');

    await pressButton('Edit');
    await typeText('Proposal', 'Fixed PROJ-12.');
    await pressButton('Accept');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Fixed PROJ-12.');
  });
});

describe('a selected timeline block', () => {
  test.each([
    ['No note', '', true],
    ['Offline', NOTE, false],
  ])('Rewrite is disabled and reads %j', async (reason, note, isOnline) => {
    const { services } = await renderWithNotes([note]);
    await longPressAt(getGridPoint('10:15'));

    await act(async () => services.connectivity.setOnline(isOnline));

    expect(screen.getByRole('button', { name: reason, disabled: true })).toBeOnTheScreen();
  });

  test('Accept saves the proposal', async () => {
    const { listDescriptions } = await renderWithNotes([NOTE]);
    await longPressAt(getGridPoint('10:15'));

    await acceptRewrite();

    expect(listDescriptions()).toEqual([PROPOSAL]);
  });

  test('Undo after Accept restores the note', async () => {
    const { listDescriptions } = await renderWithNotes([NOTE]);
    await longPressAt(getGridPoint('10:15'));
    await acceptRewrite();

    await pressButton('Undo');

    expect(listDescriptions()).toEqual([NOTE]);
  });

  test('Accept keeps a note that was edited meanwhile', async () => {
    const { listDescriptions, editDescription } = await renderWithNotes([NOTE]);
    await longPressAt(getGridPoint('10:15'));
    await pressButton('Rewrite');
    await editDescription('user1_0', 'other work');

    await pressButton('Accept');

    expect(listDescriptions()).toEqual(['other work']);
  });
});

describe('requests', () => {
  test('Rewrite sends only the note, the style, and the project and task names', async () => {
    const { handleRequest } = await renderEditor();

    await pressButton('Rewrite');

    expect(handleRequest.mock.calls).toEqual([
      [
        {
          workspaceId: 'user1',
          text: NOTE,
          style: 'client_ready',
          projectName: 'Website',
          taskName: 'Checkout',
        },
      ],
    ]);
  });

  test("an admin's choice of style is saved on the client", async () => {
    const { tables } = await renderEditor();
    await pressButton('Rewrite');

    await pressControl('radio', 'Concise');

    expect(tables.clients.get('client1').rewrite_style).toBe('concise');
  });

  test("a member's choice of style applies to their next rewrite", async () => {
    await renderEditor(NOTE, { plan: 'team', role: 'member' });
    await pressButton('Rewrite');
    await pressControl('radio', 'Concise');
    await pressButton('Cancel');

    await pressButton('Rewrite');

    expect(screen.getByRole('radio', { name: 'Concise' })).toBeChecked();
  });

  test('Rewrite reports a failure after 15 s without a reply', async () => {
    const { handleRequest } = await renderEditor();
    handleRequest.mockImplementation(delayReply(PROPOSAL, 20_000));
    await pressButton('Rewrite');

    await advanceTime(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't process, try again");
  });

  test('Try again shows a proposal after a failure', async () => {
    const { handleRequest } = await renderEditor();
    handleRequest.mockReturnValueOnce(FAILURE);
    await pressButton('Rewrite');

    await pressButton('Try again');

    expect(screen.getByText(PROPOSAL)).toBeOnTheScreen();
  });

  test('Rewrite names the daily limit when it is reached', async () => {
    const { handleRequest } = await renderEditor();
    handleRequest.mockReturnValue({ status: 'failed', reason: 'dailyLimitReached' });

    await pressButton('Rewrite');

    expect(screen.getByRole('alert')).toHaveTextContent(/500 AI requests a day/);
  });

  test('a reply is dropped after the user left and edited the note', async () => {
    const { handleRequest } = await renderEditor();
    handleRequest.mockImplementation(delayReply(PROPOSAL, 2000));
    await pressButton('Rewrite');
    await pressButton('Cancel');
    await typeText('Description', 'other work');

    await advanceTime(2000);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('other work');
  });

  test('a reply is dropped after the user chose another style', async () => {
    const { handleRequest } = await renderEditor();
    handleRequest.mockImplementationOnce(delayReply('A late reply.', 2000));
    await pressButton('Rewrite');
    await pressControl('radio', 'Concise');

    await advanceTime(2000);

    expect(screen.getByText(PROPOSAL)).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('Rewrite opens the Paywall below Pro', async () => {
    await renderEditor(NOTE, { plan: 'solo_plus' });

    await pressButton('Rewrite');

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  test('Rewrite is disabled and says why for a blank note', async () => {
    await renderEditor(' ');

    expect(screen.getByRole('button', { name: 'Rewrite' })).toBeDisabled();
    expect(screen.getByText('Write a note to rewrite')).toBeOnTheScreen();
  });

  test('Rewrite is disabled and says why when offline', async () => {
    const { services } = await renderEditor();

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Rewrite' })).toBeDisabled();
    expect(screen.getByText('Rewrite needs a connection')).toBeOnTheScreen();
  });

  test.each([
    ['Allow', 1],
    ['Not now', 0],
  ])('answering the consent sheet with %s sends %i requests', async (answer, requestCount) => {
    const { handleRequest } = await renderEditor(NOTE, { preferences: {} });
    await pressButton('Rewrite');

    await pressButton(answer);

    expect(handleRequest).toHaveBeenCalledTimes(requestCount);
  });

  test('Rewrite asks again after Settings withdraws consent', async () => {
    await renderWithNotes([NOTE]);
    await openTab('Settings');
    fireEvent(screen.getByLabelText('Allow AI features'), 'valueChange', false);
    await openFirstEntry();

    await pressButton('Rewrite');

    expect(screen.getByRole('heading', { name: 'Before you use AI' })).toBeOnTheScreen();
  });
});
