import type { TFunction } from 'i18next';
import { z } from 'zod';

import { i18n } from '@/lib/i18n';

const INPUT_FORMAT_OPTIONS = { useGrouping: false, maximumFractionDigits: 10 };
/** "1,250" and "2.500" are valid both as a grouped integer and as a fraction. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the group separator, which must differ from the decimal separator. */
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Parses `text` with a decimal point or comma and optional digit groups, or returns NaN. */
function parseDecimal(text: string): number {
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  const ungroupedText = groupSeparator ? text.replaceAll(groupSeparator, '') : text;
  return UNGROUPED_PATTERN.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : NaN;
}

/** Returns localised field text that `createDecimalSchema` parses back to `value`. */
export function formatDecimalInput(value: number | null): string {
  const text = value?.toLocaleString(i18n.language, INPUT_FORMAT_OPTIONS) ?? '';
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}

/** Parses a field's text to a number, or to null if it is blank. Ambiguous text is rejected. */
export function createDecimalSchema(t: TFunction) {
  return z.string().transform((input, context) => {
    const text = input.normalize('NFKC').trim();
    if (text === '') {
      return null;
    }
    const value = parseDecimal(text);
    if (AMBIGUOUS_PATTERN.test(text)) {
      const fraction = formatDecimalInput(Number(text.replace(',', '.')));
      context.addIssue(t('energyPolicy.numbers.ambiguous', { integer: value, fraction }));
      return z.NEVER;
    }
    if (Number.isNaN(value)) {
      context.addIssue(t('energyPolicy.numbers.invalid'));
      return z.NEVER;
    }
    return value;
  });
}
