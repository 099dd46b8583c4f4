import { revalidateLogic } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { setServerErrors } from '@/api/errors';
import { previewInvitation } from '@/api/generated';
import { FormErrorBanner } from '@/components/form-error-banner';
import { Button, Card, useAppForm, ZoneArtwork } from '@/components/ui';
import { AuthHeading } from '@/features/auth/components/auth-heading';
import { SERIAL_INPUT_PROPS } from '@/features/devices/serial-input-props';
import { InviteScanner } from '@/features/invitations/components/invite-scanner';
import { type Invitation, parseInviteCode } from '@/features/invitations/invite-code';
import { playSelectionHaptic } from '@/lib/haptics';

type InviteCodeFormProps = {
  /** The code from a deep link, which is submitted on mount. */
  linkedCode?: string;
  onFound: (invitation: Invitation) => void;
};

export function InviteCodeForm({ linkedCode = '', onFound }: InviteCodeFormProps) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const schema = z.object({
    inviteCode: z
      .string()
      .transform(parseInviteCode)
      .pipe(z.string(t('invitations.code.invalid'))),
  });

  const form = useAppForm({
    defaultValues: { inviteCode: linkedCode },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        const body = schema.parse(value);
        const response = await previewInvitation({ body, throwOnError: true });
        onFound({ ...response.data, ...body });
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  useEffect(() => {
    if (linkedCode) {
      void form.handleSubmit();
    }
  }, [linkedCode, form]);

  function submitScannedCode(inviteCode: string) {
    if (!form.state.isSubmitting) {
      playSelectionHaptic();
      setIsScanning(false);
      form.setFieldValue('inviteCode', inviteCode);
      void form.handleSubmit();
    }
  }

  function toggleScanner() {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  return (
    <>
      {isScanning ? (
        <InviteScanner onCode={submitScannedCode} />
      ) : (
        <AuthHeading
          artwork={<ZoneArtwork kind="lobby" width={200} hasHalo />}
          title={t('invitations.code.title')}
          subtitle={t('invitations.code.subtitle')}
        />
      )}
      <Card className="gap-3">
        <form.AppField name="inviteCode">
          {(field) => (
            <field.TextField
              {...SERIAL_INPUT_PROPS}
              label={t('invitations.code.label')}
              placeholder={t('invitations.code.placeholder')}
              returnKeyType="go"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
        <FormErrorBanner form={form} />
        <form.AppForm>
          <form.SubmitButton label={t('invitations.code.submit')} />
        </form.AppForm>
      </Card>
      <Button
        variant="card"
        size="small"
        icon={isScanning ? 'close' : 'qrcode-scan'}
        label={t(isScanning ? 'invitations.scanner.stop' : 'invitations.scanner.start')}
        onPress={toggleScanner}
      />
    </>
  );
}
