import { TARGET_TYPES, type Target } from '../content/contentSchema';

const URL_SCHEME = 'makkahheritage';
const DEEP_LINK_PATTERN = new RegExp(`^${URL_SCHEME}:/{2,3}([^/?#]+)/?([^/?#]*)`, 'i');

export function buildDeepLink({ target_type, target_id }: Target): string {
  return `${URL_SCHEME}://${target_type}/${encodeURIComponent(target_id)}`;
}

/** Returns null for a URL that names neither an event nor a mosque. */
export function parseDeepLink(url: string): Target | null {
  const [, typeSegment = '', idSegment = ''] = DEEP_LINK_PATTERN.exec(url) ?? [];
  const targetType = TARGET_TYPES.find((type) => type === typeSegment.toLowerCase());
  if (!targetType) return null;
  try {
    return { target_type: targetType, target_id: decodeURIComponent(idSegment) };
  } catch {
    // A malformed escape matches no record, so the link opens the not-found state.
    return { target_type: targetType, target_id: idSegment };
  }
}
