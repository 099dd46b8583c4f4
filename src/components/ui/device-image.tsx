import { Image } from 'expo-image';

import aircon from '@assets/artwork/device-aircon.webp';
import camera from '@assets/artwork/device-camera.webp';
import door from '@assets/artwork/device-door.webp';
import gateway from '@assets/artwork/device-gateway.webp';
import lightOff from '@assets/artwork/device-light-off.webp';
import light from '@assets/artwork/device-light-on.webp';
import lux from '@assets/artwork/device-lux.webp';
import meter from '@assets/artwork/device-meter.webp';
import pir from '@assets/artwork/device-pir.webp';
import temp from '@assets/artwork/device-temp.webp';

const DEVICE_IMAGES = { aircon, camera, door, gateway, light, lux, meter, pir, temp };

type DeviceImageProps = {
  type: keyof typeof DEVICE_IMAGES;
  size: number;
  /** Selects the lit or unlit picture of a light. Other types ignore it. */
  isOn?: boolean;
};

export function DeviceImage({ type, size, isOn = true }: DeviceImageProps) {
  const source = type === 'light' && !isOn ? lightOff : DEVICE_IMAGES[type];

  return (
    <Image aria-hidden source={source} contentFit="contain" style={{ width: size, height: size }} />
  );
}
