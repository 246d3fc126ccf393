import type { KnowledgeKind } from '@/dtos';

import type { Member } from './members';

/** Returns the id of the starter content of `kind` that best matches `query`. */
export async function findKnowledgeId(member: Member, kind: KnowledgeKind, query: string): Promise<string> {
  const { items } = await member.api.get('/knowledge/search', { query: { query } });
  const result = items.find((item) => item.kind === kind);
  if (!result) throw new Error(`no ${kind} matches query "${query}"`);
  return result.id;
}
