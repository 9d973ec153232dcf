import { type Href, router } from 'expo-router';

import { isCheckpoint, type Statement } from '@/engine';

type ChallengePage = 'edit' | 'log' | 'match' | 'history' | 'ledger' | 'ledger-item';
type Params = Record<string, string>;

export function gaugeHref(id: string): Href {
  return { pathname: '/challenge/[id]', params: { id } };
}

function pageHref(id: string, page: ChallengePage, params?: Params): Href {
  return { pathname: `/challenge/[id]/${page}`, params: { ...params, id } };
}

/** `navigate`, not `push`: a double tap opens the page once. */
export function openPage(id: string, page: ChallengePage, params?: Params): void {
  router.navigate(pageHref(id, page, params));
}

/** One sheet gives way to the other, so that none waits underneath with figures that have since changed. */
export function swapSheet(id: string, page: ChallengePage, params?: Params): void {
  router.replace(pageHref(id, page, params));
}

/** The sheet in which a statement is corrected. A result that was worked out from a match leads to that match. */
export function statementHref(id: string, date: string, statement: Statement): Href {
  const match = isCheckpoint(statement) ? statement : statement.explainedBy;
  return match
    ? pageHref(id, 'match', { match: match.id })
    : pageHref(id, 'log', { date, at: String(statement.at) });
}
