import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertKind, AlertState } from '@/api/generated';
import { OfflineBanner } from '@/components/offline-banner';
import { IconButton, Screen, SectionHeader } from '@/components/ui';
import { AlertList } from '@/features/alerts/components/alert-list';
import { KindFilterButton } from '@/features/alerts/components/kind-filter-button';
import { StateFilterChips } from '@/features/alerts/components/state-filter-chips';
import { SiteTabHeader } from '@/features/sites/components/site-tab-header';
import type { SiteTabProps } from '@/lib/navigation';

export function AlertsScreen({ navigation, route }: SiteTabProps<'Alerts'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const [state, setState] = useState<AlertState>('open');
  const [kind, setKind] = useState<AlertKind>();
  const clearKind = () => setKind(undefined);

  return (
    <Screen>
      <SiteTabHeader
        siteId={siteId}
        title={t('alerts.title')}
        actions={
          <>
            <KindFilterButton value={kind} onChange={setKind} />
            <IconButton
              icon="cctv"
              label={t('alerts.cameras')}
              onPress={() => navigation.navigate('Cameras', { siteId })}
            />
          </>
        }
      />
      <View className="gap-2 px-4 pb-1">
        <OfflineBanner />
        <StateFilterChips siteId={siteId} value={state} onChange={setState} />
        {kind && (
          <SectionHeader
            title={t('alerts.filters.onlyKind', { kind: t(`alerts.kinds.${kind}`) })}
            action={{ label: t('alerts.filters.showAll'), onPress: clearKind }}
          />
        )}
      </View>
      {/* The key resets the scroll position when a filter changes. */}
      <AlertList
        key={`${state}:${kind}`}
        siteId={siteId}
        state={state}
        kind={kind}
        onClearKind={clearKind}
        onShowAcknowledged={() => setState('acked')}
      />
    </Screen>
  );
}
