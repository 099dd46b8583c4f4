import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { createCommand, type Zone } from '@/api/generated';
import { listZonesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { showToast } from '@/components/ui';

/** A mode applies when the server accepts its command, so the device results are not awaited. */
async function setManualMode(zones: Zone[]): Promise<void> {
  for (const { id: zoneId } of zones) {
    await createCommand({
      body: { id: randomUUID(), zoneId, action: 'mode', value: { mode: 'manual' } },
      throwOnError: true,
    });
  }
}

type ManualModeSheetProps = { siteId: string; zones: Zone[]; isOpen: boolean; onClose: () => void };

export function ManualModeSheet({ siteId, zones, isOpen, onClose }: ManualModeSheetProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: setManualMode,
    onSuccess: () => {
      showToast({ title: t('energyPolicy.measurement.started'), tone: 'success' });
      onClose();
    },
    onSettled: () => void queryClient.invalidateQueries(listZonesOptions({ path: { siteId } })),
  });
  const armedNames = zones.filter(({ mode }) => mode === 'antitheft').map(({ name }) => name);
  const paragraphs: string[] = [t('energyPolicy.measurement.confirmMessage')];
  if (armedNames.length > 0) {
    paragraphs.push(
      t('energyPolicy.measurement.antitheftWarning', { names: armedNames.join(', ') }),
    );
  }

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('energyPolicy.measurement.confirmTitle')}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('energyPolicy.measurement.confirm')}
      confirmVariant="primary"
      onConfirm={() => mutation.mutate(zones)}
      mutation={mutation}
    />
  );
}
