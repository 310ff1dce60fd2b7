import * as fc from 'fast-check';

import { type Locale, LOCALES, type Localized } from '@/core/locale';
import { toUpperCase } from '@/core/text/letterCase';

import { DICTIONARY_VERSION, findSymbol } from './dictionary';
import { interpretDream } from './interpreter';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const WORDS: Localized = {
  tr: 'yılanı öldürdüm siyah köpeğin ağacı su yoktu şu dış dişlerim ışık inek uçuyordum bir ve rahmetli babam , .',
  az: 'ilanı öldürdüm qara çörəyi uşağı su yox idi dişlərim işıq uçurdum bir və rəhmətlik atam , .',
  en: "I killed the black snake snake's a no water teeth fell out and it was café my late father , .",
  ar: 'قتلت الثعبان أسود وبالماء لم يكن هناك أسناني سقطت بئر أطير أبي المتوفى في ، .',
};

function createDreamArbitrary(locale: Locale): fc.Arbitrary<string> {
  return fc.array(fc.constantFrom(...WORDS[locale].split(' ')), { maxLength: 14 }).map((words) => words.join(' '));
}

function describeDream(text: string, locale: Locale): unknown {
  const { matches, summary } = interpretDream(text, locale);
  return { summary, matches: matches.map(({ symbolId, cueIds }) => ({ symbolId, cueIds })) };
}

it('interprets a dream', () => {
  const interpretation = interpretDream('I saw a snake near water', 'en');
  expect(interpretation.matches.map(({ symbolId }) => symbolId)).toEqual(['snake', 'water']);
  expect(interpretation).toMatchObject({ locale: 'en', keywordLocale: 'en', dictionaryVersion: DICTIONARY_VERSION });
});

it('matches in the keyword locale and writes the summary in the interface locale', () => {
  expect(interpretDream('Rüyamda yılan gördüm', 'en', 'tr').summary).toContain(findSymbol('snake')?.summaryText.en);
});

it.each<[string, Locale]>([
  ['Thank God, I dreamt it last night and then I woke up', 'en'],
  ["Allah'a şükür, dün gece rüyamda gördüm ve uykudan uyandım", 'tr'],
  ['Allaha şükür, dünən gecə yuxuda gördüm və yuxudan oyandım', 'az'],
  ['الحمد لله، رأيت في المنام ثم استيقظت من النوم', 'ar'],
])('finds no symbol in pious phrases and the dream frame: %s', (text, locale) => {
  expect(interpretDream(text, locale)).toMatchObject({ matches: [], summary: '' });
});

describe.each(LOCALES)('properties in %s', (locale) => {
  const noise = fc.string({ unit: 'binary', maxLength: 8 });
  const noisyDream = fc.array(fc.oneof(createDreamArbitrary(locale), noise)).map((parts) => parts.join(' '));

  it('accepts any text, and returns spans on its word boundaries', () => {
    const property = fc.property(noisyDream, (text) => {
      for (const [start, end] of interpretDream(text, locale).matches.flatMap((match) => [
        ...match.spans,
        ...match.cueSpans,
      ])) {
        expect(text.slice(start, end)).toMatch(/^[\p{L}\p{Nd}](?:.*[\p{L}\p{M}\p{Nd}\p{Cf}])?$/su);
        expect(text.slice(0, start)).not.toMatch(/\p{L}$/u);
        expect(text.slice(end)).not.toMatch(/^[\p{L}\p{M}]/u);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each<[string, (text: string) => string]>([
    ['decomposed letters', (text) => text.normalize('NFD')],
    ['capitals', (text) => toUpperCase(text, locale)],
    ['extra whitespace', (text) => `\n ${text.replaceAll(' ', ' \t\n ')}  `],
  ])('gives the same result with %s', (_, transformText) => {
    const property = fc.property(createDreamArbitrary(locale), (text) => {
      expect(describeDream(transformText(text), locale)).toEqual(describeDream(text, locale));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds nothing in one endless word', () => {
    expect(interpretDream(WORDS[locale].replace(/\P{L}/gu, '').repeat(300), locale).matches).toEqual([]);
  });
});
