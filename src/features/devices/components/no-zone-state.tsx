import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useSite } from '@/features/sites/hooks/use-site';
import { ZoneFormSheet } from '@/features/zones/components/zone-form-sheet';
import { useCreateZone } from '@/features/zones/hooks/use-zone-mutations';
import { useIsOnline } from '@/lib/connection';

export function NoZoneState({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: site } = useSite(siteId);
  const createZone = useCreateZone();
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <>
      <EmptyState
        title={t('devices.noZone.title')}
        message={t('devices.noZone.message')}
        action={{
          icon: 'plus',
          label: t('zones.add'),
          isDisabled: !isOnline,
          onPress: () => setIsFormOpen(true),
        }}
      />
      <ZoneFormSheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        title={t('zones.form.createTitle')}
        submitLabel={t('zones.form.create')}
        defaultValues={{ name: '', artwork: site?.artwork ?? 'office' }}
        onSubmit={(body) => createZone.mutateAsync({ path: { siteId }, body })}
      />
    </>
  );
}
