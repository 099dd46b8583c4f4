import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Banner, Button, SelectField, Skeleton } from '@/components/ui';
import { useScenes } from '@/features/scenes/hooks/use-scenes';

type SceneFieldProps = {
  siteId: string;
  value: string;
  onChange: (sceneId: string) => void;
  error: string | undefined;
  onCreateScene: () => void;
};

export function SceneField({ siteId, onCreateScene, ...fieldProps }: SceneFieldProps) {
  const { t } = useTranslation();
  const { data: scenes, error, refetch } = useScenes(siteId);

  if (!scenes) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return error ? (
      <Banner tone="danger" message={getErrorMessage(error)} action={action} />
    ) : (
      <Skeleton className="h-15" />
    );
  }
  if (scenes.length === 0) {
    return (
      <>
        <Banner
          tone={fieldProps.error ? 'danger' : 'secondary'}
          icon="palette-outline"
          message={t('schedules.form.noScenes')}
        />
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('schedules.form.createScene')}
          onPress={onCreateScene}
        />
      </>
    );
  }
  return (
    <SelectField
      label={t('schedules.scene')}
      placeholder={t('schedules.form.scenePlaceholder')}
      options={scenes.map((scene) => ({ value: scene.id, label: scene.name }))}
      {...fieldProps}
    />
  );
}
