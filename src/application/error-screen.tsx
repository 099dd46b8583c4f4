import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenScrollView, ZoneArtwork } from '@/components/ui';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          artwork={<ZoneArtwork kind="lobby" width={264} level={0} />}
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{
            label: t('errors.crash.restart'),
            icon: 'restart',
            onPress: resetErrorBoundary,
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
