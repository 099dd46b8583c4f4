import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { storeAlert } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import type { Alert } from '@/api/generated';
import { acknowledgeAlertMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button, showToast } from '@/components/ui';
import { useAlertTitle } from '@/features/alerts/hooks/use-alert-title';
import { useIsOnline } from '@/lib/connection';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

export function AcknowledgeButton({ alert, className }: { alert: Alert; className: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const title = useAlertTitle(alert);
  const isOnline = useIsOnline();
  const mutation = useMutation({
    ...acknowledgeAlertMutation(),
    onSuccess: (updatedAlert) => {
      playSuccessHaptic();
      storeAlert(queryClient, updatedAlert);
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
      accessibilityHint={title}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() => mutation.mutate({ path: { alertId: alert.id } })}
      className={className}
    />
  );
}
