import type { Marker } from './markers';
import type { Mention, Token } from './token';

export interface RemarkScope {
  tokens: Token[];
  markers: Marker[];
  /** By token index, the number of mentions that start before the token. */
  mentionCounts: number[];
}

/** In tokens, from a verb of speech to a word that is taken for quoted. */
const MAX_SPEECH_DISTANCE = 6;

export function createRemarkScope(tokens: Token[], markers: Marker[], mentions: Mention[]): RemarkScope {
  const starts = new Set(mentions.map(({ first }) => first));
  const mentionCounts = [0];
  for (let index = 0, count = 0; index < tokens.length; index += 1) {
    if (starts.has(index)) count += 1;
    mentionCounts.push(count);
  }
  return { tokens, markers, mentionCounts };
}

/** Counts the mentions that start from token `start` up to, but not including, token `end`. */
export function countMentions({ mentionCounts }: RemarkScope, start: number, end: number): number {
  return (mentionCounts[end] ?? 0) - (mentionCounts[start] ?? 0);
}

/** Returns the index of the first token of the sentence, if it is at most `maxDistance` tokens before `index`. */
export function findSentenceStart(tokens: Token[], index: number, maxDistance: number): number | undefined {
  for (let start = index; start >= index - maxDistance; start -= 1) {
    if (tokens[start]?.boundary === 'sentence') return start;
  }
  return undefined;
}

/** Whether the token at `index` is said by someone in the dream: "he said I hope you like it". */
export function isQuoted(tokens: Token[], index: number): boolean {
  const start = findSentenceStart(tokens, index, MAX_SPEECH_DISTANCE) ?? index - MAX_SPEECH_DISTANCE;
  return tokens.slice(start, index).some(({ classes }) => classes.has('speechVerbs'));
}
