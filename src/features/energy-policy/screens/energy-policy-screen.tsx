import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryView } from '@/components/query-view';
import {
  Banner,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { MeasurementCard } from '@/features/energy-policy/components/measurement-card';
import { PolicyEditor } from '@/features/energy-policy/components/policy-editor';
import { PolicySummary } from '@/features/energy-policy/components/policy-summary';
import { type PolicyData, usePolicyData } from '@/features/energy-policy/hooks/use-policy-data';
import { useSite } from '@/features/sites/hooks/use-site';
import type { RootScreenProps } from '@/lib/navigation';

function PolicySkeleton() {
  return (
    <ScreenScrollView>
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-44 rounded-card" />
        <Skeleton className="h-56 rounded-card" />
        <Skeleton className="h-44 rounded-card" />
      </SkeletonGroup>
    </ScreenScrollView>
  );
}

function PolicyContent({ site, report, zones, onSaved }: PolicyData & { onSaved: () => void }) {
  const { t } = useTranslation();
  if (!site?.energyPolicy) {
    return null;
  }

  const canEdit = site.role === 'owner';
  const measurementCard = (
    <MeasurementCard siteId={site.id} report={report} zones={zones} canEdit={canEdit} />
  );

  return canEdit ? (
    <PolicyEditor
      siteId={site.id}
      policy={site.energyPolicy}
      meters={report.meters}
      measurementCard={measurementCard}
      onSaved={onSaved}
    />
  ) : (
    <ScreenScrollView>
      <OfflineBanner />
      <Banner tone="info" icon="lock-outline" message={t('energyPolicy.readOnly')} />
      <PolicySummary policy={site.energyPolicy} report={report} />
      {report.baseline.origin !== 'entered' && measurementCard}
    </ScreenScrollView>
  );
}

export function EnergyPolicyScreen({ navigation, route }: RootScreenProps<'EnergyPolicy'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const { data: site } = useSite(siteId);
  const query = usePolicyData(siteId);

  return (
    <Screen>
      <ScreenHeader
        title={t('energyPolicy.title')}
        subtitle={site?.name}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<PolicySkeleton />}>
        {(data) => <PolicyContent {...data} onSaved={navigation.goBack} />}
      </QueryView>
    </Screen>
  );
}
