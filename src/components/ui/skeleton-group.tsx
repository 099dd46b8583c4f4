import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Presents the skeletons in `children` to screen readers as one loading indicator. */
export function SkeletonGroup(props: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation();

  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}
