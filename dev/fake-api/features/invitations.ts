import type { InvitationPreview, Site } from '@/api/generated';

import { insertEntity } from '../entities';
import type { FakeData, Routes } from '../types';
import { buildSite } from './sites';

export function buildInvitationPreview(
  overrides: Partial<InvitationPreview> = {},
): InvitationPreview {
  return {
    siteId: 'site-invited',
    siteName: 'Riverside Tower',
    inviterName: 'Minh Nguyen',
    email: 'alex@example.com',
    role: 'occupant',
    hasAccount: true,
    ...overrides,
  };
}

export function insertInvitedSite(data: FakeData): Site {
  const { siteId, siteName, role } = buildInvitationPreview();
  return insertEntity(data.sites, buildSite({ id: siteId, name: siteName, role, summary: null }));
}

export const invitationRoutes: Routes = {
  previewInvitation: {
    method: 'post',
    url: '/invitations/preview',
    handleRequest: () => buildInvitationPreview(),
  },
  acceptInvitation: {
    method: 'post',
    url: '/invitations/accept',
    handleRequest: (_request, data) => insertInvitedSite(data),
  },
};
