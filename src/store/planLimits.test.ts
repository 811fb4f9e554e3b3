import { buildProjectCreate, createState } from '../../test/support/changeFixtures';
import { TEST_NOW, buildClient, buildProject } from '../../test/support/documents';
import { DEFAULT_CLIENT_FIELDS } from '../domain/documents/client';

const PROJECT_LIMIT_REFUSAL = { status: 'planRequired', feature: 'unlimitedProjects' };

function buildTenProjects() {
  return Array.from({ length: 10 }, (_, index) => buildProject({ id: `project${index}` }));
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('Free refuses a second active client', async () => {
  const { applyChanges } = await createState({ clients: [buildClient()] });

  const result = applyChanges([
    {
      type: 'create',
      collection: 'clients',
      id: 'new',
      fields: { ...DEFAULT_CLIENT_FIELDS, name: 'Acme' },
    },
  ]);

  expect(result).toEqual({ status: 'planRequired', feature: 'unlimitedClients' });
});

test('Free refuses an eleventh project', async () => {
  const { applyChanges } = await createState({ projects: buildTenProjects() });

  expect(applyChanges([buildProjectCreate()])).toEqual(PROJECT_LIMIT_REFUSAL);
});

test('restoring an archived project cannot pass the Free limit', async () => {
  const { applyChanges } = await createState({
    projects: [...buildTenProjects(), buildProject({ id: 'old', status: 'archived' })],
  });

  expect(
    applyChanges([
      { type: 'update', collection: 'projects', id: 'old', fields: { status: 'active' } },
    ]),
  ).toEqual(PROJECT_LIMIT_REFUSAL);
});

test('undoing a deletion cannot pass the Free limit', async () => {
  const { applyChanges } = await createState({ projects: buildTenProjects() });
  const { inverse } = applyChanges([{ type: 'delete', collection: 'projects', id: 'project1' }]);
  applyChanges([buildProjectCreate()]);

  expect(applyChanges(inverse)).toEqual(PROJECT_LIMIT_REFUSAL);
});

test('a fixed-price project over the limit can be renamed after a downgrade', async () => {
  const { applyChanges } = await createState({
    projects: [...buildTenProjects(), buildProject({ id: 'old', billing: 'fixed' })],
  });

  expect(
    applyChanges([
      { type: 'update', collection: 'projects', id: 'old', fields: { name: 'Rebrand' } },
    ]).status,
  ).toBe('applied');
});

test('Plus refuses fixed billing', async () => {
  const { applyChanges } = await createState({ plan: 'solo_plus' });

  expect(applyChanges([buildProjectCreate({ billing: 'fixed' })])).toEqual({
    status: 'planRequired',
    feature: 'fixedPrice',
  });
});
