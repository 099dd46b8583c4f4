import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Door, Site } from '@/api/generated';
import { DoorCard } from '@/features/access/components/door-card';
import { FeaturedDoorCard } from '@/features/occupant/components/featured-door-card';
import { describeDoorAccess, findOnlyAllowedDoor } from '@/features/occupant/door-access';
import { useStableDoorId } from '@/features/occupant/hooks/use-stable-door-id';
import { PositioningNotice } from '@/features/positioning/components/positioning-notice';
import { usePosition } from '@/features/positioning/hooks/use-position';
import { findNearestDoor } from '@/features/positioning/nearest-door';
import { useSiteToday } from '@/lib/time';

export function PermittedDoors({ site, doors }: { site: Site; doors: Door[] }) {
  const { t } = useTranslation();
  const today = useSiteToday(site.utcOffsetMinutes);
  const positionWatch = usePosition();
  const nearest = findNearestDoor(doors, positionWatch.position);
  const [isTouched, setIsTouched] = useState(false);
  const isRequestPending = useIsMutating() > 0;
  const isInteracting = isTouched || isRequestPending;
  const nearestDoorId = useStableDoorId(nearest?.doorId, isInteracting);
  const onlyAllowedDoorId = useStableDoorId(findOnlyAllowedDoor(doors)?.id, isInteracting);
  const featuredDoorId = nearestDoorId ?? onlyAllowedDoorId;
  const featuredDoor = doors.find(({ id }) => id === featuredDoorId || doors.length === 1);

  return (
    <>
      <View
        className="gap-3"
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
      >
        {featuredDoor && (
          <FeaturedDoorCard
            key={featuredDoor.id}
            door={featuredDoor}
            idleText={describeDoorAccess(featuredDoor.access, today, t)}
            distanceMeters={
              nearest?.doorId === featuredDoor.id ? nearest.distanceMeters : undefined
            }
          />
        )}
        {doors
          .filter((door) => door !== featuredDoor)
          .map((door) => (
            <DoorCard
              key={door.id}
              door={door}
              idleText={describeDoorAccess(door.access, today, t)}
            />
          ))}
      </View>
      <PositioningNotice doors={doors} watch={positionWatch} />
    </>
  );
}
