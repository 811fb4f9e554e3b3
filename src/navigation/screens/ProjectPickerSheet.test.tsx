import { screen } from '@testing-library/react-native';

import { buildProject } from '../../../test/support/documents';
import { openEditor } from '../../../test/support/openEditor';
import { pressButton, typeText } from '../../../test/support/renderApp';

describe('project picker', () => {
  async function typeNewProjectName(name) {
    await pressButton('Project, No project');
    await pressButton('New project');
    await typeText('Project name', name);
  }

  test('New project creates a project in an unused colour and picks it', async () => {
    const { getEntry, tables } = await openEditor({}, { projects: [buildProject()] });

    await typeNewProjectName(' Branding ');
    await pressButton('Create project');
    await pressButton('Save');

    expect(tables.projects.get(getEntry().project_id)).toMatchObject({
      name: 'Branding',
      color: '#f97316',
    });
  });

  test('New project offers the existing project for a repeated name', async () => {
    await openEditor({}, { projects: [buildProject()] });

    await typeNewProjectName('WEBSITE');
    await pressButton('Use existing project');

    expect(screen.getByRole('button', { name: 'Project, Website' })).toBeOnTheScreen();
  });

  test('New project creates no 11th project on Free', async () => {
    const projects = Array.from({ length: 10 }, (_, index) =>
      buildProject({ id: `project${index}` }),
    );
    const { tables } = await openEditor({}, { projects });

    await typeNewProjectName('Branding');
    await pressButton('Create project');

    expect(tables.projects.list()).toHaveLength(10);
  });

  test('Keep editing keeps the typed name when New project is closed', async () => {
    await openEditor();
    await typeNewProjectName('Branding');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Branding');
  });

  test('Discard changes returns from New project to the list', async () => {
    await openEditor();
    await typeNewProjectName('Branding');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });

  test('closing New project without a name returns to the list at once', async () => {
    await openEditor();
    await typeNewProjectName('');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });

  test('New project is hidden from a member', async () => {
    await openEditor({}, { plan: 'team', role: 'member' });

    await pressButton('Project, No project');

    expect(screen.queryByRole('button', { name: 'New project' })).not.toBeOnTheScreen();
  });
});
