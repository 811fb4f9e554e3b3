import { findDevelopmentSources } from './findDevelopmentSources';

test.each(['dev/fakeBilling.ts', 'test/support/documents.ts', 'src/domain/time/days.test.ts'])(
  'findDevelopmentSources reports %s',
  (sourcePath) => {
    expect(findDevelopmentSources(['/index.ts', `/${sourcePath}`], 'index.ts')).toEqual([
      sourcePath,
    ]);
  },
);

test("findDevelopmentSources accepts a package's own dev directory", () => {
  expect(
    findDevelopmentSources(['/index.ts', '/node_modules/example/dev/index.js'], 'index.ts'),
  ).toEqual([]);
});

test('findDevelopmentSources throws when paths are not relative to the repository', () => {
  expect(() => findDevelopmentSources(['/home/app/index.ts'], 'index.ts')).toThrow(
    'sourcePaths lacks entryPoint index.ts',
  );
});
