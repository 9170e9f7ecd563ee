import { createLogger } from './createLogger';

test("logs an error's class without its message", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  createLogger().logError('saveMedication', new TypeError('Metformin'));

  expect(warn.mock.calls).toEqual([['saveMedication failed: TypeError']]);
});
