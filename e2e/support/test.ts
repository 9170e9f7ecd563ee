import { expect, test as baseTest } from '@playwright/test';

type Fixtures = {
  /** Console warnings, console errors and uncaught errors. Any that remain fail the test. */
  consoleProblems: string[];
};

export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', webError => problems.push(String(webError.error().stack)));
      context.on('console', message => {
        // The browser reports each failed request, also those that the app expects and handles.
        const isNetworkMessage = /^(Failed to load resource|WebSocket connection)/.test(
          message.text(),
        );
        if (['warning', 'error'].includes(message.type()) && !isNetworkMessage) {
          problems.push(message.text());
        }
      });
      await runTest(problems);
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
