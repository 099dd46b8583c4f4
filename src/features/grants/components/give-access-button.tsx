import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { GrantSheet } from '@/features/grants/components/grant-sheet';
import type { GrantHolder } from '@/features/grants/grant-terms';
import { useIsOnline } from '@/lib/connection';

type GiveAccessButtonProps = { siteId: string; holder: GrantHolder; holderName: string };

export function GiveAccessButton(holderProps: GiveAccessButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        icon="plus"
        label={t('grants.give')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <GrantSheet {...holderProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
