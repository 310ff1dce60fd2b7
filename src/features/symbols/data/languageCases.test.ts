import type { Locale } from '@/core/locale';

import { interpretDream } from './interpreter';

/** A dream, and each expected match as its symbol id followed by its cue ids: `snake+kill`. */
type MatchCase = [locale: Locale, text: string, expected: string[]];

function expectMatches(locale: Locale, text: string, expected: string[]): void {
  const { matches } = interpretDream(text, locale);
  expect(matches.map(({ symbolId, cueIds }) => [symbolId, ...cueIds].join('+'))).toEqual(expected);
}

it.each<MatchCase>([
  ['en', 'The match kicked off', []],
  ['en', 'The last carriage of the train was empty', ['train']],
  ['en', 'I gave it milk', ['milk']],
  ['en', 'I stroked her hand', ['hand']],
  ['en', 'I saw her fly', ['flying']],
  ['tr', 'Filmin yarısında çıktım', []],
  ['tr', 'Bu hayra yorulur mu', []],
  ['tr', 'Hemşire iğne yaptı', ['nurse']],
  ['tr', 'Cuma gecesi gördüm', []],
  ['tr', 'Peşinden gittim ama yetişemedim', []],
  ['tr', 'Okulda değildim', []],
  ['az', 'Narın qar yağırdı', ['snow+fall']],
  ['az', 'Bazarda alma gördüm', ['market', 'apple']],
  ['az', 'Məni yenə qara basdı', []],
  ['az', 'Qızlar yuxuda ilan gördüm', ['snake']],
  ['ar', 'كانت البنت مثل القمر', ['girl']],
  ['ar', 'كان عيد ميلاد أختي', ['sister']],
  ['ar', 'ضاع جواز سفري', []],
  ['ar', 'يا بنات شفت ثعبان فسروه', ['snake']],
  ['ar', 'شفت ثعبان أنا رجال متزوج وأبحث عن وظيفة', ['snake']],
])('leaves out another sense of a word: %s %s', expectMatches);

it.each<MatchCase>([
  ['tr', 'Annemlere gittik', ['mother']],
  ['tr', 'Ekmek dilimleri vardı', ['bread']],
  ['az', 'Uşax ağlıyır', ['child', 'crying']],
  ['az', 'İt məni dişliyir', ['dog+bite']],
  ['az', 'Uşaqlar top oynuyur', ['child', 'ball', 'playing']],
  ['az', 'Balıxlar və çörəh gördüm', ['fish', 'bread']],
  ['az', 'pisiy gordum', ['cat']],
  ['az', 'Otağ boş idi', ['room']],
  ['ar', 'شفت ضو ودخان', ['fire', 'smoke']],
])('reads colloquial forms: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'I was afraid I would fall', ['fear']],
  ['en', 'I was afraid of falling', ['fear']],
  ['en', 'I wanted to fly', []],
  ['tr', 'Köpek beni ısıracaktı', ['dog']],
  ['tr', 'Düşmekten korktum', ['fear']],
  ['tr', 'Düşeceğimi sandım', []],
  ['tr', 'Uçmak istiyordum', []],
  ['tr', 'Yılanı öldürücem dedim', ['snake']],
  ['tr', 'Köpek ısırsın diye durdum', ['dog']],
  ['tr', 'Neden ağlıyorsunuz', []],
  ['az', 'İt məni dişləyəcəkdi', ['dog']],
  ['ar', 'أردت أن أطير', []],
])('leaves out an action that is intended, feared or future: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'I tried to fly', ['flying']],
  ['en', 'We nearly drowned', ['drowning']],
  ['en', 'I had a dream about flying', ['flying']],
  ['tr', 'Uçmaya çalışıyordum', ['flying']],
  ['ar', 'حاولت أن أطير', ['flying']],
])('keeps an action that is attempted or is the topic: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'My cat died', ['cat']],
  ['en', 'The tree died', ['tree']],
  ['en', 'I cried over the death of my cat', ['cat', 'crying']],
  ['en', 'My brother died', ['death', 'brother+die']],
  ['en', 'My landlord died', ['death']],
  ['tr', 'Kedim öldü', ['cat']],
  ['tr', 'Kedimin ölümü', ['cat']],
  ['tr', 'Annem öldü', ['death', 'mother+die']],
  ['az', 'Pişiyim öldü', ['cat']],
  ['ar', 'ماتت قطتي', ['cat']],
  ['ar', 'مات أخي', ['death', 'brother+die']],
])('shows death only for a person: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'My uncle died in October', ['dead-person', 'uncle']],
  ['en', 'My aunt passed three years ago', ['dead-person', 'aunt']],
  ['tr', 'Babam üç yıl önce öldü', ['dead-person', 'father']],
  ['tr', 'Amcam 2019’da vefat etti', ['dead-person', 'uncle']],
  ['tr', 'Geçen ay annemin öldüğünü gördüm', ['death', 'mother+die']],
  ['az', 'Atam iki il əvvəl ölüb', ['dead-person', 'father']],
  ['az', 'Nənəm keçən il rəhmətə gedib', ['dead-person', 'grandmother']],
])('reads an earlier death as the dead person: %s %s', expectMatches);

it.each<MatchCase>([
  ['tr', 'Ölmüş öğretmenim geldi', ['dead-person', 'teacher']],
  ['tr', 'ruyamda olmus annem geldi', ['dead-person', 'mother']],
  ['az', 'Xəstə olmuş anam gəldi', ['illness', 'mother']],
  ['az', 'xeste olmus anam geldi', ['illness', 'mother']],
  ['az', 'yuxuda olmus anam geldi', ['dead-person', 'mother']],
])('distinguishes "ölmüş" from "olmuş": %s %s', expectMatches);

it.each<MatchCase>([
  ['tr', 'Mektup geldi, açtım', ['letter+open']],
  ['tr', 'Mektup geldi, kaseti açtım', ['letter']],
  ['tr', 'Ekmek vardı, bir şey yedim', ['bread', 'eating']],
  ['az', 'Məktub gəldi, paketi açdım', ['letter']],
])('takes an object from the previous clause only when the verb has none: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'I was praying fajr', ['prayer+fajr']],
  ['en', 'I led the asr prayer', ['prayer+asr']],
  ['en', 'I did not pray fajr', []],
  ['en', 'I missed fajr', ['being-late']],
  ['en', 'I had this dream after fajr', []],
  ['en', 'There was a lunar eclipse', ['eclipse+lunar']],
  ['tr', 'Sabah namazını kılıyordum', ['prayer+fajr']],
  ['tr', 'Yatsı namazı kıldım', ['prayer+isha']],
  ['tr', 'Sabah namazını kaçırdım', ['being-late']],
  ['tr', 'Güneş tutulması vardı', ['eclipse+solar']],
  ['az', 'Şam namazı qılırdım', ['prayer+maghrib']],
  ['ar', 'صليت الظهر', ['prayer+dhuhr']],
  ['ar', 'حضرت صلاة الفجر', ['prayer+fajr']],
  ['ar', 'رأيت خسوف القمر', ['eclipse+lunar']],
])('attaches a variant cue to its own phrase: %s %s', expectMatches);

it.each<MatchCase>([
  ['en', 'My friend betrayed me', ['betrayal', 'friend']],
  ['en', 'She cheated on me', []],
  ['en', 'My wife was there. She betrayed me', ['wife']],
  ['tr', 'Arkadaşım bana ihanet etti', ['betrayal', 'friend']],
  ['tr', 'Beni aldattı', []],
  ['tr', 'Eşim bana ihanet etti', []],
  ['az', 'Mənə xəyanət edir', []],
  ['az', 'Ərim məni aldadır', ['man']],
  ['ar', 'غدر بي صديقي', ['betrayal', 'friend']],
  ['ar', 'خانني', []],
  ['ar', 'غدر بي زوجي', ['man']],
])('reads treachery, but not infidelity: %s %s', expectMatches);
