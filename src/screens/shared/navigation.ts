import { type Href, router } from 'expo-router';

import { isCheckpoint, type Statement } from '@/engine';

type ChallengePage = 'edit' | 'log' | 'match' | 'history' | 'ledger' | 'ledger-item';
type Params = Record<string, string>;

export function gaugeHref(id: string): Href {
  return { pathname: '/challenge/[id]', params: { id } };
}

export function pageHref(id: string, page: ChallengePage, params?: Params): Href {
  return { pathname: `/challenge/[id]/${page}`, params: { ...params, id } };
}

/** `navigate`, not `push`: a double tap opens the page once. */
export function openPage(id: string, page: ChallengePage, params?: Params): void {
  router.navigate(pageHref(id, page, params));
}

/** The sheet in which a statement is corrected. A result that was worked out from a match leads to that match. */
export function statementHref(id: string, date: string, statement: Statement): Href {
  const match = isCheckpoint(statement) ? statement : statement.explainedBy;
  return match
    ? pageHref(id, 'match', { match: match.id })
    : pageHref(id, 'log', { date, at: String(statement.at) });
}
