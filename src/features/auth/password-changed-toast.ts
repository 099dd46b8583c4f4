import type { TFunction } from 'i18next';

import { showToast } from '@/components/ui';

export function showPasswordChangedToast(t: TFunction): void {
  showToast({ title: t('auth.passwordChanged.title'), message: t('auth.passwordChanged.message') });
}
