import { fireEventAsync, screen } from '@testing-library/react-native';

import type { MembershipDetail } from '@/api/generated';
import { renderApp } from '@/lib/test-utils';
import { type FakeData, SITE_ID } from '@dev/fake-api';

export async function renderPerson(person: MembershipDetail, data: Partial<FakeData> = {}) {
  const app = await renderApp({
    route: { name: 'Person', params: { siteId: SITE_ID, membershipId: person.id } },
    data: { memberships: [person], ...data },
  });
  await screen.findByText('Details');
  return app;
}

/** Faster than a query by role when the whole app is rendered. */
export async function pressText(text: string): Promise<void> {
  await fireEventAsync.press(await screen.findByText(text));
}
