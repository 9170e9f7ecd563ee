const { findDevModules } = require('./findDevModules');

test('finds only the modules inside the dev directory of the project', () => {
  const sources = ['/app/dev/fakes/billing.ts', '/app/devices.ts', '/app/node_modules/a/dev/b.js'];

  expect(findDevModules({ sources }, '/app')).toEqual(['/app/dev/fakes/billing.ts']);
});
