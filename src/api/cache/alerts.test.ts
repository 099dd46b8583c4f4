import { findCachedAlert, storeAlert } from '@/api/cache';
import {
  listAlertsInfiniteQueryKey,
  listSitesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/pages';
import { createQueryClient } from '@/api/query-client';
import { buildAlert, buildSite, SITE_ID } from '@dev/fake-api';

const openAlert = buildAlert();
const ackedAlert = { ...openAlert, state: 'acked', revision: 2 };

let queryClient;

const buildQueryKey = (filters) =>
  listAlertsInfiniteQueryKey({ query: { siteId: SITE_ID, ...filters } });
const getList = (filters) => flattenPages(queryClient.getQueryData(buildQueryKey(filters)));

function setList(filters, results) {
  queryClient.setQueryData(buildQueryKey(filters), {
    pages: [{ results, nextCursor: null }],
    pageParams: [null],
  });
}

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(listSitesQueryKey(), [buildSite()]);
  setList({ state: 'open' }, [openAlert]);
  setList({ state: 'acked' }, []);
});

afterEach(() => queryClient.clear());

it('moves an alert to the list of its new state', () => {
  storeAlert(queryClient, ackedAlert);

  expect(getList({ state: 'open' })).toEqual([]);
  expect(getList({ state: 'acked' })).toEqual([ackedAlert]);
});

it('ignores a lower revision', () => {
  storeAlert(queryClient, { ...openAlert, state: 'cleared', revision: 3 });
  storeAlert(queryClient, ackedAlert);

  expect(getList({ state: 'acked' })).toEqual([]);
});

it.each([{ siteId: 'site-other' }, { kind: 'offline' }])(
  'skips a list filtered by %j',
  (filters) => {
    setList(filters, []);

    storeAlert(queryClient, buildAlert());

    expect(getList(filters)).toEqual([]);
  },
);

it('stores a repeat without invalidating the site list', () => {
  const repeatedAlert = { ...openAlert, count: 2, revision: 2 };

  storeAlert(queryClient, repeatedAlert);

  expect(getList({ state: 'open' })).toEqual([repeatedAlert]);
  expect(queryClient.getQueryState(listSitesQueryKey()).isInvalidated).toBe(false);
});

it('drops every copy of an alert when the user is demoted', () => {
  storeAlert(queryClient, ackedAlert);

  queryClient.setQueryData(listSitesQueryKey(), [buildSite({ role: 'occupant' })]);

  expect(findCachedAlert(queryClient, openAlert.id)).toBeUndefined();
});
