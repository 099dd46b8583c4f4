import { revalidateLogic } from '@tanstack/react-form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { storeScene } from '@/api/cache';
import { setServerErrors } from '@/api/errors';
import {
  createScene,
  type Device,
  type SceneIcon,
  type SceneInput,
  updateScene,
} from '@/api/generated';
import { useAppForm } from '@/components/ui';
import type { SetpointLimits } from '@/features/climate/setpoint-limits';
import {
  buildActions,
  clampSetpoints,
  type SettingsByDeviceId,
} from '@/features/scenes/device-settings';
import { createNameSchema } from '@/features/sites/name-schema';

export type SceneFormValues = { name: string; icon: SceneIcon; settings: SettingsByDeviceId };

type SceneFormOptions = {
  siteId: string;
  /** The scene to replace. Without it, submitting creates a scene. */
  sceneId: string | undefined;
  devices: Device[];
  setpointLimits: SetpointLimits;
  defaultValues: SceneFormValues;
  onSaved: () => void;
};

export function useSceneForm({
  siteId,
  sceneId,
  devices,
  setpointLimits,
  defaultValues,
  onSaved,
}: SceneFormOptions) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const saveScene = useMutation({
    mutationFn: (body: SceneInput) =>
      sceneId
        ? updateScene({ path: { sceneId }, body, throwOnError: true })
        : createScene({ path: { siteId }, body, throwOnError: true }),
    onSuccess: ({ data }) => storeScene(queryClient, data),
  });
  const schema = z.object({
    name: createNameSchema(t),
    icon: z.custom<SceneIcon>(),
    settings: z
      .custom<SettingsByDeviceId>()
      .refine(
        (settings) => devices.some(({ id }) => id in settings),
        t('scenes.editor.devicesRequired'),
      ),
  });

  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      const { name, icon, settings } = schema.parse(value);
      const actions = buildActions(clampSetpoints(settings, setpointLimits), devices);
      try {
        await saveScene.mutateAsync({ name, icon, actions }, { onSuccess: onSaved });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });
}
