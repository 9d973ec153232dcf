import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/components/Screen';

/**
 * The router answers the browser's Back with a reset that no screen can prevent, and a second press cannot be cancelled.
 * So the form's history entry is put back before the router looks, and the app's own Back runs instead.
 */
export function useBrowserGuard(isGuarded: boolean, isChanged: boolean): void {
  const isInFront = useIsFocused();
  const pathname = usePathname();
  useEffect(() => {
    function onNavigate({ navigationType, destination: { sameDocument, url } }: NavigateEvent): void {
      if (navigationType !== 'traverse' || !sameDocument || new URL(url).pathname === pathname) return;
      const [entry, href] = [history.state, location.href];
      navigation.addEventListener('currententrychange', () => history.pushState(entry, '', href), {
        once: true,
      });
      addEventListener('popstate', goBack, { once: true });
    }
    const listening = new AbortController();
    const { signal } = listening;
    if (isGuarded && isInFront) window.navigation?.addEventListener('navigate', onNavigate, { signal });
    if (isChanged) addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [isGuarded, isChanged, isInFront, pathname]);
}
