import { useState } from 'react';

import { playSuccessHaptic } from '@/lib/haptics';

type EnrollmentStep =
  | { name: 'scanning' }
  /** `scannedSerial` is null when the user types the serial. */
  | { name: 'editing'; scannedSerial: string | null }
  | { name: 'added'; id: string };

type Enrollment = {
  step: EnrollmentStep;
  showScanner: () => void;
  showForm: (scannedSerial: string | null) => void;
  showResult: (added: { id: string }) => void;
};

/** The steps that adding a gateway and adding a device share. */
export function useEnrollment(): Enrollment {
  const [step, setStep] = useState<EnrollmentStep>({ name: 'scanning' });
  return {
    step,
    showScanner: () => setStep({ name: 'scanning' }),
    showForm: (scannedSerial) => setStep({ name: 'editing', scannedSerial }),
    showResult: ({ id }) => {
      playSuccessHaptic();
      setStep({ name: 'added', id });
    },
  };
}
