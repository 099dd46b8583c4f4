import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Zone, ZoneSuggestions } from '@/api/generated';
import { Banner, Button, Card, showToast, Text } from '@/components/ui';
import { CardHeading } from '@/features/occupancy/components/card-heading';
import { TimeoutComparison } from '@/features/occupancy/components/timeout-comparison';
import { useUpdateZone } from '@/features/zones/hooks/use-zone-mutations';
import { useIsOnline } from '@/lib/connection';

type TimeoutSuggestionCardProps = { zone: Zone; suggestions: ZoneSuggestions };

/** Keeps the comparison visible, without Apply, once the zone has the suggested timeout. */
export function TimeoutSuggestionCard({ zone, suggestions }: TimeoutSuggestionCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateZone = useUpdateZone();
  const minutes = suggestions.suggestedTimeoutMin;
  if (minutes === null) {
    return null;
  }

  const isApplied = minutes === zone.vacancyTimeoutMin;
  const applyTimeout = () =>
    updateZone.mutate(
      { path: { zoneId: zone.id }, body: { vacancyTimeoutMin: minutes } },
      { onSuccess: () => showToast({ title: t('occupancy.timeout.applied', { minutes }) }) },
    );

  return (
    <Card className="gap-3">
      <CardHeading
        icon={isApplied ? 'timer-check-outline' : 'timer-outline'}
        tone={isApplied ? 'success' : 'warning'}
        title={t(`occupancy.timeout.${isApplied ? 'bestTitle' : 'title'}`, { minutes })}
        subtitle={t('occupancy.timeout.evidence', { count: suggestions.historyDays })}
      />
      <TimeoutComparison suggestions={suggestions} currentTimeoutMin={zone.vacancyTimeoutMin} />
      <Text variant="caption" color="muted">
        {t('occupancy.timeout.hint')}
      </Text>
      {!isApplied && (
        <>
          {updateZone.isError && (
            <Banner tone="danger" message={getErrorMessage(updateZone.error)} />
          )}
          <Button
            size="small"
            label={t('occupancy.timeout.apply', { minutes })}
            onPress={applyTimeout}
            isLoading={updateZone.isPending}
            isDisabled={!isOnline}
          />
        </>
      )}
    </Card>
  );
}
