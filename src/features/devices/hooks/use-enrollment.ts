import { useState } from 'react';

import { playSuccessHaptic } from '@/lib/haptics';

type Enrollment = {
  /** null while the form is closed. `scannedSerial` is null when the user types the serial. */
  draft: { scannedSerial: string | null } | null;
  /** The id of the gateway or device that the form added last. */
  lastAddedId: string | null;
  openForm: (scannedSerial: string | null) => void;
  closeForm: () => void;
  handleAdded: (added: { id: string }) => void;
};

/** The state that adding a gateway and adding a device share. */
export function useEnrollment(): Enrollment {
  const [draft, setDraft] = useState<Enrollment['draft']>(null);
  const [lastAddedId, setLastAddedId] = useState<string | null>(null);

  return {
    draft,
    lastAddedId,
    openForm: (scannedSerial) => setDraft({ scannedSerial }),
    closeForm: () => setDraft(null),
    handleAdded: ({ id }) => {
      playSuccessHaptic();
      setLastAddedId(id);
      setDraft(null);
    },
  };
}
