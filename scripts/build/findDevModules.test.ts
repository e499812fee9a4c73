import {findDevModules} from './findDevModules';

test('finds dev modules by absolute and by relative path', () => {
  const paths = ['/app/dev/seed/testLogins.ts', 'dev/addresses.ts', '/app/src/app/App.tsx'];

  expect(findDevModules(paths, '/app')).toEqual([
    '/app/dev/seed/testLogins.ts',
    'dev/addresses.ts',
  ]);
});

test("ignores a library's own dev directory", () => {
  expect(findDevModules(['/app/node_modules/library/dev/index.js'], '/app')).toEqual([]);
});
