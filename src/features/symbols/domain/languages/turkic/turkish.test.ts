import { createMatcher } from '../../../../../../tests/support/matcherFixture';

const { describeMatches } = createMatcher('tr', {
  snake: { keywords: ['yılan'], cueIds: ['kill', 'bite', 'black', 'white', 'at-home'], category: 'animals' },
  dog: { keywords: ['köpek'], cueIds: ['chase'], category: 'animals' },
  cat: { keywords: ['kedi'], cueIds: ['black', 'white'], category: 'animals' },
  bird: { keywords: ['kuş'], cueIds: ['kill', 'fly'], category: 'animals' },
  horse: { keywords: ['at'], category: 'animals' },
  bear: { keywords: ['ayı'], category: 'animals' },
  wolf: { keywords: ['kurt'], category: 'animals' },
  shark: { keywords: ['köpek balığı'], category: 'animals' },
  moon: { keywords: ['ay'] },
  tree: { keywords: ['ağaç'] },
  nose: { keywords: ['burun'] },
  tooth: { keywords: ['diş'], cueIds: ['fall-out'] },
  water: { keywords: ['su'], cueIds: ['clear', 'drink', 'walk'] },
  head: { keywords: ['kafa'], category: 'body' },
  car: { keywords: ['araba'], cueIds: ['buy'] },
  village: { keywords: ['köy'], cueIds: ['exit'] },
  sea: { keywords: ['deniz'], cueIds: ['swim'] },
  well: { keywords: ['kuyu'], cueIds: ['fall-into'] },
  snow: { keywords: ['kar'] },
  gold: { keywords: ['altın'] },
  rose: { keywords: ['gül'] },
  clock: { keywords: ['saat'] },
  kaaba: { keywords: ['kâbe'] },
  light: { keywords: ['ışık'] },
  bread: { keywords: ['ekmek'], cueIds: ['eat', 'give', 'receive'] },
  honey: { keywords: ['bal'], cueIds: ['eat'] },
  mirror: { keywords: ['ayna'], cueIds: ['break'] },
  face: { contextKeywords: { yüz: ['yıkamak', 'ayna'] } },
  wife: { keywords: ['karı'], category: 'people' },
  father: { keywords: ['baba'], cueIds: ['smile'], category: 'people' },
  'dead-person': {
    keywords: ['rahmetli', 'ölmüş baba', 'ölü biri', 'ölü bir adam'],
    cueIds: ['smile', 'bestow', 'take-away'],
    category: 'people',
  },
  prayer: { verbKeywords: ['namaz kılmak'] },
  flying: { verbKeywords: ['uçmak'], category: 'actions' },
  drinking: { verbKeywords: ['içmek'], category: 'actions' },
  crying: { verbKeywords: ['ağlamak'], category: 'actions' },
  laughing: { verbKeywords: ['gülmek'], category: 'actions' },
  death: { verbKeywords: ['ölmek'], category: 'events' },
});

function expectMatches(text: string, expected: string[]): void {
  expect(describeMatches(text)).toEqual(expected);
}

it.each([
  ['Yılanlardan çok korktum', ['snake']],
  ['Meğer denizdeymişiz', ['sea']],
  ["Kâbe'yi gördüm", ['kaaba']],
  ['Ön dişlerim', ['tooth']],
  ['Duvardaki saati gördüm', ['clock']],
])('reads suffix chains: %s', expectMatches);

it.each([
  ['Köpeğin sesini duydum', ['dog']],
  ['Ağacı gördüm', ['tree']],
  ['Burnum büyümüştü', ['nose']],
  ['Suyun sesi geldi', ['water']],
])('reads softened consonants and lost vowels: %s', expectMatches);

it.each([
  ['Havada uçuyordum', ['flying']],
  ['Havada uçuyodum', ['flying']],
  ['Sonra uçmuşum', ['flying']],
  ['Ağlayarak uyandım', ['crying']],
  ['Ağladığımı gördüm', ['crying']],
])('reads a verb in any tense: %s', expectMatches);

it.each([
  ['Ayakta aynı sunumu yaptım', []],
  ['Birisi beni kurtardı', []],
])('rejects an invalid suffix chain: %s', expectMatches);

it.each([
  ['BÜYÜK BİR YILAN GÖRDÜM', ['snake']],
  ['Işık büyüyordu', ['light']],
  ['ruyamda kopek ve yilan vardi', ['dog', 'snake']],
])('reads capitals and text without special letters: %s', expectMatches);

it.each([
  ['Şu tarafa gittim', []],
  ['Dış tarafa gittim', []],
  ['Sonra sabah oldu', []],
  ['Çok kus dedi', []],
  ['Dedem birden öldü', ['death']],
])('takes a typed special letter as evidence: %s', expectMatches);

it.each([
  ['Masanın altında saklandım', []],
  ['Hepsini dışarı attım', []],
  ['Karım bana bakıyordu', ['wife']],
  ['Üç ay önce gördüm', []],
  ['Bir ayı geliyordu', ['bear']],
  ['Bana bir gül uzattı', ['rose']],
  ['Bana bakıp güldü', ['laughing']],
  ['Yüzümü yıkadım', ['face']],
  ['Yüz lira verdim', []],
])('settles homographs: %s', expectMatches);

it.each([
  ['Köpek balıkları geldi', ['shark']],
  ['Köpek balığından kaçtım', ['shark']],
  ['Namazımı kılıyordum', ['prayer']],
])('inflects the head of a phrase: %s', expectMatches);

it.each([
  ['Arkadaşım Deniz geldi', []],
  ["Deniz'e mektup yazdım", []],
  ['Deniz çok güzeldi', ['sea']],
])('does not read a personal name as a symbol: %s', expectMatches);

it.each([
  ['Hiç su yoktu', []],
  ['Su ve ekmek yoktu', []],
  ['Yılan değildi, köpekti', ['dog']],
  ['Hiç ağlamadım', []],
  ['Hiç su akmadı', []],
  ['Yılandan korkmadım', ['snake']],
])('leaves out what is absent or negated: %s', expectMatches);

it.each([
  ['Siyah bir kedi ve beyaz bir yılan', ['cat+black', 'snake+white']],
  ['Su çok berraktı', ['water+clear']],
  ['Su berrak değildi', ['water']],
  ['Bir yılan gördüm, simsiyahtı', ['snake+black']],
])('gives each adjective to its own noun: %s', expectMatches);

it.each([
  ['Yılanı öldürdüm', ['snake+kill']],
  ['Yılanı öldürüp kaçtım', ['snake+kill']],
  ['Yılan bir kuşu öldürdü', ['snake', 'bird']],
  ['Yılan beni soktu', ['snake+bite']],
  ['Yılan beni sokmadı', ['snake']],
  ['Beni kovalayan köpek durdu', ['dog+chase']],
  ['Dişlerimin döküldüğünü gördüm', ['tooth+fall-out']],
  ['Ayna kırıldı', ['mirror+break']],
  ['Kuyuya düştüm', ['well+fall-into']],
  ['Denizde yüzüyordum', ['sea+swim']],
  ['Ekmek ve bal yedim', ['bread+eat', 'honey+eat']],
  ['Evimde yılan vardı', ['snake+at-home']],
  ['Yılanı öldürmek istedim', ['snake']],
])('attaches an action by case and person: %s', expectMatches);

it.each([
  ['Bir yılan geldi, onu öldürdüm', ['snake+kill']],
  ['Bir yılan gördüm, beni ısırdı', ['snake+bite']],
])('follows a pronoun or an omitted argument: %s', expectMatches);

it.each([
  ['Rahmetli babam gülümsüyordu', ['dead-person+smile', 'father+smile']],
  ['Vefat eden babam gülümsedi', ['dead-person+smile', 'father+smile']],
  ['Rahmetli babam bana ekmek verdi', ['dead-person+bestow', 'father', 'bread+receive']],
])('reads a late relative as two symbols: %s', expectMatches);

it.each([
  ['Ölü bi adam gördüm', ['dead-person']],
  ['Ölü bir kuş gördüm', ['bird']],
])('distinguishes the indefinite article from the indefinite pronoun: %s', expectMatches);

it.each([
  ['Sabah olmuş babam geldi', ['father']],
  ['ruyamda olmus babam geldi', ['dead-person', 'father']],
  ['aksam yemyesil olmus babam geldi', ['father']],
])('distinguishes olmuş from ölmüş: %s', expectMatches);

it.each([
  ['Ona içirdim', []],
  ['Her sabah içerdim', ['drinking']],
  ['Ağlamadan anlattım', []],
])('does not read a causative or a negative converb as the plain verb: %s', expectMatches);

it.each([
  ['Kuş gibi uçuyordum', ['flying']],
  ['Kafayı yiyordum', []],
  ['Çeşmeden su akmıyordu', []],
])('omits the noun of a simile, an idiom or a negated event: %s', expectMatches);

it.each([
  ['Yılanı öldürecektim', ['snake']],
  ['Yılan ısırır mı diye baktım', ['snake']],
  ['Rahmetli gitmek istedi', ['dead-person']],
])('does not attach an action that does not take place: %s', expectMatches);

it.each([
  ['Yılan kediyi ısırdı', ['snake', 'cat']],
  ['Komşu babama ekmek verdi', ['father', 'bread']],
  ['Bir yılan gördüm, biri beni ısırdı', ['snake']],
  ['Eşim yılanı öldürürken baktım', ['snake']],
])('does not attach an action of or to a third party: %s', expectMatches);

it.each([
  ['Suyun üstünde yürüdüm', ['water+walk']],
  ['Suyun kenarında yürüdüm', ['water']],
  ['Köydeki ağaca çıktım', ['village', 'tree']],
  ['Yılanın kafasını ezdim', ['snake+kill', 'head']],
  ['Araba aldım', ['car+buy']],
])('finds the object in a postpositional, possessive or cue phrase: %s', expectMatches);

it.each([
  ['Rahmetli geldi, benden ekmek istedi', ['dead-person+take-away', 'bread']],
  ['Bir kuş geldi, sonra uçtu', ['bird+fly']],
  ['Deniz büyük uçmaya çalışıyorum', ['sea', 'flying']],
])('finds an omitted subject: %s', expectMatches);

it.each([
  ['Ekmek yerine yılan vardı', ['snake']],
  ['Kedi bir yılan şeklinde kıvrıldı', ['cat']],
])('omits a noun that is replaced or only gives a shape: %s', expectMatches);
