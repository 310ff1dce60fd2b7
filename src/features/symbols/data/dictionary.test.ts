import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { type Locale, LOCALES } from '@/core/locale';

import { CUE_ROLES, GRAMMATICAL_CASES } from '../domain/cue';
import { type DreamSymbol, SYMBOL_CATEGORIES } from '../domain/dreamSymbol';
import { GRAMMARS } from '../domain/languages/grammars';
import { WORD_CLASSES } from '../domain/matching/languageRules';
import { getCueName, getCues, getSymbols } from './dictionary';
import { interpretDream } from './interpreter';
import { getLanguageRules } from './lexicons';

const SYMBOL_DIRECTORY = path.join(__dirname, '../../../../assets/data/symbols');
const ID_PATTERN = /^[a-z]+(?:-[a-z]+)*$/;
const SCRIPT_PATTERNS: Record<Locale, RegExp> = {
  tr: /^[^\p{Script=Arabic}\p{Script=Cyrillic}əƏ]+$/u,
  az: /^[^\p{Script=Arabic}\p{Script=Cyrillic}]+$/u,
  en: /^(?:[^\p{Script=Arabic}\p{Script=Cyrillic}əƏ]|ﷺ)+$/u,
  ar: /^[^\p{Script=Latin}\p{Script=Cyrillic}]+$/u,
};
const VERB_PATTERNS: Record<Locale, RegExp> = { tr: /m[ae]k$/, az: /m(?:aq|ək)$/, en: /^[a-z]/, ar: /^\S+\/ي\S+/ };

function createLocalizedSchema<Schema extends z.ZodType>(createSchema: (locale: Locale) => Schema) {
  return z.strictObject({
    tr: createSchema('tr'),
    az: createSchema('az'),
    en: createSchema('en'),
    ar: createSchema('ar'),
  });
}

const createTextSchema = (locale: Locale) => z.string().regex(SCRIPT_PATTERNS[locale]);
const sentenceSchema = createLocalizedSchema((locale) => createTextSchema(locale).max(200));
const phraseSchema = createLocalizedSchema((locale) => createTextSchema(locale).max(90).regex(/[^.]$/));
const keywordsSchema = createLocalizedSchema((locale) => z.array(createTextSchema(locale)).min(1));
const verbKeywordsSchema = createLocalizedSchema((locale) =>
  z.array(createTextSchema(locale).regex(VERB_PATTERNS[locale])),
).partial();
const meaningSchema = z.strictObject({
  source: z.enum(['ibnSirin', 'nabulsi']),
  citation: z.strictObject({ volume: z.int().positive(), page: z.int().positive(), term: createTextSchema('ar') }),
  text: sentenceSchema,
});
const symbolSchema = z.strictObject({
  id: z.string().regex(ID_PATTERN),
  category: z.enum(SYMBOL_CATEGORIES),
  weight: z.int().min(1).max(5),
  name: phraseSchema,
  nameInSentence: phraseSchema,
  keywords: keywordsSchema,
  verbKeywords: verbKeywordsSchema.optional(),
  contextKeywords: createLocalizedSchema((locale) =>
    z.array(z.strictObject({ keyword: createTextSchema(locale), context: z.array(createTextSchema(locale)).min(1) })),
  )
    .partial()
    .optional(),
  meanings: z.array(meaningSchema).min(1),
  summaryText: phraseSchema,
  conditionalMeanings: z
    .array(meaningSchema.extend({ cueId: z.string(), condition: phraseSchema, text: phraseSchema }))
    .optional(),
  classicalAnalogue: phraseSchema.optional(),
});
const cueSchema = z.strictObject({
  id: z.string().regex(ID_PATTERN),
  role: z.enum(CUE_ROLES),
  name: phraseSchema,
  keywords: keywordsSchema.partial().optional(),
  verbKeywords: verbKeywordsSchema.optional(),
  objectCases: z.array(z.enum(GRAMMATICAL_CASES)).optional(),
  converseCueId: z.string().optional(),
  isAimedAtDreamer: z.boolean().optional(),
});

function listSchemaErrors(records: { id: string }[], schema: z.ZodType): string[] {
  return records.flatMap(
    (record) =>
      schema.safeParse(record).error?.issues.map((issue) => `${record.id}.${issue.path.join('.')}: ${issue.message}`) ??
      [],
  );
}

function listDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns each value that `listValues` gives for more than one symbol, with the ids of those symbols. */
function listSharedValues(listValues: (symbol: DreamSymbol) => string[]): string[] {
  const idsByValue = new Map<string, string[]>();
  for (const symbol of getSymbols()) {
    for (const value of new Set(listValues(symbol)))
      idsByValue.set(value, [...(idsByValue.get(value) ?? []), symbol.id]);
  }
  return [...idsByValue].filter(([, ids]) => ids.length > 1).map(([value, ids]) => `${value}: ${ids.join(', ')}`);
}

describe('symbols', () => {
  it('are all listed in symbolFiles.ts', () => {
    const listedFiles = readFileSync(path.join(__dirname, 'symbolFiles.ts'), 'utf8').match(/(?<=symbols\/).+\.json/g);
    const files = readdirSync(SYMBOL_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.json'))
      .map((file) => file.replaceAll(path.sep, '/'));
    expect(listedFiles?.sort()).toEqual(files.sort());
  });

  it('satisfy the schema, in the script of each locale', () => {
    expect(listSchemaErrors(getSymbols(), symbolSchema)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(listDuplicates(getSymbols().map(({ id }) => id))).toEqual([]);
  });

  it('use only existing cues, each once', () => {
    const knownIds = new Set(getCues().map(({ id }) => id));
    const errors = getSymbols().flatMap(({ id, conditionalMeanings = [] }) => {
      const cueIds = conditionalMeanings.map(({ cueId }) => cueId);
      return [...cueIds.filter((cueId) => !knownIds.has(cueId)), ...listDuplicates(cueIds)].map(
        (cueId) => `${id}: ${cueId}`,
      );
    });
    expect(errors).toEqual([]);
  });
});

describe('cues', () => {
  it('satisfy the schema', () => {
    expect(listSchemaErrors(getCues(), cueSchema)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(listDuplicates(getCues().map(({ id }) => id))).toEqual([]);
  });

  it('are named in the requested locale', () => {
    expect(getCueName('black', 'tr')).toBe('Siyah');
  });
});

describe.each(LOCALES)('in %s', (locale) => {
  it('no two symbols share a name', () => {
    expect(listSharedValues(({ name }) => [name[locale]])).toEqual([]);
  });

  it('no two symbols share the text of a meaning', () => {
    expect(listSharedValues(({ meanings }) => meanings.map(({ text }) => text[locale]))).toEqual([]);
  });

  it('no two symbols claim a keyword without a context', () => {
    const normalizeKeyword = (keyword: string): string =>
      keyword.split(/[ -]/).map(GRAMMARS[locale].normalizeWord).join(' ');
    const listKeywords = ({ keywords, verbKeywords }: DreamSymbol): string[] => [
      ...keywords[locale].map(normalizeKeyword),
      ...(verbKeywords?.[locale] ?? []).map((verb) => `${normalizeKeyword(verb)} (verb)`),
    ];
    expect(listSharedValues(listKeywords)).toEqual([]);
  });

  it('each symbol is found by its own name', () => {
    const missedSymbols = getSymbols().filter(
      ({ id, name }) => !interpretDream(name[locale], locale).matches.some(({ symbolId }) => symbolId === id),
    );
    expect(missedSymbols.map(({ id, name }) => `${id}: ${name[locale]}`)).toEqual([]);
  });

  it('each cue has a keyword', () => {
    const emptyCues = getCues().filter(({ keywords, verbKeywords }) => !keywords?.[locale] && !verbKeywords?.[locale]);
    expect(emptyCues.map(({ id }) => id)).toEqual([]);
  });

  it('the language rules name only existing word classes', () => {
    const rules = getLanguageRules(locale);
    const classNames = [...Object.keys(rules.wordClasses), ...(JSON.stringify(rules).match(/(?<=\$)\w+/g) ?? [])];
    expect(WORD_CLASSES).toEqual(expect.arrayContaining(classNames));
  });
});
