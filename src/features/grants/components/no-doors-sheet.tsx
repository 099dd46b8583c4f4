import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/list-skeleton';
import { QueryView } from '@/components/query-view';
import { DeviceImage, EmptyState, Sheet } from '@/components/ui';
import { useDoors } from '@/features/access/hooks/use-doors';

type NoDoorsSheetProps = {
  siteId: string;
  title: string;
  subtitle: string;
  isOpen: boolean;
  onClose: () => void;
};

/** Replaces the grant form while the site's doors are loading, failed to load or are empty. */
export function NoDoorsSheet({ siteId, ...sheetProps }: NoDoorsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doorsQuery = useDoors(siteId);

  function openAddDevice() {
    sheetProps.onClose();
    navigation.navigate('AddDevice', { siteId, type: 'door' });
  }

  return (
    <Sheet {...sheetProps}>
      <QueryView query={doorsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => (
          <EmptyState
            artwork={<DeviceImage type="door" size={120} />}
            title={t('grants.noDoors.title')}
            message={t('grants.noDoors.message')}
            action={{ label: t('grants.noDoors.action'), icon: 'plus', onPress: openAddDevice }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
