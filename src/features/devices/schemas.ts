import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Gateway } from '@/api/generated';
import { DEVICE_TYPES } from '@/features/devices/device-types';
import { getSerialKind, normalizeSerial } from '@/features/devices/serials';
import { createNameSchema } from '@/features/sites/name-schema';

const STREAM_URL_PATTERN = /^https?:\/\/\S+$/i;
const RTSP_URL_PATTERN = /^rtsps?:/i;

const serialSchema = z.string().overwrite(normalizeSerial);

/** Returns an error message if one of `gateways` has the normalized `serial`. */
export function getDuplicateGatewayError(
  serial: string,
  gateways: Gateway[],
  t: TFunction,
): string | undefined {
  const duplicate = gateways.find((gateway) => gateway.serial === serial);
  return duplicate && t('devices.gateway.alreadyAdded', { name: duplicate.name });
}

export function createGatewaySchema(gateways: Gateway[], t: TFunction) {
  return z.object({
    serial: serialSchema
      .refine(
        (serial) => getSerialKind(serial) === 'gateway',
        t('errors.codes.invalid_gateway_serial'),
      )
      .superRefine((serial, context) => {
        const message = getDuplicateGatewayError(serial, gateways, t);
        if (message) {
          context.addIssue({ code: 'custom', message });
        }
      }),
    name: createNameSchema(t),
  });
}

export function createStreamUrlSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .refine((url) => !RTSP_URL_PATTERN.test(url), {
      error: t('devices.form.rtspUnsupported'),
      abort: true,
    })
    .regex(STREAM_URL_PATTERN, t('errors.codes.invalid_stream_url'));
}

export function createDeviceSerialSchema(t: TFunction) {
  return serialSchema
    .refine((serial) => getSerialKind(serial) !== null, t('errors.codes.invalid_serial'))
    .refine((serial) => getSerialKind(serial) !== 'gateway', t('devices.device.wrongKind'));
}

export function createDeviceSchema(t: TFunction) {
  return z
    .object({
      serial: createDeviceSerialSchema(t),
      type: z.enum(DEVICE_TYPES),
      name: createNameSchema(t),
      zoneId: z.string().min(1, t('devices.form.zoneRequired')),
      gatewayId: z.string(),
      streamUrl: z.string().trim(),
    })
    .superRefine(({ type, streamUrl }, context) => {
      const message = createStreamUrlSchema(t).safeParse(streamUrl).error?.issues[0]?.message;
      if (type === 'camera' && message) {
        context.addIssue({ code: 'custom', path: ['streamUrl'], message });
      }
    })
    .transform(({ streamUrl, ...device }) =>
      device.type === 'camera' ? { ...device, streamUrl } : device,
    );
}

export type DeviceFormValues = z.input<ReturnType<typeof createDeviceSchema>>;
