import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/discard-guard';
import { FormErrorBanner } from '@/components/form-error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import {
  Banner,
  Card,
  FormScrollView,
  getErrorText,
  ListGroup,
  SectionHeader,
  Text,
} from '@/components/ui';
import { LimitField } from '@/features/energy-policy/components/limit-field';
import { SubMeterField } from '@/features/energy-policy/components/sub-meter-field';
import { buildCurrencyOptions } from '@/features/energy-policy/currencies';
import {
  type PolicyFormOptions,
  usePolicyForm,
} from '@/features/energy-policy/hooks/use-policy-form';
import { POLICY_LIMITS } from '@/features/energy-policy/policy-form';
import { useIsOnline } from '@/lib/connection';

type SectionProps = { form: ReturnType<typeof usePolicyForm> };

function BaselineSection({ form }: SectionProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('energyPolicy.baseline.title')} />
      <Card className="gap-3">
        <Text variant="caption" color="muted">
          {t('energyPolicy.baseline.description')}
        </Text>
        <form.AppField name="baselineKwhPerDay">
          {(field) => (
            <field.TextField
              label={t('energyPolicy.baseline.label')}
              placeholder={t('energyPolicy.baseline.placeholder')}
              hint={t('energyPolicy.baseline.hint')}
              inputMode="decimal"
            />
          )}
        </form.AppField>
      </Card>
    </>
  );
}

function TariffSection({ form }: SectionProps) {
  const { t } = useTranslation();
  const currencyOptions = useMemo(() => buildCurrencyOptions(t), [t]);

  return (
    <>
      <SectionHeader title={t('energyPolicy.tariff.title')} />
      <Card className="gap-3">
        <form.AppField name="tariffPerKwh">
          {(field) => (
            <field.TextField
              label={t('energyPolicy.tariff.label')}
              placeholder={t('energyPolicy.tariff.placeholder')}
              hint={t('energyPolicy.tariff.hint')}
              inputMode="decimal"
            />
          )}
        </form.AppField>
        <form.AppField name="currency">
          {(field) => (
            <field.SelectField
              label={t('energyPolicy.tariff.currency')}
              placeholder={t('energyPolicy.tariff.currencyPlaceholder')}
              searchPlaceholder={t('energyPolicy.tariff.currencySearch')}
              options={currencyOptions}
            />
          )}
        </form.AppField>
      </Card>
    </>
  );
}

function EditorFooter({ form }: SectionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <form.AppForm>
      <FormErrorBanner form={form} />
      {/* The invalid field can be outside the viewport. */}
      <form.Subscribe selector={(state) => state.isFieldsValid}>
        {(isValid) => !isValid && <Banner tone="danger" message={t('energyPolicy.invalid')} />}
      </form.Subscribe>
      <form.SubmitButton label={t('common.save')} isDisabled={!isOnline} />
    </form.AppForm>
  );
}

type PolicyEditorProps = PolicyFormOptions & { measurementCard: ReactNode };

export function PolicyEditor({ measurementCard, ...options }: PolicyEditorProps) {
  const { t } = useTranslation();
  const form = usePolicyForm(options);

  return (
    <FormScrollView footer={<EditorFooter form={form} />}>
      <OfflineBanner />
      <BaselineSection form={form} />
      {measurementCard}
      <TariffSection form={form} />
      <form.Field name="subMeterIds">
        {({ state, handleChange }) => (
          <SubMeterField
            meters={options.meters}
            subMeterIds={state.value}
            onChange={handleChange}
            error={getErrorText(state.meta)}
          />
        )}
      </form.Field>
      <SectionHeader title={t('energyPolicy.limits.title')} />
      <ListGroup>
        {POLICY_LIMITS.map((limit) => (
          <form.Field key={limit.name} name={limit.name}>
            {({ state, handleChange }) => (
              <LimitField limit={limit} value={state.value} onChange={handleChange} />
            )}
          </form.Field>
        ))}
      </ListGroup>
      <DiscardGuard form={form} />
    </FormScrollView>
  );
}
