import { CommonActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useCanManageSite, useSite } from '@/features/sites/hooks/use-site';

type SiteLayoutProps = PropsWithChildren<{ route: { key: string; params: { siteId: string } } }>;

/** Removes the route with `routeKey` from any position in the stack once `shouldRemove` is true. */
export function useRouteRemoval(routeKey: string, shouldRemove: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (shouldRemove) {
      navigation.dispatch((state) => {
        const routes = state.routes.filter(({ key }) => key !== routeKey);
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    }
  }, [navigation, routeKey, shouldRemove]);
}

function SiteGuard({
  route,
  isManagerOnly,
  children,
}: SiteLayoutProps & { isManagerOnly: boolean }) {
  const { data: site } = useSite(route.params.siteId);
  const [wasOpenedByManager] = useState(useCanManageSite(route.params.siteId));
  const requiresManager = isManagerOnly || wasOpenedByManager;
  const isForbidden = site === null || (requiresManager && site?.role === 'occupant');
  useRouteRemoval(route.key, isForbidden);

  // Unmounting stops the screen's queries, and keeps an edited form from blocking the removal.
  return isForbidden ? null : children;
}

/** A screen `layout` that closes the screen when the user is revoked or demoted. */
export function renderMemberLayout(props: SiteLayoutProps): ReactElement {
  return <SiteGuard {...props} isManagerOnly={false} />;
}

/** A screen `layout` that closes the screen when the user can no longer manage its site. */
export function renderManagerLayout(props: SiteLayoutProps): ReactElement {
  return <SiteGuard {...props} isManagerOnly />;
}
