import type { Inflection } from '../../matching/token';

/** Every affix is written in folded letters: ا for every alif, ي for ى and ه for ة. */
export type AffixTable<Affix> = Map<string, Affix[]>;

export interface NounPrefix {
  inflection: Inflection;
  hasArticle: boolean;
  cost: number;
}

export interface NounSuffix {
  /** `feminine` is the stem in ت of a lemma in ة, `plural` the stem without ة, and `bound` an irregular stem. */
  stemKinds: NounStemKind[];
  inflection: Inflection;
  allowsArticle: boolean;
  minStemLength: number;
}

export type NounStemKind = 'free' | 'feminine' | 'plural' | 'bound';

export interface VerbPrefix {
  tense: 'past' | 'present';
  inflection: Inflection;
  /** The prefix is only ب, which absorbs the alif of the first person: بكنس. */
  isAmbiguous: boolean;
}

export interface VerbSuffix {
  stemKinds: VerbStemKind[];
  inflection: Inflection;
}

/** `pastBeforeConsonant` is طر of طار, and `pastWithoutWeakLetter` is بك of بكى. */
export type VerbStemKind =
  'past' | 'pastBeforeConsonant' | 'pastWithoutWeakLetter' | 'present' | 'presentWithoutWeakLetter';

function createTable<Affix>(entries: [forms: string, affix: Affix][]): AffixTable<Affix> {
  const table: AffixTable<Affix> = new Map();
  for (const [forms, affix] of entries) {
    for (const form of forms.split(' ')) table.set(form, [...(table.get(form) ?? []), affix]);
  }
  return table;
}

/** Returns every concatenation of one form of `left` and one of `right`. */
function combineForms(left: string, right: string): string {
  return left
    .split(' ')
    .flatMap((start) => right.split(' ').map((end) => start + end))
    .join(' ');
}

/** With the article, the conjunction و still costs less than one affix letter. */
export const WAW_COST = 0.45;
const CONJUNCTIONS = 'و ف';
const THIRD_PERSON_PRONOUNS = 'ه ها هم هما هن ك كم';
const POSSESSIVE_PRONOUNS = `ي نا ${THIRD_PERSON_PRONOUNS}`;
const DEFINITE: Inflection = { isDefinite: true };

export function createNounPrefixes(): AffixTable<NounPrefix> {
  const prefixes: [string, Inflection, boolean, number][] = [
    ['', {}, false, 0],
    ['ال هال', DEFINITE, true, 0.5],
    ['ب', { case: 'instrumental' }, false, 1.25],
    ['ل', { case: 'dative' }, false, 1.25],
    ['بال', { ...DEFINITE, case: 'instrumental' }, true, 1],
    ['لل', { ...DEFINITE, case: 'dative' }, true, 1],
    ['عال فال', { ...DEFINITE, case: 'locative' }, true, 1.5],
    ['كال', { ...DEFINITE, case: 'genitive' }, true, 1.5],
  ];
  return createTable(
    prefixes.flatMap(([forms, inflection, hasArticle, cost]): [string, NounPrefix][] => [
      [forms, { inflection, hasArticle, cost }],
      [
        combineForms('و', forms),
        { inflection: { ...inflection, hasConjunction: true }, hasArticle, cost: cost + WAW_COST },
      ],
      [
        combineForms('ف', forms),
        { inflection: { ...inflection, hasConjunction: true }, hasArticle, cost: cost + 1.25 },
      ],
    ]),
  );
}

export function createNounSuffixes(): AffixTable<NounSuffix> {
  const define = (
    stemKinds: NounStemKind[],
    inflection: Inflection,
    allowsArticle: boolean,
    minStemLength = 0,
  ): NounSuffix => ({
    stemKinds,
    inflection,
    allowsArticle,
    minStemLength,
  });
  const plural = { isPlural: true };
  const definitePlural = { isPlural: true, isDefinite: true };
  return createTable([
    ['', define(['free'], {}, true)],
    ['ا', define(['free'], {}, false, 2)],
    ['ه', define(['free'], { isDerived: true }, true, 2)],
    [POSSESSIVE_PRONOUNS, define(['free', 'feminine', 'bound'], DEFINITE, false)],
    // The Levantine and Maghrebi "his": بيتو.
    ['و', define(['free', 'feminine'], DEFINITE, false, 3)],
    ['يا يه', define(['bound'], DEFINITE, false)],
    ['ان ين', define(['free', 'feminine'], plural, true, 3)],
    ['ون', define(['free'], plural, true, 4)],
    [combineForms('ي', `ا نا ${THIRD_PERSON_PRONOUNS}`), define(['free', 'feminine'], definitePlural, false)],
    ['ات', define(['plural'], plural, true, 2)],
    ['ات', define(['free'], plural, true, 4)],
    [combineForms('ات', POSSESSIVE_PRONOUNS), define(['plural'], definitePlural, false, 3)],
  ]);
}

export function createVerbPrefixes(): AffixTable<VerbPrefix> {
  // The future س, the Egyptian and Levantine ب, ه and ح, the Maghrebi ك, the Iraqi د, and ل of purpose.
  const particles = ' س ب ه ح ك د ل';
  const prefixes: [string, VerbPrefix][] = [
    ['', { tense: 'past', inflection: {}, isAmbiguous: false }],
    [
      `${combineForms(particles, 'ا ن')} من تن`,
      { tense: 'present', inflection: { person: 'first' }, isAmbiguous: false },
    ],
    [combineForms(particles, 'ي ت'), { tense: 'present', inflection: { person: 'other' }, isAmbiguous: false }],
    ['ب', { tense: 'present', inflection: { person: 'first' }, isAmbiguous: true }],
  ];
  return createTable(
    prefixes.flatMap(([forms, prefix]): [string, VerbPrefix][] => [
      [forms, prefix],
      [combineForms(CONJUNCTIONS, forms), { ...prefix, inflection: { ...prefix.inflection, hasConjunction: true } }],
    ]),
  );
}

export function createVerbSuffixes(): AffixTable<VerbSuffix> {
  const other: Inflection = { person: 'other' };
  const subjects: [forms: string, formsBeforeObject: string, VerbSuffix][] = [
    ['', '', { stemKinds: ['past'], inflection: other }],
    ['ت', 'ت', { stemKinds: ['past'], inflection: { person: 'firstOrFeminine' } }],
    ['ت', 'ت', { stemKinds: ['pastBeforeConsonant'], inflection: { person: 'first' } }],
    ['ت', 'ت', { stemKinds: ['pastWithoutWeakLetter'], inflection: other }],
    ['نا', 'نا', { stemKinds: ['past', 'pastBeforeConsonant'], inflection: { person: 'first' } }],
    // The Maghrebi "she": عضاتني.
    ['ات', 'ات', { stemKinds: ['past', 'pastWithoutWeakLetter'], inflection: other }],
    ['وا و', 'و', { stemKinds: ['past', 'pastWithoutWeakLetter'], inflection: other }],
    ['', '', { stemKinds: ['present'], inflection: {} }],
    ['ون وا و ان', 'ون و', { stemKinds: ['present', 'presentWithoutWeakLetter'], inflection: {} }],
  ];
  return createTable(
    subjects.flatMap(([forms, formsBeforeObject, { stemKinds, inflection }]): [string, VerbSuffix][] => [
      [forms, { stemKinds, inflection }],
      [
        combineForms(formsBeforeObject, 'ني نا لي'),
        { stemKinds, inflection: { ...inflection, person: 'other', objectSuffix: 'dreamer' } },
      ],
      [
        // After the subject suffix ت, dialects write the object ه as و: قتلتو.
        combineForms(formsBeforeObject, `ه ها هم هما له لها${forms === 'ت' ? ' و' : ''}`),
        { stemKinds, inflection: { ...inflection, objectSuffix: 'other' } },
      ],
    ]),
  );
}
