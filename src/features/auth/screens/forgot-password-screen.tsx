import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { requestPasswordResetMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button, showToast, ZoneArtwork } from '@/components/ui';
import { AuthHeading } from '@/features/auth/components/auth-heading';
import { AuthLayout } from '@/features/auth/components/auth-layout';
import { ResetPasswordForm } from '@/features/auth/components/reset-password-form';
import { ResetRequestForm } from '@/features/auth/components/reset-request-form';
import { useArtworkWidth } from '@/features/auth/hooks/use-artwork-width';
import type { RootScreenProps } from '@/lib/navigation';

const MAX_ARTWORK_WIDTH = 200;
const CODE_STEP_CONTENT_HEIGHT = 580;

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const artworkWidth = useArtworkWidth(CODE_STEP_CONTENT_HEIGHT, MAX_ARTWORK_WIDTH);
  const resendCode = useMutation({
    ...requestPasswordResetMutation(),
    onSuccess: () =>
      showToast({ title: t('auth.reset.resent'), message: t('auth.reset.spamHint') }),
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });

  return (
    <>
      <AuthHeading
        artwork={<ZoneArtwork kind="lobby" width={artworkWidth} hasHalo />}
        title={t('auth.reset.codeTitle')}
        subtitle={t('auth.reset.codeSubtitle', { email })}
      />
      <ResetPasswordForm email={email} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="card"
          size="small"
          className="grow"
          label={t('auth.reset.resend')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate({ body: { email } })}
        />
        <Button
          variant="card"
          size="small"
          className="grow"
          label={t('auth.reset.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

export function ForgotPasswordScreen({ route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function openCodeStep(submittedEmail: string) {
    setEmail(submittedEmail);
    setStep('code');
  }

  return (
    <AuthLayout>
      {step === 'code' ? (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} />
      ) : (
        <>
          <AuthHeading
            artwork={<ZoneArtwork kind="lobby" width={MAX_ARTWORK_WIDTH} level={0} />}
            title={t('auth.reset.title')}
            subtitle={t('auth.reset.subtitle')}
          />
          <ResetRequestForm defaultEmail={email} onContinue={openCodeStep} />
        </>
      )}
    </AuthLayout>
  );
}
