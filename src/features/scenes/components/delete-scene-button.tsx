import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeScene } from '@/api/cache';
import type { Scene, Zone } from '@/api/generated';
import { deleteSceneMutation } from '@/api/generated/@tanstack/react-query.gen';
import { MutationConfirmSheet } from '@/components/mutation-confirm-sheet';
import { IconButton, showToast } from '@/components/ui';
import { useSchedules } from '@/features/schedules/hooks/use-schedules';
import { formatScheduleWindow } from '@/features/schedules/schedule-window';

type DeleteSceneButtonProps = { scene: Scene; zones: Zone[]; onDeleted: () => void };

export function DeleteSceneButton({ scene, zones, onDeleted }: DeleteSceneButtonProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const { data: schedules } = useSchedules(scene.siteId);
  const deleteScene = useMutation({
    ...deleteSceneMutation(),
    onSuccess: () => {
      setIsOpen(false);
      onDeleted();
      removeScene(queryClient, scene.siteId, scene.id);
      showToast({ title: t('scenes.delete.done') });
    },
  });
  const scheduleLines = schedules
    ?.filter(({ sceneId }) => sceneId === scene.id)
    .map((schedule) => {
      const zoneName = zones.find(({ id }) => id === schedule.zoneId)?.name;
      return [zoneName, formatScheduleWindow(schedule, t)].filter(Boolean).join(' · ');
    });
  const message = scheduleLines
    ? t('scenes.delete.message', {
        count: scheduleLines.length,
        schedules: scheduleLines.join('\n'),
      })
    : t('scenes.delete.unknownSchedules');

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('scenes.delete.label', { name: scene.name })}
        onPress={() => setIsOpen(true)}
      />
      <MutationConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('scenes.delete.title', { name: scene.name })}
        message={message}
        confirmLabel={t('scenes.delete.action')}
        mutation={deleteScene}
        onConfirm={() => deleteScene.mutate({ path: { sceneId: scene.id } })}
      />
    </>
  );
}
