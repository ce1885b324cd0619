import { isOneOf } from './lists';

const SCHEME = 'pakka://';
const LINK_KINDS = ['listing', 'thread', 'dashboard', 'verification'] as const;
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
  const needsId = kind !== 'dashboard' && kind !== 'verification';
  return needsId && !id ? null : { kind, id };
}
