import { revalidateLogic } from '@tanstack/react-form';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setServerErrors } from '@/api/errors';
import type { ZoneArtworkKind } from '@/api/generated';
import { FormSheet } from '@/components/form-sheet';
import { SectionHeader, useAppForm, ZoneArtwork } from '@/components/ui';
import { createNameSchema } from '@/features/sites/name-schema';

const ARTWORK_KINDS = [
  'office',
  'meeting',
  'lobby',
  'corridor',
  'store',
  'supermarket',
  'warehouse',
  'parking',
  'hotel',
  'empty',
] as const satisfies ZoneArtworkKind[];

function createZoneSchema(t: TFunction) {
  return z.object({
    name: createNameSchema(t),
    artwork: z.enum(ARTWORK_KINDS),
  });
}

export type ZoneFormValues = z.infer<ReturnType<typeof createZoneSchema>>;

type ZoneFormSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  submitLabel: string;
  defaultValues: ZoneFormValues;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (values: ZoneFormValues) => Promise<unknown>;
};

export function ZoneFormSheet({
  isOpen,
  onClose,
  title,
  submitLabel,
  defaultValues,
  onSubmit,
}: ZoneFormSheetProps) {
  const { t } = useTranslation();
  const schema = createZoneSchema(t);
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value, formApi }) => {
      try {
        await onSubmit(schema.parse(value));
        onClose();
      } catch (error) {
        setServerErrors(formApi, error);
      }
    },
  });

  const artworkOptions = ARTWORK_KINDS.map((kind) => ({
    value: kind,
    label: t(`zones.artwork.${kind}`),
    image: <ZoneArtwork kind={kind} width={68} />,
  }));

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      submitLabel={submitLabel}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('zones.form.name')}
            placeholder={t('zones.form.namePlaceholder')}
            autoCapitalize="sentences"
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <SectionHeader title={t('zones.form.artwork')} size="small" />
      <form.AppField name="artwork">
        {(field) => <field.ChoiceGrid label={t('zones.form.artwork')} options={artworkOptions} />}
      </form.AppField>
    </FormSheet>
  );
}
