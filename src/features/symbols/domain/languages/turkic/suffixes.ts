import type { Inflection } from '../../matching/token';

export type TurkicLocale = 'tr' | 'az';

export type SuffixState =
  | 'noun'
  | 'plural'
  | 'possessed'
  | 'possessedByThirdPerson'
  | 'locative'
  | 'predicate'
  | 'verb'
  | 'voicedVerb'
  | 'negatedVerb'
  | 'verbWithoutFinalVowel'
  | 'tense'
  | 'thirdPersonPlural'
  | 'pastTense'
  | 'verbalNoun'
  | 'objectParticiple'
  | 'infinitive'
  | 'person'
  | 'end';

/**
 * A suffix is written in folded letters, with alternatives separated by spaces. A is a or e, and I is i or u, by vowel
 * harmony. D is d, or t after a voiceless consonant. A letter in parentheses appears only where it separates two vowels
 * or two consonants.
 */
export interface Suffix {
  forms: Record<TurkicLocale, string>;
  next: SuffixState;
  inflection: Inflection;
}

function defineSuffix(tr: string, az: string, next: SuffixState, inflection: Inflection = {}): Suffix {
  return { forms: { tr, az }, next, inflection };
}

const FIRST_PERSON: Inflection = { person: 'first' };
/** A bare form in -mış can be a participle, but a further suffix makes it finite. */
const FINITE: Inflection = { verbForm: undefined };
const OTHER_PERSON: Inflection = { person: 'other' };
const COPULA: Inflection = { hasCopula: true };
const DEFINITE: Inflection = { isDefinite: true };
const NEGATED: Inflection = { isNegated: true, person: 'other' };
const IRREALIS: Inflection = { isIrrealis: true, person: 'other' };
const NOMINALIZED: Inflection = { verbForm: 'nominalized' };

const COPULAS = [
  defineSuffix('(y)DI', '(y)dI IydI', 'pastTense', COPULA),
  defineSuffix('(y)mIs', '(y)mIs', 'tense', COPULA),
  defineSuffix('DIr (y)ken', 'dIr (y)ken', 'end', COPULA),
  defineSuffix('(y)Im (y)Iz', '(y)Am (y)Iq (y)Ik (y)Ix', 'end', COPULA),
];

/** Spoken Azerbaijani -dı for -dır: evdədi. It is not in `COPULAS`, because -la and -dı spell a verb: atladı. */
const SPOKEN_COPULA = defineSuffix('', 'dI', 'end', COPULA);

const POSSESSIVES = [
  defineSuffix('(I)m (I)mIz (I)nIz', '(I)m (I)mIz (I)nIz', 'possessed', DEFINITE),
  defineSuffix('(s)I', '(s)I', 'possessedByThirdPerson', DEFINITE),
];

/** Follows a possessive: annemlerde, nənəmgildə. */
const HOUSEHOLD = defineSuffix('lAr', 'gil', 'possessed', { isHousehold: true });
const INSTRUMENTAL = defineSuffix('(y)lA', '(y)lA (y)lAn (y)nAn', 'predicate', { case: 'instrumental' });

const CASES = [
  defineSuffix('(y)I', '(n)I', 'end', { case: 'accusative' }),
  defineSuffix('(y)A', '(y)A', 'end', { case: 'dative' }),
  defineSuffix('DA', 'dA', 'locative', { case: 'locative' }),
  defineSuffix('DAn', 'dAn nAn', 'predicate', { case: 'ablative' }),
  defineSuffix('(n)In', '(n)In', 'locative', { case: 'genitive' }),
  INSTRUMENTAL,
];

const CASES_AFTER_THIRD_PERSON = [
  defineSuffix('nI', 'nI', 'end', { case: 'accusative' }),
  defineSuffix('nA', 'nA', 'end', { case: 'dative' }),
  defineSuffix('ndA', 'ndA', 'locative', { case: 'locative' }),
  defineSuffix('ndAn', 'ndAn nnAn', 'predicate', { case: 'ablative' }),
  defineSuffix('nIn', 'nIn', 'locative', { case: 'genitive' }),
  INSTRUMENTAL,
];

const TENSES = [
  defineSuffix('DI', 'dI', 'pastTense', OTHER_PERSON),
  defineSuffix('', 'sA', 'pastTense', OTHER_PERSON),
  defineSuffix('(I)yor (I)yo', '(y)Ir', 'tense', OTHER_PERSON),
  defineSuffix('mIs', 'mIs', 'tense', { person: 'other', verbForm: 'past' }),
  defineSuffix('mAktA', '(y)Ib (y)Ip', 'tense', OTHER_PERSON),
  defineSuffix('(y)AcAk (y)AcAg (y)IcAk mAlI', '(y)AcAq (y)AcAk (y)AcAg (y)AcAy mAlI', 'tense', IRREALIS),
  defineSuffix('(y)IcAm (y)IcAz (y)AcAm (y)AcAz', '(y)AcAm', 'end', { ...IRREALIS, ...FIRST_PERSON }),
  defineSuffix('sIn sInlAr', 'sIn sInlAr', 'end', IRREALIS),
  defineSuffix('(y)Ip (y)ArAk (y)IncA', '(y)ArAq (y)ArAk (y)IncA (y)AndA (y)AndAn (y)AnnAn', 'end'),
  defineSuffix('(y)An', '(y)An', 'end', { verbForm: 'participle' }),
  defineSuffix('DIg', 'dIg dIy dIq', 'objectParticiple', NOMINALIZED),
  defineSuffix('(y)AcAg', '(y)AcAg (y)AcAy', 'objectParticiple', { ...NOMINALIZED, isIrrealis: true }),
  defineSuffix('DIklArI', 'dIqlArI dIklArI', 'possessedByThirdPerson', { verbForm: 'nominalized', person: 'other' }),
  defineSuffix('DIktAn DIkcA', 'dIqdAn dIkdAn dIqdA dIkdA dIqcA dIkcA', 'end'),
  defineSuffix('mAk', 'mAq mAk mAg mAy mAx', 'infinitive', NOMINALIZED),
  defineSuffix('mA', 'mA', 'verbalNoun', NOMINALIZED),
];

const VERB_ENDINGS = [
  ...TENSES,
  defineSuffix('(A)r (I)r', '(y)Ar', 'tense', OTHER_PERSON),
  defineSuffix('', '(y)A', 'end', NOMINALIZED),
  defineSuffix('(y)Abil', '', 'voicedVerb'),
  defineSuffix('mA (y)AmA', 'mA (y)AmmA', 'negatedVerb', { isNegated: true }),
  defineSuffix('mIyor mIyo mAz (y)AmIyor (y)AmIyo (y)AmAz', 'mIr mAz (y)AmmIr', 'tense', NEGATED),
  defineSuffix('mAdAn', 'mAdAn', 'end', { isNegated: true }),
];

const CONJUNCTION = defineSuffix('ki', 'ki', 'end');
const TENSE_COPULAS = [
  defineSuffix('(y)DI DI', '(y)dI IydI', 'pastTense', FINITE),
  defineSuffix('(y)mIs', '(y)mIs', 'tense', FINITE),
  defineSuffix('DIr', 'dIr', 'end', FINITE),
  defineSuffix('(y)ken', '(y)ken (y)kAn', 'end', { ...FINITE, person: undefined }),
];

/** The suffixes that can follow in each state. */
export const SUFFIXES_BY_STATE: Record<SuffixState, Suffix[]> = {
  noun: [defineSuffix('lAr', 'lAr', 'plural', { isPlural: true }), ...POSSESSIVES, ...CASES, ...COPULAS, SPOKEN_COPULA],
  plural: [...POSSESSIVES, ...CASES, ...COPULAS],
  possessed: [...CASES, ...COPULAS, HOUSEHOLD],
  possessedByThirdPerson: [...CASES_AFTER_THIRD_PERSON, ...COPULAS, SPOKEN_COPULA, HOUSEHOLD],
  locative: [defineSuffix('ki kiler', 'ki kI kIlAr', 'end', { case: 'genitive' }), ...COPULAS, SPOKEN_COPULA],
  predicate: COPULAS,
  verb: [defineSuffix('Il (I)n', '(y)Il (I)n', 'voicedVerb', { isPassive: true }), ...VERB_ENDINGS],
  voicedVerb: VERB_ENDINGS,
  negatedVerb: TENSES,
  // Baku speech raises the final vowel of a stem before y: ağlıyır for ağlayır.
  verbWithoutFinalVowel: [
    defineSuffix('Iyor Iyo', 'IyIr IyIb', 'tense', OTHER_PERSON),
    defineSuffix('', 'IyAndA', 'end'),
  ],
  tense: [
    defineSuffix('(y)Im (y)Iz (I)m (I)z', '(y)Am (y)Iq (y)Ik (y)Ix', 'person', { ...FINITE, ...FIRST_PERSON }),
    defineSuffix('sIn sInIz', 'sAn sInIz', 'person', { isIrrealis: true }),
    defineSuffix('lAr', 'lAr', 'thirdPersonPlural', FINITE),
    CONJUNCTION,
    ...TENSE_COPULAS,
  ],
  thirdPersonPlural: [...TENSE_COPULAS, CONJUNCTION],
  pastTense: [
    defineSuffix('m k', 'm q k x', 'person', FIRST_PERSON),
    defineSuffix('n nIz lAr', 'n nIz lAr', 'person'),
    CONJUNCTION,
  ],
  verbalNoun: [...POSSESSIVES, ...CASES],
  objectParticiple: [
    defineSuffix('Im ImIz', 'Im ImIz', 'possessed', FIRST_PERSON),
    defineSuffix('I', 'I', 'possessedByThirdPerson', OTHER_PERSON),
  ],
  infinitive: [...POSSESSIVES, ...CASES],
  person: [CONJUNCTION],
  end: [],
};

/** A word cannot end in these states. A bare verb stem is an imperative, which a dream report does not narrate with. */
export const NON_FINAL_STATES: ReadonlySet<SuffixState> = new Set([
  'verb',
  'voicedVerb',
  'negatedVerb',
  'verbWithoutFinalVowel',
  'objectParticiple',
]);
