import { useMutation } from '@tanstack/react-query';
import { toFormData } from 'axios';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { uploadPhoto, type User } from '@/api/generated';
import { deletePhotoMutation } from '@/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/components/ui';
import { useStoreProfile } from '@/features/account/hooks/use-store-profile';
import { type UploadFile, useAdapters } from '@/platform';

const UPLOAD_TIMEOUT_MS = 60_000;

type PhotoActions = { choosePhoto: () => void; removePhoto: () => void; isPending: boolean };

async function sendPhoto(photo: UploadFile): Promise<User> {
  const response = await uploadPhoto({
    // The generated client knows only Blob, and would serialize a React Native file as JSON.
    body: { photo: photo as Blob },
    bodySerializer: () => toFormData({ photo }, new FormData()),
    timeout: UPLOAD_TIMEOUT_MS,
    throwOnError: true,
  });
  return response.data;
}

export function usePhotoActions(): PhotoActions {
  const { t } = useTranslation();
  const { pickPhoto } = useAdapters();
  const storeProfile = useStoreProfile();

  function showError(error: unknown) {
    showToast({
      tone: 'danger',
      title: t('account.photo.failed'),
      message: getErrorMessage(error),
    });
  }

  const replacement = useMutation({
    mutationFn: async () => {
      const photo = await pickPhoto();
      if (photo) {
        storeProfile(await sendPhoto(photo));
      }
    },
    onError: showError,
  });
  const removal = useMutation({
    ...deletePhotoMutation(),
    onSuccess: () => storeProfile({ photoPath: null }),
    onError: showError,
  });

  return {
    choosePhoto: () => replacement.mutate(),
    removePhoto: () => removal.mutate({}),
    isPending: replacement.isPending || removal.isPending,
  };
}
