import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Zone } from '@/api/generated';
import { showToast, useDebouncedDraft } from '@/components/ui';
import { useUpdateZone } from '@/features/zones/hooks/use-zone-mutations';
import { useIsOnline } from '@/lib/connection';
import { playErrorHaptic } from '@/lib/haptics';

type AutomationSettings = Pick<
  Zone,
  'luxTarget' | 'daylightHarvest' | 'vacancyTimeoutMin' | 'learnFromOccupancy'
>;

/**
 * Saves a zone's automation settings. `settings` includes the unsaved changes until their request
 * settles, and a failure is reported even after the caller unmounts.
 */
export function useAutomationSettings(zone: Zone) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutateAsync, variables, isPending } = useUpdateZone();

  function reportFailure(error: unknown) {
    playErrorHaptic();
    showToast({
      title: t('automation.saveFailed'),
      message: getErrorMessage(error),
      tone: 'danger',
    });
  }

  const { draft, stageChanges, commitChanges } = useDebouncedDraft<AutomationSettings>((body) => {
    mutateAsync({ path: { zoneId: zone.id }, body }).catch(reportFailure);
  });
  const pendingChanges = isPending ? variables.body : undefined;
  const settings: AutomationSettings = { ...zone, ...pendingChanges, ...draft };

  return { settings, stageChanges, commitChanges, isPending, isDisabled: isPending || !isOnline };
}
