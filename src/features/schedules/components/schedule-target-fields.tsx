import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { getErrorText, SegmentedControl } from '@/components/ui';
import { SceneField } from '@/features/schedules/components/scene-field';
import type { ScheduleForm } from '@/features/schedules/hooks/use-schedule-form';
import { TARGET_TYPES } from '@/features/schedules/schemas';
import { ModePicker } from '@/features/zones/components/mode-picker';
import { ZONE_MODES } from '@/features/zones/zone-modes';

type ScheduleTargetFieldsProps = { form: ScheduleForm; siteId: string; onCreateScene: () => void };

export function ScheduleTargetFields({ form, siteId, onCreateScene }: ScheduleTargetFieldsProps) {
  const { t } = useTranslation();
  const targetType = useStore(form.store, (state) => state.values.targetType);
  const options = TARGET_TYPES.map((value) => ({
    value,
    label: t(`schedules.form.targetTypes.${value}`),
  }));

  return (
    <>
      <form.Field name="targetType">
        {({ state, handleChange }) => (
          <SegmentedControl
            label={t('schedules.form.targetType')}
            options={options}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="targetMode">
        {({ state, handleChange }) =>
          targetType === 'mode' && (
            <ModePicker modes={ZONE_MODES} value={state.value} onChange={handleChange} />
          )
        }
      </form.Field>
      <form.Field name="sceneId">
        {({ state, handleChange }) =>
          targetType === 'scene' && (
            <SceneField
              siteId={siteId}
              value={state.value}
              onChange={handleChange}
              error={getErrorText(state.meta)}
              onCreateScene={onCreateScene}
            />
          )
        }
      </form.Field>
    </>
  );
}
