import { type Href, router } from 'expo-router';

import { dayOn, type Hit, type Standing } from '@/engine';

type ChallengePage = 'edit' | 'log' | 'match' | 'history' | 'ledger' | 'ledger-item';

export function gaugeHref(id: string): Href {
  return { pathname: '/challenge/[id]', params: { id } };
}

/** `navigate`, not `push`: a double tap opens the page once. */
export function openPage(id: string, page: ChallengePage, params: Record<string, string> = {}): void {
  router.navigate({ pathname: `/challenge/[id]/${page}`, params: { ...params, id } });
}

/** The entry or the checkpoint that holds a hit's figure. */
export function hitHref(id: string, { source, loggedOn }: Hit, standing: Standing): Href {
  const isMatch = source === 'checkpoint' || !dayOn(standing, loggedOn)?.entry;
  return { pathname: `/challenge/[id]/${isMatch ? 'match' : 'log'}`, params: { id, date: loggedOn } };
}
