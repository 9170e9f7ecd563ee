import { createHomeWidgetStorage } from './createHomeWidgetStorage';
import { NativeHomeWidget } from './specs/NativeHomeWidget';

jest.mock('./specs/NativeHomeWidget', () => ({
  NativeHomeWidget: { takePendingLink: jest.fn(), onPendingLink: jest.fn() },
}));

const native = jest.mocked(NativeHomeWidget);
const EVENT_ID = '886313e1-3b8a-5372-9b90-0c9aee199e5d';

async function subscribeWithLaunchUrl(url) {
  const eventIds = [];
  native.takePendingLink.mockResolvedValueOnce(url);
  createHomeWidgetStorage({ logError: jest.fn() }).subscribeToDoseLinks(id => eventIds.push(id));
  await new Promise(setImmediate);
  return eventIds;
}

test('delivers the link that launched the app', async () => {
  expect(await subscribeWithLaunchUrl(`doseday://dose/${EVENT_ID}`)).toEqual([EVENT_ID]);
});

test('delivers a link that arrives later', async () => {
  const eventIds = await subscribeWithLaunchUrl(null);

  native.takePendingLink.mockResolvedValueOnce(`doseday://dose/${EVENT_ID}`);
  await native.onPendingLink.mock.lastCall[0]();

  expect(eventIds).toEqual([EVENT_ID]);
});

test.each(['doseday://today', 'doseday://dose/', 'doseday://dose/a/b'])('ignores %s', async url => {
  expect(await subscribeWithLaunchUrl(url)).toEqual([]);
});
