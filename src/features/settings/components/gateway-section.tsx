import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { IconTile, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useGateways } from '@/features/devices/hooks/use-gateways';
import { GatewayRow } from '@/features/settings/components/gateway-row';
import { useIsOnline } from '@/lib/connection';

export function GatewaySection({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const gatewaysQuery = useGateways(siteId);

  return (
    <>
      <SectionHeader title={t('settings.gateways.title')} />
      <QueryView query={gatewaysQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(gateways) => (
          <ListGroup>
            {gateways.map((gateway) => (
              <GatewayRow
                key={gateway.id}
                gateway={gateway}
                onPress={() =>
                  navigation.navigate('GatewayDetail', { siteId, gatewayId: gateway.id })
                }
              />
            ))}
            <ListRow
              leading={<IconTile icon="plus" />}
              title={t('devices.gateway.add')}
              subtitle={gateways.length === 0 ? t('settings.gateways.empty') : undefined}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('AddGateway', { siteId })}
            />
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
