import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useStore } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device, Scene } from '@/api/generated';
import { DiscardGuard } from '@/components/discard-guard';
import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import {
  Banner,
  Card,
  FieldMessage,
  FormFooter,
  getErrorText,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { useSetpointLimits } from '@/features/climate/hooks/use-setpoint-limits';
import { DeleteSceneButton } from '@/features/scenes/components/delete-scene-button';
import { DeviceSources } from '@/features/scenes/components/device-sources';
import { SceneIconField } from '@/features/scenes/components/scene-icon-field';
import { SettingList } from '@/features/scenes/components/setting-list';
import {
  captureSettings,
  clampSetpoints,
  parseActions,
  type SettingsEditorProps,
} from '@/features/scenes/device-settings';
import type { EditorItem } from '@/features/scenes/editor-items';
import type { SceneData } from '@/features/scenes/hooks/use-scene-data';
import { type SceneFormValues, useSceneForm } from '@/features/scenes/hooks/use-scene-form';
import { useIsOnline } from '@/lib/connection';
import type { RootStackParamList } from '@/lib/navigation';

function buildDefaultValues(
  scene: Scene | undefined,
  devices: Device[],
  zoneId: string | undefined,
): SceneFormValues {
  if (scene) {
    return { name: scene.name, icon: scene.icon, settings: parseActions(scene.actions) };
  }
  const zoneDevices = devices.filter((device) => device.zoneId === zoneId);
  return { name: '', icon: 'lightbulb', settings: captureSettings(zoneDevices) };
}

type SceneEditorProps = RootStackParamList['SceneEditor'] & SceneData;

/** Edits the scene `sceneId`, or a new scene that starts from the current state of `zoneId`. */
export function SceneEditor({ siteId, sceneId, zoneId, scenes, zones, devices }: SceneEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<EditorItem>>(null);
  const scene = scenes.find(({ id }) => id === sceneId);
  // Both are read once, so that live events never replace the draft.
  const [initialScene] = useState(scene);
  const [defaultValues] = useState(() => buildDefaultValues(scene, devices, zoneId));
  const [isDeleted, setIsDeleted] = useState(false);
  const setpointLimits = useSetpointLimits(siteId);
  const form = useSceneForm({
    siteId,
    sceneId: scene?.id,
    devices,
    setpointLimits,
    defaultValues,
    onSaved: () => {
      showToast({ title: t('scenes.editor.saved') });
      navigation.goBack();
    },
  });
  const submissionCount = useStore(form.store, (state) => state.submissionAttempts);

  // Field errors are in the list's header, which may have scrolled out of view.
  useEffect(() => listRef.current?.scrollToTop({ animated: true }), [submissionCount]);

  // An effect, because `<DiscardGuard>` must unmount before the screen closes.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function renderList(editorProps: SettingsEditorProps, error: string | undefined) {
    const header = (
      <View className="gap-3">
        {sceneId && !scene && !isDeleted && (
          <Banner tone="warning" message={t('scenes.editor.deletedElsewhere')} />
        )}
        <Card className="flex-row items-start gap-3">
          <form.Field name="icon">
            {(field) => <SceneIconField value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
          <View className="flex-1">
            <form.AppField name="name">
              {(field) => (
                <field.TextField
                  label={t('scenes.editor.name')}
                  placeholder={t('scenes.editor.namePlaceholder')}
                  autoCapitalize="sentences"
                  autoComplete="off"
                  returnKeyType="done"
                />
              )}
            </form.AppField>
          </View>
        </Card>
        <View>
          <DeviceSources {...editorProps} />
          <FieldMessage error={error} />
        </View>
      </View>
    );
    return <SettingList ref={listRef} header={header} {...editorProps} />;
  }

  return (
    <>
      <ScreenHeader
        title={t(sceneId ? 'scenes.editor.title' : 'scenes.create')}
        onBack={navigation.goBack}
        action={
          initialScene && (
            <DeleteSceneButton
              scene={initialScene}
              zones={zones}
              onDeleted={() => setIsDeleted(true)}
            />
          )
        }
      />
      <form.Field name="settings">
        {({ state, handleChange }) =>
          renderList(
            {
              zones,
              devices,
              settings: clampSetpoints(state.value, setpointLimits),
              onChange: handleChange,
            },
            getErrorText(state.meta),
          )
        }
      </form.Field>
      <FormFooter>
        <form.AppForm>
          {isOnline ? <FormErrorBanner form={form} /> : <OfflineBanner />}
          <form.SubmitButton label={t('scenes.editor.save')} isDisabled={!isOnline} />
        </form.AppForm>
      </FormFooter>
      {!isDeleted && <DiscardGuard form={form} />}
    </>
  );
}
