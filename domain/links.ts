import { isOneOf } from './lists';

const SCHEME = 'pakka://';
const KINDS_WITH_ID = ['listing', 'thread', 'report'] as const;
const LINK_KINDS = [...KINDS_WITH_ID, 'dashboard', 'verification', 'reports'] as const;
const LINK_PATTERN = /^pakka:\/\/([a-z]+)(?:\/([a-z\d][\w-]{0,127}))?\/?(?:[?#].*)?$/i;

/** A screen that a push or a `pakka://` URL opens. */
export interface AppLink {
  kind: (typeof LINK_KINDS)[number];
  /** Empty for a screen that takes no id. */
  id: string;
}

export const formatLink = (kind: AppLink['kind'], id?: string): string =>
  SCHEME + kind + (id ? `/${id}` : '');

export function parseLink(url: string): AppLink | null {
  const [, host = '', id = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const kind = host.toLowerCase();
  if (!isOneOf(LINK_KINDS, kind)) return null;
  return isOneOf(KINDS_WITH_ID, kind) && !id ? null : { kind, id };
}
