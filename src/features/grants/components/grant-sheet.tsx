import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoorGrant } from '@/api/generated';
import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, Sheet, Skeleton } from '@/components/ui';
import { useDoors } from '@/features/access/hooks/use-doors';
import { DeleteGrantButton } from '@/features/grants/components/delete-grant-button';
import { GrantDoorsField } from '@/features/grants/components/grant-doors-field';
import { GrantTermsFields } from '@/features/grants/components/grant-terms-fields';
import type { GrantHolder } from '@/features/grants/grant-terms';
import { useGrantForm } from '@/features/grants/hooks/use-grant-form';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';
import { getTimezoneCity } from '@/features/sites/timezones';
import { useIsOnline } from '@/lib/connection';

function NoDoorsState({ onAddDoor }: { onAddDoor: () => void }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      artwork={<DeviceImage type="door" size={120} />}
      title={t('grants.noDoors.title')}
      message={t('grants.noDoors.message')}
      action={{ label: t('grants.noDoors.action'), icon: 'plus', onPress: onAddDoor }}
    />
  );
}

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
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { timezone } = useSiteClock(siteId);
  const doorsQuery = useDoors(siteId);
  const doors = doorsQuery.data ?? [];
  const form = useGrantForm({ siteId, holder, grant, doors, onSaved: onClose });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const doorCount = useStore(form.store, (state) => state.values.deviceIds.length);
  const hasForm = grant !== undefined || doors.length > 0;

  useEffect(() => {
    if (isOpen) {
      form.reset();
    }
  }, [form, isOpen]);

  function openAddDevice() {
    onClose();
    navigation.navigate('AddDevice', { siteId });
  }

  const footer = (
    <form.AppForm>
      {isOnline ? <FormErrorBanner form={form} /> : <OfflineBanner />}
      <View className="flex-row gap-3">
        {grant && (
          <DeleteGrantButton
            siteId={siteId}
            grant={grant}
            holderName={holderName}
            onDeleted={onClose}
          />
        )}
        <form.SubmitButton
          label={grant ? t('common.save') : t('grants.form.submit', { count: doorCount })}
          isDisabled={!isOnline}
          className="flex-1"
        />
      </View>
    </form.AppForm>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={grant?.doorName ?? t('grants.give')}
      subtitle={t('grants.form.subtitle', { name: holderName, city: getTimezoneCity(timezone) })}
      isDirty={isDirty}
      footer={hasForm && footer}
    >
      {hasForm ? (
        <>
          {!grant && <GrantDoorsField form={form} doors={doors} />}
          <GrantTermsFields form={form} siteId={siteId} />
        </>
      ) : (
        <QueryView query={doorsQuery} skeleton={<Skeleton className="h-64" />}>
          {() => <NoDoorsState onAddDoor={openAddDevice} />}
        </QueryView>
      )}
    </Sheet>
  );
}
