import { useState } from 'react';

import type { Zone, ZoneMode } from '@/api/generated';
import { useCommand } from '@/features/commands/hooks/use-command';
import { ModePicker } from '@/features/zones/components/mode-picker';
import { ZONE_MODES } from '@/features/zones/zone-modes';
import { useIsOnline } from '@/lib/connection';

export function ModeSelector({ zone }: { zone: Zone }) {
  const isOnline = useIsOnline();
  const { sendCommand, isPending } = useCommand();
  const [unconfirmedMode, setUnconfirmedMode] = useState<ZoneMode | null>(null);
  const pendingMode = isPending ? unconfirmedMode : null;

  // The zone confirms the mode. Its command stays pending until the last device responds.
  if (unconfirmedMode === zone.mode) {
    setUnconfirmedMode(null);
  }

  function requestMode(mode: ZoneMode) {
    setUnconfirmedMode(mode);
    sendCommand({ zoneId: zone.id, action: 'mode', value: { mode } });
  }

  return (
    <ModePicker
      variant="card"
      modes={ZONE_MODES}
      value={pendingMode ?? zone.mode}
      onChange={requestMode}
      isLoading={pendingMode !== null}
      isDisabled={pendingMode !== null || !isOnline}
    />
  );
}
