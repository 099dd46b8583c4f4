import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storeAlert } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import { acknowledgeAlertMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button, showToast } from '@/components/ui';
import { useIsOnline } from '@/lib/connection';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

export function AcknowledgeButton({ alertId, className }: { alertId: string; className: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    ...acknowledgeAlertMutation(),
    onSuccess: (alert) => {
      playSuccessHaptic();
      storeAlert(queryClient, alert);
    },
    onError: (error) => {
      playErrorHaptic();
      const message = getErrorMessage(error);
      showToast({ tone: 'danger', title: t('alerts.acknowledgeFailed'), message });
    },
  });

  return (
    <Button
      variant="inverse"
      size="small"
      label={t('alerts.acknowledge')}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() => mutation.mutate({ path: { alertId } })}
      className={className}
    />
  );
}
