import { paths } from '../common/documents/paths';
import { fundCircleId } from './circle';
import { fundCodesOfEvidence } from './evidence/evidence';
import type { Post } from './post';
import { unpackTag, type Tag } from './tags';

/** The list that a fund's or a manager's posts are in. A fund's is its circle. */
export function listIdOf({ kind, id }: Pick<Tag, 'kind' | 'id'>): string {
  return kind === 'fund' ? fundCircleId(id) : paths.manager(id);
}

/** Every list that a post belongs in, its own circle first. */
export function listIdsOf({ circleId, tags, evidence }: Post<unknown>): string[] {
  const ofEvidence = evidence ? fundCodesOfEvidence(evidence).map(fundCircleId) : [];
  return [...new Set([circleId, ...tags.map(unpackTag).map(listIdOf), ...ofEvidence])];
}
