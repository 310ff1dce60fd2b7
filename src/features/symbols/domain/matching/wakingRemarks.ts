import { findFinalQuestion, findPresentAfterword, listClosingAfterwords } from './afterwords';
import type { WordClass } from './languageRules';
import type { Lexicon } from './lexicon';
import type { Marker, MarkerKind } from './markers';
import { getAdjacentToken, getClauseRange, type TokenRange } from './neighbors';
import { countMentions, createRemarkScope, findSentenceStart, isQuoted, type RemarkScope } from './remarkScope';
import type { Mention, Token } from './token';

/** For each kind of marker that starts a remark, the kinds that end it. */
const TERMINATORS: Partial<Record<MarkerKind, MarkerKind[]>> = {
  waking: ['openers', 'frames', 'sleep'],
  questions: ['openers', 'frames', 'sleep', 'narration'],
  realLife: ['openers', 'frames', 'sleep', 'narration', 'waking'],
};
/** A word of these classes makes the text before an opener a preamble, even if it starts with a scene. */
const WAKING_WORD_CLASSES: WordClass[] = ['pastTimeMarkers', 'presentTenseWords', 'wakingContextWords'];
/** In tokens, from the start of its sentence to an opener that follows a scene: "And I dreamt". */
const MAX_OPENER_OFFSET = 2;
/** A preamble can have this many more mentions than the dream that follows an opener. */
const PREAMBLE_TOLERANCE = 2;
/** A real-life remark with more mentions or tokens is an aside in an unpunctuated dream, and ends with its clause. */
const MAX_REMARK_MENTION_COUNT = 3;
const MAX_REMARK_LENGTH = 28;
/** In tokens, from the opener to a pronoun that refers to the preamble. */
const MAX_PRONOUN_DISTANCE = 3;
/** A real-life marker this many tokens into a sentence applies to all of it: "I'm broke in real life". */
const MAX_LEAD_LENGTH = 5;

/** Whether the text before `opener` is undated past-tense narration: "I was on a ship. I dreamt that it sank". */
function startsWithScene({ tokens, markers }: RemarkScope, opener: Marker): boolean {
  if (markers[0]?.kind !== 'scenes' || markers[0].first > 0) return false;
  if (findSentenceStart(tokens, opener.first, MAX_OPENER_OFFSET) === undefined) return false;
  const hasRemark = markers.some(({ kind, first }) => first < opener.first && (kind === 'sleep' || TERMINATORS[kind]));
  const hasWakingWord = tokens
    .slice(0, opener.first)
    .some(({ classes }) => WAKING_WORD_CLASSES.some((wordClass) => classes.has(wordClass)));
  return !hasRemark && !hasWakingWord;
}

/** Returns the marker that separates a preamble from the dream, unless it only interrupts or closes the telling. */
function findOpener(scope: RemarkScope): Marker | undefined {
  const { tokens, markers } = scope;
  const opener = markers.find(({ kind }) => kind === 'openers' || kind === 'frames');
  if (!opener || startsWithScene(scope, opener)) return undefined;
  const preceding = markers.filter(({ last }) => last < opener.first);
  const previous = preceding.at(-1);
  if (previous?.kind === 'narration' && opener.first - previous.last <= 2) return undefined;
  const countBefore = countMentions(scope, 0, opener.first);
  const remark = markers.find(({ kind, first }) => TERMINATORS[kind] && countMentions(scope, opener.last, first) > 0);
  const countAfter = countMentions(scope, opener.last + 1, remark?.first ?? tokens.length);
  if (countAfter === 0 || tokens.slice(0, opener.first).some(({ classes }) => classes.has('sightVerbs'))) {
    return undefined;
  }
  const hasRealLifeMarker = preceding.some(({ kind }) => kind === 'realLife');
  if (opener.kind === 'openers' || hasRealLifeMarker) {
    return countBefore <= countAfter + PREAMBLE_TOLERANCE ? opener : undefined;
  }
  const startsClause = tokens[opener.first]?.boundary !== 'none';
  const hasGreeting = Boolean(tokens[0]?.classes.has('greetings'));
  return (startsClause || hasGreeting) && countBefore < countAfter ? opener : undefined;
}

/** Returns the index after the last token of the remark that `markers[markerIndex]` starts. */
function findRemarkEnd({ tokens, markers }: RemarkScope, markerIndex: number, { kind, last }: Marker): number {
  let nextIndex = markerIndex + 1;
  for (let index = last + 1; index < tokens.length; index += 1) {
    if (kind === 'realLife' && tokens[index]?.boundary === 'sentence') return index;
    const next = markers[nextIndex];
    if (next?.first !== index) continue;
    if (TERMINATORS[kind]?.includes(next.kind)) return index;
    nextIndex += 1;
  }
  return tokens.length;
}

/** Whether `marker` is in a relative clause: "my house, which in real life has no garden, was burning". */
function isInRelativeClause(tokens: Token[], { first }: Marker): boolean {
  return tokens
    .slice(getClauseRange(tokens, first).first, first)
    .some(({ classes }) => classes.has('relativePronouns'));
}

/** Returns the start of the sentence if the real-life marker at `index` is near it, and the dream is elsewhere. */
function findRemarkStart(scope: RemarkScope, index: number, end: number): number {
  const { tokens } = scope;
  const start = findSentenceStart(tokens, index, MAX_LEAD_LENGTH) ?? index;
  const isNarrated = tokens.slice(start, index).some(({ classes }) => classes.has('sightVerbs'));
  const hasDreamElsewhere = countMentions(scope, 0, start) > 0 || tokens[end]?.boundary === 'sentence';
  return !isNarrated && hasDreamElsewhere && tokens[start]?.clauseIndex === tokens[index]?.clauseIndex ? start : index;
}

/** Returns the remarks that a marker starts. `dreamStart` is the index of the first token after the preamble. */
function listMarkedRemarks(scope: RemarkScope, dreamStart: number): TokenRange[] {
  const { tokens, markers } = scope;
  const remarks: TokenRange[] = [];
  let remarkEnd = dreamStart;
  let searchedEnd = 0;
  let dreamMentionCount = 0;
  let isOpened = false;
  markers.forEach((marker, markerIndex) => {
    const { kind, first } = marker;
    isOpened ||= kind === 'openers' || kind === 'frames';
    if (first < remarkEnd || !TERMINATORS[kind] || (kind !== 'waking' && isQuoted(tokens, first))) return;
    const mentionCount = dreamMentionCount + countMentions(scope, remarkEnd, first);
    // A telling can start with waking, a question or a state: "I woke up in a hospital", "rüyamda evliyim".
    if (mentionCount === 0 && (kind !== 'realLife' || isOpened)) return;

    // The end of the previous search is reused, so that the markers of one long run-on take linear time.
    if (kind !== 'realLife' || first >= searchedEnd) searchedEnd = findRemarkEnd(scope, markerIndex, marker);
    const isAside =
      kind === 'realLife' &&
      (isInRelativeClause(tokens, marker) ||
        searchedEnd - first > MAX_REMARK_LENGTH ||
        countMentions(scope, first, searchedEnd) > Math.max(MAX_REMARK_MENTION_COUNT, mentionCount));
    const start =
      kind === 'realLife' && !isAside ? Math.max(remarkEnd, findRemarkStart(scope, first, searchedEnd)) : first;
    dreamMentionCount = mentionCount - countMentions(scope, start, first);
    remarkEnd = isAside ? Math.min(searchedEnd, getClauseRange(tokens, marker.last).last + 1) : searchedEnd;
    remarks.push({ first: start, last: remarkEnd - 1 });
  });
  return remarks;
}

/** Returns the mentions of the preamble that the dream is about: a dead person, or the referent of its first pronoun. */
function listReferents(tokens: Token[], mentions: Mention[], opener: Marker, lexicon: Lexicon): Mention[] {
  const preamble = mentions.filter(({ first }) => first < opener.first);
  const deaths = preamble.filter(({ symbol }) => symbol === lexicon.deadPersonSymbol);
  const deathStarts = new Set(deaths.map(({ first }) => first));
  const persons = preamble.filter(({ symbol }) => symbol.category === 'people' && symbol !== lexicon.deadPersonSymbol);
  const nextMention = mentions.find(({ first }) => first > opener.last);
  const hasPronoun = tokens
    .slice(opener.last + 1, Math.min(opener.last + 1 + MAX_PRONOUN_DISTANCE, nextMention?.first ?? Infinity))
    .some(({ classes }) => classes.has('personPronouns') || classes.has('pronouns'));
  const referents = hasPronoun && getAdjacentToken(tokens, opener.last, 1) ? persons.slice(-1) : [];
  return [...deaths, ...persons.filter(({ first }) => deathStarts.has(first)), ...referents];
}

/**
 * Removes the mentions and the cues that belong to remarks about waking life: a preamble, what follows waking, a
 * real-life aside and a closing question. If no mention would remain, nothing is removed.
 */
export function removeWakingRemarks<Cue extends TokenRange>(
  text: string,
  { tokens, markers, mentions, cues }: { tokens: Token[]; markers: Marker[]; mentions: Mention[]; cues: Cue[] },
  lexicon: Lexicon,
): { mentions: Mention[]; cues: Cue[] } {
  const scope = createRemarkScope(tokens, markers, mentions);
  const opener = findOpener(scope);
  const dreamStart = opener?.first ?? 0;
  const isRemark = new Array<boolean>(tokens.length).fill(false).fill(true, 0, dreamStart);
  const remarks = [
    ...listMarkedRemarks(scope, dreamStart),
    ...listClosingAfterwords(scope, dreamStart),
    findFinalQuestion(scope, text, dreamStart),
    findPresentAfterword(scope, dreamStart, lexicon.markers),
  ];
  for (const remark of remarks) {
    if (remark) isRemark.fill(true, remark.first, remark.last + 1);
  }

  const referents = new Set(opener && listReferents(tokens, mentions, opener, lexicon));
  const dreamMentions = mentions.filter((mention) => !isRemark[mention.first] || referents.has(mention));
  if (dreamMentions.length === 0) return { mentions, cues };
  return { mentions: dreamMentions, cues: cues.filter(({ first }) => !isRemark[first]) };
}
