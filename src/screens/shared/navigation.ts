import { type Href, router } from 'expo-router';

type ChallengePage = 'edit' | 'log' | 'history' | 'ledger' | 'ledger-item';

export function gaugeHref(id: string): Href {
  return { pathname: '/challenge/[id]', params: { id } };
}

/** `navigate`, not `push`: a double tap opens the page once. */
export function openPage(id: string, page: ChallengePage, params: Record<string, string> = {}): void {
  router.navigate({ pathname: `/challenge/[id]/${page}`, params: { ...params, id } });
}
