import { useTranslation } from 'react-i18next';

import type { Zone, ZoneSuggestions } from '@/api/generated';
import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { Card, SectionHeader } from '@/components/ui';
import { CardHeading } from '@/features/occupancy/components/card-heading';
import { HistoryProgressCard } from '@/features/occupancy/components/history-progress-card';
import { ScheduleSuggestionCard } from '@/features/occupancy/components/schedule-suggestion-card';
import { TimeoutSuggestionCard } from '@/features/occupancy/components/timeout-suggestion-card';
import { useZoneSuggestions } from '@/features/occupancy/hooks/use-occupancy';

export function SuggestionList({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const suggestionsQuery = useZoneSuggestions(zone.id);

  function renderSuggestions(suggestions: ZoneSuggestions) {
    const { historyDays, minHistoryDays, suggestedTimeoutMin, emptyWindows } = suggestions;
    if (historyDays < minHistoryDays) {
      return <HistoryProgressCard historyDays={historyDays} minHistoryDays={minHistoryDays} />;
    }
    const hasBetterTimeout =
      suggestedTimeoutMin !== null && suggestedTimeoutMin !== zone.vacancyTimeoutMin;

    return (
      <>
        {!hasBetterTimeout && emptyWindows.length === 0 && (
          <Card>
            <CardHeading
              icon="check"
              tone="success"
              title={t('occupancy.suggestions.none.title')}
              subtitle={t('occupancy.suggestions.none.message', { count: historyDays })}
            />
          </Card>
        )}
        <TimeoutSuggestionCard zone={zone} suggestions={suggestions} />
        {emptyWindows.map((window) => (
          <ScheduleSuggestionCard
            key={`${window.days.join()}/${window.start}`}
            zone={zone}
            window={window}
            historyDays={historyDays}
            onApplied={() => void suggestionsQuery.refetch()}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <SectionHeader size="large" title={t('occupancy.suggestions.title')} />
      <QueryView query={suggestionsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {renderSuggestions}
      </QueryView>
    </>
  );
}
