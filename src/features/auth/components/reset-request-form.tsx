import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errors';
import { requestPasswordReset } from '@/api/generated';
import { FormErrorBanner } from '@/components/form-error-banner';
import { Button, Card, useAppForm } from '@/components/ui';
import { EmailField } from '@/features/auth/components/email-field';
import { createSignInSchema } from '@/features/auth/schemas';

type ResetRequestFormProps = { defaultEmail: string; onContinue: (email: string) => void };

export function ResetRequestForm({ defaultEmail, onContinue }: ResetRequestFormProps) {
  const { t } = useTranslation();
  const schema = createSignInSchema(t).pick({ email: true });

  const form = useAppForm({
    defaultValues: { email: defaultEmail },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: { hasCode: false },
    onSubmit: async ({ value, formApi, meta }) => {
      try {
        const body = schema.parse(value);
        if (!meta.hasCode) {
          await requestPasswordReset({ body, throwOnError: true });
        }
        onContinue(body.email);
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  return (
    <Card className="gap-3">
      <form.AppField name="email">
        {() => <EmailField returnKeyType="send" onSubmitEditing={() => void form.handleSubmit()} />}
      </form.AppField>
      <FormErrorBanner form={form} />
      <form.AppForm>
        <form.SubmitButton label={t('auth.reset.sendCode')} />
      </form.AppForm>
      <Button
        variant="ghost"
        size="small"
        className="-my-2"
        label={t('auth.reset.hasCode')}
        onPress={() => void form.handleSubmit({ hasCode: true })}
      />
    </Card>
  );
}
