import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertKind } from '@/api/generated';
import { IconButton, OptionSheet } from '@/components/ui';
import { ALERT_KINDS } from '@/features/alerts/alert-kinds';

type KindFilterButtonProps = {
  value: AlertKind | undefined;
  onChange: (kind: AlertKind | undefined) => void;
};

export function KindFilterButton({ value, onChange }: KindFilterButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('alerts.filters.kind');

  return (
    <>
      <IconButton
        icon="filter-variant"
        variant={value ? 'primary' : 'card'}
        label={
          value ? t('alerts.filters.selectedKind', { kind: t(`alerts.kinds.${value}`) }) : title
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[
          { value: '', label: t('alerts.filters.allKinds') },
          ...ALERT_KINDS.map((kind) => ({ value: kind, label: t(`alerts.kinds.${kind}`) })),
        ]}
        value={value ?? ''}
        onChange={(kind) => onChange(kind || undefined)}
      />
    </>
  );
}
