import { useTranslation } from 'react-i18next';

import type { InvitationBatch, Membership, SkippedAddress } from '@/api/generated';
import { Banner, Button, SectionHeader, Sheet } from '@/components/ui';
import { GrantSheet } from '@/features/grants/components/grant-sheet';
import { InvitationCode } from '@/features/people/components/invitation-code';
import { useEditorState } from '@/lib/use-editor-state';

function SkippedAddresses({ addresses }: { addresses: SkippedAddress[] }) {
  const { t } = useTranslation();
  const reasons = [...new Set(addresses.map(({ reason }) => reason))];

  return (
    <>
      <SectionHeader title={t('people.invite.skipped', { count: addresses.length })} />
      {reasons.map((reason) => (
        <Banner
          key={reason}
          title={t(`people.invite.skipReasons.${reason}`)}
          message={addresses
            .filter((address) => address.reason === reason)
            .map(({ email }) => email)
            .join(', ')}
        />
      ))}
    </>
  );
}

type InviteResultSheetProps = { batch: InvitationBatch; isOpen: boolean; onClose: () => void };

export function InviteResultSheet({ batch, isOpen, onClose }: InviteResultSheetProps) {
  const { t } = useTranslation();
  const grantEditor = useEditorState<Membership>();
  const { invited, skipped } = batch;
  const singleInvitation = invited.length === 1 ? invited[0] : undefined;

  function openGrantSheet(invitation: Membership) {
    onClose();
    grantEditor.openEditor(invitation);
  }

  const footer = (
    <>
      {singleInvitation?.role === 'occupant' && (
        <Button label={t('grants.give')} onPress={() => openGrantSheet(singleInvitation)} />
      )}
      <Button variant="secondary" label={t('people.invite.done')} onPress={() => onClose()} />
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('people.invite.sent', { count: invited.length })}
        subtitle={singleInvitation?.email}
        footer={footer}
      >
        {invited.length > 1 && (
          <Banner
            tone="success"
            icon="email-check-outline"
            message={t('people.invite.sentMessage')}
          />
        )}
        {skipped.length > 0 && <SkippedAddresses addresses={skipped} />}
        {singleInvitation && <InvitationCode invitation={singleInvitation} />}
      </Sheet>
      {grantEditor.item && (
        <GrantSheet
          siteId={grantEditor.item.siteId}
          holder={{ membershipId: grantEditor.item.id }}
          holderName={grantEditor.item.displayName}
          isOpen={grantEditor.isOpen}
          onClose={grantEditor.closeEditor}
        />
      )}
    </>
  );
}
