import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { storeDevices } from '@/api/cache';
import { getErrorMessage } from '@/api/errors';
import type { Device, DiscoveredDevice } from '@/api/generated';
import {
  addDevicesMutation,
  listDiscoveredDevicesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  Banner,
  Button,
  ListItemFrame,
  SectionHeader,
  SelectField,
  toggleValue,
  useContentPadding,
} from '@/components/ui';
import { DiscoveredDeviceRow } from '@/features/devices/components/discovered-device-row';
import { buildDeviceInputs, getAddressKey } from '@/features/devices/discovered-devices';
import { useZoneOptions } from '@/features/zones/hooks/use-zone-options';
import { useIsOnline } from '@/lib/connection';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';

type DiscoveredDevicePickerProps = {
  siteId: string;
  initialZoneId?: string;
  entries: DiscoveredDevice[];
  devices: Device[];
  onAdded: (devices: Device[]) => void;
};

function useAddDevices(siteId: string, onAdded: (devices: Device[]) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    ...addDevicesMutation(),
    onSuccess: (devices) => {
      storeDevices(queryClient, siteId, devices);
      onAdded(devices);
    },
    // Also after an error: one entry that another user has added fails the whole batch.
    onSettled: () =>
      queryClient.invalidateQueries(listDiscoveredDevicesOptions({ path: { siteId } })),
  });
}

export function DiscoveredDevicePicker({
  siteId,
  initialZoneId = '',
  entries,
  devices,
  onAdded,
}: DiscoveredDevicePickerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  const zoneOptions = useZoneOptions(siteId);
  const addDevices = useAddDevices(siteId, onAdded);
  const [zoneId, setZoneId] = useState(initialZoneId);
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const selectedEntries = entries.filter((entry) => selectedKeys.includes(getAddressKey(entry)));
  const count = selectedEntries.length;
  const isAllSelected = count === entries.length;
  const selectAllAction = {
    label: t(isAllSelected ? 'devices.discovered.clear' : 'devices.discovered.selectAll'),
    onPress: () => setSelectedKeys(isAllSelected ? [] : entries.map(getAddressKey)),
  };

  function submitSelection() {
    const body = { devices: buildDeviceInputs(selectedEntries, zoneId, devices, t) };
    addDevices.mutate({ path: { siteId }, body });
  }

  return (
    <>
      <View className="flex-1 px-4 pb-3">
        <FlashList
          data={entries}
          keyExtractor={getAddressKey}
          renderItem={({ item, index }) => (
            <ListItemFrame isFirst={index === 0} isLast={index === entries.length - 1}>
              <DiscoveredDeviceRow
                entry={item}
                isSelected={selectedEntries.includes(item)}
                onToggle={() => setSelectedKeys((keys) => toggleValue(keys, getAddressKey(item)))}
              />
            </ListItemFrame>
          )}
          ListHeaderComponent={
            <View className="gap-3 pb-3">
              {entries.some(({ type }) => type === 'light') && (
                <Banner message={t('devices.discovered.relayWarning')} />
              )}
              <SectionHeader
                title={t('devices.discovered.selection', { count, total: entries.length })}
                action={selectAllAction}
              />
            </View>
          }
          {...refreshProps}
        />
      </View>
      <View className="gap-3" style={contentPadding}>
        {addDevices.error && <Banner tone="danger" message={getErrorMessage(addDevices.error)} />}
        <SelectField
          label={t('devices.form.zone')}
          placeholder={t('devices.form.zonePlaceholder')}
          options={zoneOptions}
          value={zoneId}
          onChange={setZoneId}
        />
        <Button
          label={t('devices.discovered.add', { count })}
          isLoading={addDevices.isPending}
          isDisabled={!isOnline || count === 0 || !zoneId}
          onPress={submitSelection}
        />
      </View>
    </>
  );
}
