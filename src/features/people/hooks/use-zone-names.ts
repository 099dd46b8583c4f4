import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Zone } from '@/api/generated';
import { listZonesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Option } from '@/components/ui';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

function selectZoneNames(zones: Zone[]): Record<string, string> {
  return Object.fromEntries(zones.map((zone) => [zone.id, zone.name]));
}

/** Returns zone names by id. Unlike `useZones`, it does not re-render on sensor readings. */
export function useZoneNames(siteId: string): Record<string, string> | undefined {
  return useQuery({ ...listZonesOptions({ path: { siteId } }), select: selectZoneNames }).data;
}

/** Returns the props of a zone picker, in which the value `''` means no zone. */
export function useZonePickerProps(siteId: string) {
  const { t } = useTranslation();
  const options: Option[] = [
    { value: '', label: t('people.zone.none') },
    ...Object.entries(useZoneNames(siteId) ?? {}).map(([value, label]) => ({ value, label })),
  ];
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  return { options, searchPlaceholder: isSearchable ? t('people.zone.search') : undefined };
}
