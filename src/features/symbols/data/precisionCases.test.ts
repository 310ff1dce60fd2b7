import type { Locale } from '@/core/locale';

import { interpretDream } from './interpreter';

/** A dream, and each expected match as its symbol id followed by its cue ids, separated by spaces. */
type MatchCase = [locale: Locale, text: string, expected: string];

function expectMatches(locale: Locale, text: string, expected: string): void {
  const { matches } = interpretDream(text, locale);
  expect(matches.map(({ symbolId, cueIds }) => [symbolId, ...cueIds].join('+')).join(' ')).toBe(expected);
}

it.each<MatchCase>([
  ['en', 'my sister is a nurse and i dreamt of a wolf', 'wolf'],
  ['en', 'My sister moved abroad. I dreamt she had a wolf', 'wolf sister'],
  ['en', 'I watched a shark film before bed. There was a wolf', 'wolf'],
  ['tr', 'nişanlıyım bir kızım var rüyamda kurt gördüm', 'wolf'],
  ['tr', 'selam borcum çok rüyamda gölde kurt gördüm', 'wolf lake'],
  ['az', 'subayam bacım həkimdir yuxuda canavar gördüm', 'wolf'],
  ['ar', 'انا مطلقة وعندي بنت حلمت بذئب', 'wolf'],
])('leaves out a preamble: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'I saw a snake in my dream and a wolf', 'snake wolf'],
  ['en', 'There was a snake. Then I dreamt of a wolf', 'snake wolf'],
  ['en', 'I woke up in a hospital', 'hospital'],
  ['en', 'There was a wolf and he woke up near a lake', 'wolf lake'],
  ['en', 'A wolf said I hope you like honey', 'wolf honey'],
  ['en', 'in real life I have a horse', 'horse'],
  ['tr', 'bir yılan gördüm rüyamda bahçedeydi', 'snake garden'],
  ['tr', 'rüyamda evliyim ve bir kurt var', 'wolf'],
  ['ar', 'رأيت كأني أطير', 'flying'],
])('keeps a telling that only resembles a remark: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'there was a wolf i woke up on the sofa', 'wolf'],
  ['en', 'there was a wolf i woke up thirsty fell asleep again and saw a lake', 'wolf lake'],
  ['en', 'There was a wolf. I have a horse in real life', 'wolf'],
  ['en', 'there was a wolf does it mean money', 'wolf'],
  ['en', 'There was a wolf. Money, perhaps?', 'wolf'],
  ['en', 'A wolf stood by a lake near a tree. My boss is difficult', 'wolf lake tree'],
  ['en', 'a wolf stood by a lake near a tree probably my exams', 'wolf lake tree'],
  ['tr', 'kurt gördüm uyanınca kedim yanımdaydı', 'wolf'],
  ['tr', 'kurt gördüm gerçekte köpeğim var', 'wolf'],
  ['tr', 'kurt gördüm para mı demek', 'wolf'],
  ['az', 'canavar gördüm oyandım pişik yanımda idi', 'wolf'],
  ['az', 'canavar gördüm bu pula işarədir', 'wolf'],
  ['ar', 'شفت ذئب وصحيت وشربت ماء', 'wolf'],
  ['ar', 'شفت ذئب هل يدل على المال', 'wolf'],
  ['ar', 'رأيت قبيل الفجر ذئبا', 'wolf'],
])('leaves out a remark after the dream: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'There was a wolf as heavy as a cow', 'wolf'],
  ['en', 'The wolf stared like a big lion', 'wolf'],
  ['en', 'It looked like a snake', 'snake'],
  ['tr', 'gemi gibi bir balık vardı', 'fish'],
  ['az', 'gəmi kimi bir balıq vardı', 'fish'],
  ['ar', 'شفت ذئب مثل الحصان', 'wolf'],
])('leaves out a simile: %s %s', expectMatches);

it.each<MatchCase>([
  ['ar', 'ثم ذهب أخي إلى بيت الله', 'kaaba brother'],
  ['ar', 'رأيت ذئبا وذهب محمد إلى السوق', 'wolf market'],
  ['ar', 'لبست فستانا فذهب عني', 'dress'],
  ['ar', 'لبس ثوبه وذهب', 'clothes'],
  ['ar', 'رأيت ذهب أمي', 'gold mother'],
  ['ar', 'قصصت الورقة وشعر أخي بالتعب', 'brother paper tiredness'],
  ['ar', 'شفت ثعبان وقتله اخوي', 'snake brother'],
  ['ar', 'لقيت المفتاح مش شغال', 'key'],
  ['en', 'A stranger killed my neighbour', 'killing stranger neighbour'],
  ['en', 'I was driving a truck', 'truck+ride'],
  ['en', 'I climbed out', ''],
  ['tr', 'emniyet kemerini taktım', ''],
  ['tr', 'asansörde düğmeye bastım', 'elevator'],
  ['tr', 'kova ağzına kadar doluydu', 'bucket'],
  ['tr', 'birden ışıklar gitti', ''],
  ['tr', 'kapıda adım yazıyor', 'door'],
  ['az', 'liftə mindim', 'elevator'],
  ['az', 'saatın əqrəbləri dayandı', 'clock'],
])('leaves out another sense: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'I was in a forest. I dreamt that a wolf came', 'wolf forest'],
  ['en', 'I was at a funeral yesterday. I dreamt that a wolf came', 'wolf'],
])('keeps an undated scene before the opener: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'A wolf came. I woke up my sister and we left for the lake', 'wolf sister lake'],
  ['en', 'a wolf came i woke up my sister was on the sofa', 'wolf'],
])('distinguishes waking someone from waking up: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'It was a few feet away and shoulder high', ''],
  ['en', 'It was olive green', 'green'],
  ['en', 'We met at the burger joint', ''],
  ['en', 'I had to book a ticket', ''],
  ['en', 'The candle went out', 'candle'],
])('leaves out a measure, a shade, a compound modifier and another verb sense: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'We stood shoulder to shoulder', ''],
  ['en', 'My blood ran cold', ''],
])('ignores an idiom with a word that can be a verb: %s %s', expectMatches);
