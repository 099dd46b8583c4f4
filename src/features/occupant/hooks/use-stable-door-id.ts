import { useEffect, useState } from 'react';

/** The time for which the layout stays fixed after an interaction, so its outcome can be read. */
const FREEZE_DURATION_MS = 8000;

/**
 * Returns the last defined `doorId`, so that no card moves when it becomes undefined. The result
 * does not change while `isInteracting`, nor for `FREEZE_DURATION_MS` afterwards.
 */
export function useStableDoorId(
  doorId: string | undefined,
  isInteracting: boolean,
): string | undefined {
  const [stableDoorId, setStableDoorId] = useState(doorId);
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
    } else if (doorId && doorId !== stableDoorId) {
      setStableDoorId(doorId);
    }
  }
  return stableDoorId;
}
