import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessLogFilters } from '@/api/cache';
import type { AccessEvent, Membership } from '@/api/generated';
import { OptionSheet } from '@/components/ui';
import { DateRangeSheet } from '@/features/access/components/date-range-sheet';
import { ExportLogButton } from '@/features/access/components/export-log-button';
import { FilterChip } from '@/features/access/components/filter-chip';
import { formatDateRange } from '@/features/access/date-range';
import { useDoors } from '@/features/access/hooks/use-doors';
import { PersonPickerSheet } from '@/features/people/components/person-picker-sheet';
import { useCanManageSite } from '@/features/sites/hooks/use-site';
import { useSiteClock } from '@/features/sites/hooks/use-site-clock';

// A forced opening has no person, so it is never part of an occupant's history.
const OCCUPANT_RESULTS = ['granted', 'denied'] as const;
const MANAGER_RESULTS = [...OCCUPANT_RESULTS, 'forced'] as const;

type FilterName = 'door' | 'person' | 'result' | 'dates';

type AccessLogToolbarProps = {
  siteId: string;
  filters: AccessLogFilters;
  /** An event that matches `filters`. It names a door or a person that is known only by id. */
  latestEvent: AccessEvent | undefined;
  onChange: (changes: AccessLogFilters) => void;
};

export function AccessLogToolbar({
  siteId,
  filters,
  latestEvent,
  onChange,
}: AccessLogToolbarProps) {
  const { t } = useTranslation();
  const { today } = useSiteClock(siteId);
  const canManageSite = useCanManageSite(siteId);
  const { data: doors = [] } = useDoors(siteId);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const [personName, setPersonName] = useState<string>();
  const doorName = doors.find(({ id }) => id === filters.deviceId)?.name ?? latestEvent?.doorName;
  const results = canManageSite ? MANAGER_RESULTS : OCCUPANT_RESULTS;

  if (filters.userId && !personName && latestEvent?.personName) {
    setPersonName(latestEvent.personName);
  }

  function getChipProps(name: FilterName) {
    return { label: t(`access.filters.${name}`), onPress: () => setOpenFilter(name) };
  }

  function getSheetProps(name: FilterName) {
    return { isOpen: openFilter === name, onClose: () => setOpenFilter(null) };
  }

  function selectPerson(person: Membership | null) {
    setOpenFilter(null);
    setPersonName(person?.displayName);
    onChange({ userId: person?.userId ?? undefined });
  }

  return (
    <View className="flex-row items-start pb-2">
      <View className="flex-1 flex-row flex-wrap gap-x-1.5 pr-1 pl-4">
        <FilterChip
          {...getChipProps('door')}
          value={filters.deviceId && (doorName ?? t('access.filters.removedDoor'))}
          onClear={() => onChange({ deviceId: undefined })}
        />
        {canManageSite && (
          <FilterChip
            {...getChipProps('person')}
            value={filters.userId && (personName ?? t('access.filters.onePerson'))}
            onClear={() => selectPerson(null)}
          />
        )}
        <FilterChip
          {...getChipProps('result')}
          value={filters.result && t(`access.results.${filters.result}`)}
          onClear={() => onChange({ result: undefined })}
        />
        <FilterChip
          {...getChipProps('dates')}
          value={formatDateRange(filters, today, t)}
          onClear={() => onChange({ firstDate: undefined, lastDate: undefined })}
        />
      </View>
      {canManageSite && (
        <View className="pr-4">
          <ExportLogButton siteId={siteId} filters={filters} />
          <PersonPickerSheet
            {...getSheetProps('person')}
            siteId={siteId}
            title={t('access.filters.person')}
            selectedUserId={filters.userId}
            onSelect={selectPerson}
          />
        </View>
      )}
      <OptionSheet
        {...getSheetProps('door')}
        title={t('access.filters.door')}
        options={[
          { value: '', label: t('access.filters.allDoors') },
          ...doors.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.deviceId ?? ''}
        onChange={(deviceId) => onChange({ deviceId: deviceId || undefined })}
      />
      <OptionSheet
        {...getSheetProps('result')}
        title={t('access.filters.result')}
        options={[
          { value: '', label: t('access.filters.allResults') },
          ...results.map((value) => ({ value, label: t(`access.results.${value}`) })),
        ]}
        value={filters.result ?? ''}
        onChange={(result) => onChange({ result: result || undefined })}
      />
      <DateRangeSheet
        {...getSheetProps('dates')}
        value={filters}
        today={today}
        onChange={onChange}
      />
    </View>
  );
}
