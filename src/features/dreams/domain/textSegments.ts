import type { SymbolMatch } from '@/core/interpretation';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` at the spans of `matches` and of their cues. The segments join back to `text`. */
export function splitTextAtMatches(text: string, matches: SymbolMatch[]): TextSegment[] {
  const spans = matches.flatMap((match) => [...match.spans, ...match.cueSpans]).sort(([left], [right]) => left - right);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const [start, end] of spans) {
    if (end <= offset) continue;
    if (start > offset) segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(Math.max(start, offset), end), isHighlighted: true });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments;
}
