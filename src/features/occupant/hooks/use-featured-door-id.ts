import { useEffect, useState } from 'react';

/** The time for which the layout stays fixed after an interaction, so its outcome can be read. */
const FREEZE_DURATION_MS = 8000;

/**
 * Returns the last defined `nearestDoorId`, so that a loss of accuracy moves no card. The result
 * does not change while `isInteracting`, nor for `FREEZE_DURATION_MS` afterwards.
 */
export function useFeaturedDoorId(
  nearestDoorId: string | undefined,
  isInteracting: boolean,
): string | undefined {
  const [featuredDoorId, setFeaturedDoorId] = useState(nearestDoorId);
  const [isFrozen, setIsFrozen] = useState(false);

  useEffect(() => {
    if (isInteracting || !isFrozen) {
      return undefined;
    }
    const timer = setTimeout(() => setIsFrozen(false), FREEZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isInteracting, isFrozen]);

  if (!isFrozen) {
    if (isInteracting) {
      setIsFrozen(true);
    } else if (nearestDoorId && nearestDoorId !== featuredDoorId) {
      setFeaturedDoorId(nearestDoorId);
    }
  }
  return featuredDoorId;
}
