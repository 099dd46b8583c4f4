import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';

const STEP_ICONS = {
  power: 'power-plug-outline',
  network: 'ethernet',
  restart: 'restart',
  serial: 'barcode',
} as const;
const STEPS_BY_STATUS = {
  offline: ['power', 'network', 'restart'],
  waiting: ['power', 'network', 'serial'],
} as const;

export function GatewayHelpCard({ status }: { status: keyof typeof STEPS_BY_STATUS }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          {t('settings.gateway.help.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t(`settings.gateway.help.${status}`)}
        </Text>
      </View>
      {STEPS_BY_STATUS[status].map((step) => (
        <View key={step} className="flex-row items-center gap-3">
          <IconTile icon={STEP_ICONS[step]} tone="warning" />
          <Text className="flex-1">{t(`settings.gateway.help.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
