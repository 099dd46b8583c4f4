import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

/** Closes the focused screen once its zone no longer exists. */
export function useDeletedZoneExit(isZoneDeleted: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (isZoneDeleted) {
        showToast({ title: t('zones.deleted') });
        navigation.goBack();
      }
    }, [isZoneDeleted, navigation, t]),
  );
}
