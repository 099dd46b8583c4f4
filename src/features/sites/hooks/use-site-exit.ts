import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { removeSite } from '@/api/cache';
import { showToast } from '@/components/ui';

/** Returns a function that closes a site which the user has left or deleted, and shows a toast. */
export function useSiteExit(siteId: string): (toastTitle: string) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (toastTitle) => {
    // The `membership:update` event may have closed this screen already.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('SiteList'));
    }
    removeSite(queryClient, siteId);
    showToast({ title: toastTitle });
  };
}
