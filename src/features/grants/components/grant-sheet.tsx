import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import type { DoorGrant } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { useDoors } from '@/features/access/hooks/use-doors';
import { DeleteGrantButton } from '@/features/grants/components/delete-grant-button';
import { GrantDoorsField } from '@/features/grants/components/grant-doors-field';
import { GrantTermsFields } from '@/features/grants/components/grant-terms-fields';
import { NoDoorsSheet } from '@/features/grants/components/no-doors-sheet';
import type { GrantHolder } from '@/features/grants/grant-terms';
import { useGrantForm } from '@/features/grants/hooks/use-grant-form';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';

type GrantSheetProps = {
  siteId: string;
  holder: GrantHolder;
  holderName: string;
  isOpen: boolean;
  onClose: () => void;
  /** The grant to edit. Without it, the sheet creates one grant for each selected door. */
  grant?: DoorGrant;
};

export function GrantSheet({
  siteId,
  holder,
  holderName,
  isOpen,
  onClose,
  grant,
}: GrantSheetProps) {
  const { t } = useTranslation();
  const { timezone } = useSiteClock(siteId);
  const { data: doors = [] } = useDoors(siteId);
  const form = useGrantForm({ siteId, holder, grant, doors, onSaved: onClose });
  const doorCount = useStore(form.store, (state) => state.values.deviceIds.length);
  const sheetProps = {
    isOpen,
    onClose,
    title: grant?.doorName ?? t('grants.give'),
    subtitle: t('grants.form.subtitle', { name: holderName, city: getTimezoneCity(timezone) }),
  };

  if (!grant && doors.length === 0) {
    return <NoDoorsSheet siteId={siteId} {...sheetProps} />;
  }
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={grant ? t('common.save') : t('grants.form.submit', { count: doorCount })}
      footerAction={
        grant && (
          <DeleteGrantButton
            siteId={siteId}
            grant={grant}
            holderName={holderName}
            onDeleted={onClose}
          />
        )
      }
    >
      {!grant && <GrantDoorsField form={form} doors={doors} />}
      <GrantTermsFields form={form} siteId={siteId} />
    </FormSheet>
  );
}
