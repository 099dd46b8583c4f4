import { useState } from 'react';

import type { CameraStatus } from '@/platform';

export type Camera = {
  status: CameraStatus;
  setStatus: (status: CameraStatus) => void;
  isTorchOn: boolean;
  toggleTorch: () => void;
};

export function useCamera(): Camera {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  return { status, setStatus, isTorchOn, toggleTorch: () => setIsTorchOn(!isTorchOn) };
}
