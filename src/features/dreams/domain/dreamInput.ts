import type { DreamDraft } from '@/core/drafts';
import type { Interpretation } from '@/core/interpretation';
import type { DreamInput } from '@/core/services/repositories';

/** Returns the entry that `draft` becomes. The text is trimmed before `interpretText` reads it, so that the spans fit. */
export function toDreamInput(
  { entryId, ...fields }: DreamDraft,
  interpretText: (text: string) => Interpretation,
): DreamInput {
  const text = fields.text.trim();
  return { ...fields, id: entryId, text, interpretation: interpretText(text) };
}
