import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { AccessLog } from '@/features/access/components/access-log';
import { pressButton, selectOption } from '@/lib/input-test-utils';
import { accountStorage } from '@/lib/storage';
import { renderScreen } from '@/lib/test-utils';
import {
  buildAccessEvent,
  buildApiError,
  buildCommand,
  buildDoor,
  buildMembership,
  SITE_ID,
} from '@dev/fake-api';

const event = buildAccessEvent();
const olderEvent = buildAccessEvent({ personName: 'Tom Becker', at: '2027-01-03T23:59:00+07:00' });
const door = buildDoor({ name: 'Loading bay' });
const member = buildMembership({ displayName: 'Minh Nguyen' });

const getLastQuery = (api) => api.getRequests('listAccessEvents').at(-1).query;
const getTexts = (elements) => elements.map((element) => element.props.children);
const scrollToEnd = () =>
  act(async () => screen.UNSAFE_getByType(FlashList.type).props.onEndReached());

async function renderLog(accessEvents = [event], { filters, prepareApi } = {}) {
  const app = await renderScreen(<AccessLog siteId={SITE_ID} initialFilters={filters} />, {
    data: { accessEvents, doors: [door], memberships: [member] },
    prepareApi,
  });
  await screen.findByText('Today');
  return app;
}

function serveTwoPages(api, secondPageError) {
  api.respond('listAccessEvents', ({ query }) => {
    if (query.cursor && secondPageError) {
      throw secondPageError;
    }
    return query.cursor
      ? { results: [olderEvent], nextCursor: null }
      : { results: [event], nextCursor: 'page-2' };
  });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T14:20:00+07:00') }));

it('groups events by day in site time', async () => {
  const timestamps = ['2027-01-04T00:01:00+07:00', olderEvent.at, '2027-01-01T09:00:00+07:00'];

  await renderLog(timestamps.map((at) => buildAccessEvent({ at })));

  expect(getTexts(screen.getAllByRole('heading'))).toEqual(['Today', 'Yesterday', 'Friday, 1 Jan']);
});

it.each([
  [{}, 'Main entrance · App · 14:02'],
  [{ personName: null, method: 'card' }, 'Card · 14:02'],
  [{ personName: null, method: 'manual' }, 'Key or handle · 14:02'],
  [{ result: 'denied', reason: 'grant_expired' }, 'Access has ended'],
])('describes an event with %j', async (overrides, expectedText) => {
  await renderLog([buildAccessEvent(overrides)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('makes each day header sticky', async () => {
  await renderLog([event, olderEvent]);

  expect(screen.UNSAFE_getByType(FlashList.type).props.stickyHeaderIndices).toEqual([0, 2]);
});

describe('live events', () => {
  it('are inserted once, in time order, if they match the filters', async () => {
    const { socket } = await renderLog([event], {
      filters: { result: 'granted', firstDate: '2027-01-03' },
    });
    const newerEvent = buildAccessEvent({ at: '2027-01-04T14:10:00+07:00' });
    const excludedEvents = [
      buildAccessEvent({ result: 'denied' }),
      buildAccessEvent({ at: '2027-01-02T10:00:00+07:00' }),
    ];

    for (const liveEvent of [...excludedEvents, newerEvent, newerEvent, olderEvent]) {
      await socket.emit('access:event', liveEvent);
    }

    await screen.findByText('Tom Becker');
    const items = screen.UNSAFE_getByType(FlashList.type).props.data;
    expect(items.flatMap((item) => item.entry ?? [])).toEqual([newerEvent, event, olderEvent]);
  });

  it('settle when their command expires', async () => {
    const command = buildCommand({ action: 'open_door', status: 'expired' });
    const { socket } = await renderLog([
      { ...event, commandId: command.id, commandStatus: 'sent' },
    ]);

    await socket.emit('command:update', command);

    expect(await screen.findByText('Granted, but the door did not respond')).toBeOnTheScreen();
  });
});

describe('pagination', () => {
  it('loads the next page and persists no page', async () => {
    await renderLog([], { prepareApi: serveTwoPages });

    await scrollToEnd();

    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
    expect(accountStorage.getString('query-cache')).toContain('listDoors');
    expect(accountStorage.getString('query-cache')).not.toContain('listAccessEvents');
  });

  it('refetches only the first page', async () => {
    const buildPage = () => ({
      results: Array.from({ length: 50 }, () => buildAccessEvent()),
      nextCursor: 'next',
    });
    const { api, socket, queryClient } = await renderLog([], {
      prepareApi: (fakeApi) => fakeApi.respond('listAccessEvents', buildPage),
    });
    await scrollToEnd();
    await waitFor(() => expect(getLastQuery(api)).toEqual({ cursor: 'next' }));

    await socket.connect();

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(getLastQuery(api)).toEqual({});
  });

  it('retries a failed page', async () => {
    const { api } = await renderLog([], {
      prepareApi: (fakeApi) => serveTwoPages(fakeApi, buildApiError(500, 'error')),
    });
    await scrollToEnd();
    await screen.findByText("Couldn't load more.");
    serveTwoPages(api);

    await pressButton('Retry');

    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('combine door, person, result and dates', async () => {
    const { api } = await renderLog();

    for (const [filter, option] of [
      ['Door', 'Loading bay'],
      ['Person', /Minh Nguyen/],
      ['Result', 'Denied'],
    ]) {
      await pressButton(filter);
      await selectOption(option);
    }
    await pressButton('Dates');
    await pressButton('Last 7 days');

    await waitFor(() =>
      expect(getLastQuery(api)).toEqual({
        deviceId: door.id,
        userId: member.userId,
        result: 'denied',
        firstDate: '2026-12-29',
        lastDate: '2027-01-04',
      }),
    );
  });

  it.each(['Clear filters', 'Clear filter: Result'])('are removed by "%s"', async (label) => {
    const { api } = await renderLog();
    api.data.accessEvents = [];
    await pressButton('Result');
    await selectOption('Forced');
    await screen.findByText('No matching entries');

    await pressButton(label);

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each([
    ['kept', '\uFEFF'],
    ['stripped', ''],
  ])('shares one byte order mark when the decoder %s it', async (_name, prefix) => {
    const { api, adapters } = await renderLog([event], { filters: { result: 'granted' } });
    api.respond('exportAccessEvents', ({ query }) => `${prefix}Cửa,${query.result}\r\n`);

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(adapters.shareFile).toHaveBeenCalledWith({
        fileName: 'access-log-2027-01-04.csv',
        mimeType: 'text/csv',
        content: '\uFEFFCửa,granted\r\n',
      }),
    );
  });

  it('explains a refusal', async () => {
    const { api } = await renderLog();
    api.fail('exportAccessEvents', buildApiError(400, 'export_too_large'));

    await pressButton('Export CSV');

    expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
  });
});
