import type { Lemma } from '../../matching/token';
import { foldWord } from '../../matching/tokenize';
import type { NounStemKind, VerbStemKind } from './affixes';

export interface Stem<Kind> {
  lemma: Lemma;
  folded: string;
  kind: Kind;
}

const WEAK_ENDING_PATTERN = /[اوي]$/;

/** Returns the stems of a noun: سيارة has سيارت- before a pronoun and سيار- before the plural suffix. */
export function listNounStems(lemma: Lemma, irregularStems: string[] | undefined): Stem<NounStemKind>[] {
  const { text } = lemma;
  const folded = foldWord(text);
  const base = folded.slice(0, -1);
  const stems: Stem<NounStemKind>[] = [{ lemma, folded, kind: 'free' }];
  if (text.endsWith('ة')) {
    stems.push({ lemma, folded: `${base}ت`, kind: 'feminine' }, { lemma, folded: base, kind: 'plural' });
  } else if (text.endsWith('اء')) {
    stems.push({ lemma, folded: `${base}ي`, kind: 'bound' }, { lemma, folded: `${base}و`, kind: 'bound' });
    // Dialects drop the final hamza: السما, صحرا.
    if (base.length > 2) stems.push({ lemma, folded: base, kind: 'free' });
  } else if (text.endsWith('ى')) {
    stems.push({ lemma, folded: `${base}ا`, kind: 'bound' });
  }
  irregularStems?.forEach((stem) => stems.push({ lemma, folded: foldWord(stem), kind: 'bound' }));
  return stems;
}

function listPastStems(past: string): [string, VerbStemKind][] {
  const base = past.slice(0, -1);
  if (past.length > 2 && WEAK_ENDING_PATTERN.test(past)) {
    const beforeConsonant = past.endsWith('ا') ? [`${base}ي`, `${base}و`] : [past];
    return [
      [past, 'past'],
      [`${base}ا`, 'past'],
      [base, 'pastWithoutWeakLetter'],
      ...beforeConsonant.map((stem): [string, VerbStemKind] => [stem, 'pastBeforeConsonant']),
    ];
  }
  const stems: [string, VerbStemKind][] = [[past, 'past']];
  // A hollow verb loses its alif (طار, طرت), and a doubled verb shows its last letter twice or adds ي (عضضت, عضيت).
  if (past.length > 2 && past.at(-2) === 'ا') stems.push([past.slice(0, -2) + past.slice(-1), 'pastBeforeConsonant']);
  if (past.length === 2)
    stems.push([past + past.slice(-1), 'pastBeforeConsonant'], [`${past}ي`, 'pastBeforeConsonant']);
  // The ت of the root and the ت of the suffix are written once: مت.
  if (past.length === 3 && past.endsWith('ات')) stems.push([past.charAt(0), 'pastBeforeConsonant']);
  return stems;
}

/** Returns the stems of a verb whose lemma is written "past/present". */
export function listVerbStems(lemma: Lemma): Stem<VerbStemKind>[] {
  const [past = '', present = ''] = foldWord(lemma.text).split('/');
  const stems = listPastStems(past);
  const presentStem = present.slice(1);
  if (presentStem) stems.push([presentStem, 'present']);
  if (presentStem.length > 2 && WEAK_ENDING_PATTERN.test(presentStem)) {
    stems.push([presentStem.slice(0, -1), 'presentWithoutWeakLetter']);
  }
  return stems.map(([folded, kind]) => ({ lemma, folded, kind }));
}
