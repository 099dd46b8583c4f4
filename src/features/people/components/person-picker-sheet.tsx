import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Membership } from '@/api/generated';
import { IconTile, SegmentedControl, SheetHeader, SheetModal, PickerRow } from '@/components/ui';
import { PersonAvatar } from '@/features/people/components/person-avatar';
import { PickerList } from '@/features/people/components/picker-list';

const STATUSES = ['active', 'revoked'] as const;

type PersonPickerSheetProps = {
  siteId: string;
  isOpen: boolean;
  onClose: () => void;
  title: string;
  selectedUserId?: string;
  /** Receives null for "Everyone". */
  onSelect: (person: Membership | null) => void;
};

/** Picks one current or former member, and closes on selection. */
export function PersonPickerSheet({
  siteId,
  isOpen,
  onClose,
  title,
  selectedUserId,
  onSelect,
}: PersonPickerSheetProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');

  function selectPerson(person: Membership | null) {
    onClose();
    onSelect(person);
  }

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} isFullHeight>
      <SheetHeader title={title} onClose={onClose} />
      <View className="px-5 pb-3">
        <SegmentedControl
          label={t('people.picker.status')}
          options={STATUSES.map((value) => ({ value, label: t(`people.picker.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PickerList
        siteId={siteId}
        status={status}
        firstRow={
          <PickerRow
            role="radio"
            title={t('people.picker.everyone')}
            leading={
              <View className="px-0.5">
                <IconTile icon="account-group-outline" />
              </View>
            }
            isChecked={selectedUserId === undefined}
            onPress={() => selectPerson(null)}
          />
        }
        renderPerson={(person) => (
          <PickerRow
            role="radio"
            title={person.displayName}
            subtitle={person.email}
            leading={<PersonAvatar person={person} />}
            isChecked={person.userId === selectedUserId}
            onPress={() => selectPerson(person)}
          />
        )}
      />
    </SheetModal>
  );
}
