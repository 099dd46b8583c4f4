import type { AnyFormApi } from '@tanstack/react-form';
import { HttpStatusCode, isAxiosError, isCancel } from 'axios';

import type { ErrorResponse } from '@/api/generated';
import { i18n } from '@/lib/i18n';
import errorTranslations from '@/translations/en/errors.json';

type ErrorCode = keyof typeof errorTranslations.codes;

const SECONDS_PER_MINUTE = 60;
const PERMISSION_ERROR_CODES = ['access_revoked', 'manager_required', 'not_found'] as const;

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns whether a request timed out or failed without a response. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

export function isServerError(error: unknown): boolean {
  return (getErrorStatus(error) ?? 0) >= HttpStatusCode.InternalServerError;
}

/** Every member is optional, because the body may be a reverse proxy's error page. */
function getErrorBody(error: unknown): Partial<ErrorResponse> {
  return (isAxiosError<Partial<ErrorResponse> | null>(error) && error.response?.data) || {};
}

function getErrorDetails(error: unknown): ErrorResponse['errors'] {
  return getErrorBody(error).errors ?? [];
}

/** Returns the values that the server sends for an error's message, such as a conflict's times. */
export function getErrorParams(error: unknown): Record<string, string> {
  return getErrorBody(error).params ?? {};
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorDetails(error).some((detail) => detail.code === code);
}

/** Returns whether the requested resource is forbidden to the user or does not exist. */
export function isPermissionError(error: unknown): boolean {
  return PERMISSION_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

function isErrorCode(code: string): code is ErrorCode {
  return code in errorTranslations.codes;
}

function translateErrorCode(code: string | undefined, params: Record<string, string>): string {
  return code && isErrorCode(code)
    ? i18n.t(`errors.codes.${code}`, { replace: params })
    : i18n.t('errors.unexpected');
}

function getRetryDelaySeconds(error: unknown): number {
  return isAxiosError(error) ? Number(error.response?.headers['retry-after'] ?? 0) : 0;
}

function translateRetryDelay(seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? i18n.t('errors.throttledSeconds', { count: seconds })
    : i18n.t('errors.throttledMinutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) });
}

/** Returns a translated sentence for any error. The server's `detail` text is never shown. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) {
    return i18n.t('errors.unreachable');
  }
  if (isServerError(error)) {
    return i18n.t('errors.server');
  }
  const retryDelaySeconds = getRetryDelaySeconds(error);
  if (retryDelaySeconds > 0) {
    return translateRetryDelay(retryDelaySeconds);
  }
  return translateErrorCode(getErrorDetails(error)[0]?.code, getErrorParams(error));
}

/**
 * Shows a failed request in `form`: each error beside the mounted field that its `attr` names,
 * otherwise in `<FormErrorBanner>`. The next edit or submission clears the errors.
 */
export function setServerErrors(form: AnyFormApi, error: unknown): void {
  const fields: Record<string, { message: string }> = {};
  for (const { attr, code } of getErrorDetails(error)) {
    if (attr && form.fieldInfo[attr]?.instance) {
      fields[attr] ??= { message: translateErrorCode(code, getErrorParams(error)) };
    }
  }
  const hasFieldErrors = Object.keys(fields).length > 0;
  form.setErrorMap({
    onServer: { fields, form: hasFieldErrors ? undefined : getErrorMessage(error) },
  });
}
