import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

const COMMIT_DELAY_MS = 700;

type DebouncedDraft<Values> = {
  /** The changes that are not committed yet. */
  draft: Partial<Values> | undefined;
  /** Merges `changes` into the draft and restarts the delay. */
  stageChanges: (changes: Partial<Values>) => void;
  /** Commits the draft and `changes` immediately. */
  commitChanges: (changes: Partial<Values>) => void;
};

/**
 * Merges rapid changes into one call of `onCommit`. The draft is committed after a pause, on
 * unmount, and when the app leaves the foreground, where timers are suspended.
 */
export function useDebouncedDraft<Values>(
  onCommit: (changes: Partial<Values>) => void,
): DebouncedDraft<Values> {
  const [draft, setDraft] = useState<Partial<Values>>();
  // Cleared synchronously, so that two triggers before the next render commit only once.
  const draftRef = useRef(draft);

  function stageChanges(changes: Partial<Values>) {
    draftRef.current = { ...draftRef.current, ...changes };
    setDraft(draftRef.current);
  }

  function commitChanges(changes: Partial<Values>) {
    onCommit({ ...draftRef.current, ...changes });
    draftRef.current = undefined;
    setDraft(undefined);
  }

  const flushDraft = useEffectEvent(() => {
    if (draftRef.current) {
      commitChanges({});
    }
  });

  useEffect(() => {
    if (!draft) {
      return undefined;
    }
    const timeout = setTimeout(() => flushDraft(), COMMIT_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => flushDraft());
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [draft]);

  useEffect(() => () => flushDraft(), []);

  return { draft, stageChanges, commitChanges };
}
