import { createMatcher } from '../../../../../../tests/support/matcherFixture';

const { describeMatches } = createMatcher('ar', {
  snake: {
    keywords: ['ثعبان', 'ثعابين', 'حية', 'أفعى'],
    cueIds: ['kill', 'bite', 'black', 'white', 'at-home'],
    category: 'animals',
  },
  cat: { keywords: ['قطة'], cueIds: ['black', 'white'], category: 'animals' },
  dog: { keywords: ['كلب'], cueIds: ['chase'], category: 'animals' },
  bird: { keywords: ['عصفور'], cueIds: ['kill'], category: 'animals' },
  lion: { keywords: ['أسد'], category: 'animals' },
  car: { keywords: ['سيارة'], cueIds: ['ride'] },
  tooth: { keywords: ['أسنان'], cueIds: ['fall-out'] },
  water: { keywords: ['ماء'], cueIds: ['clear', 'drink'] },
  sea: { keywords: ['بحر'], cueIds: ['swim'] },
  well: { keywords: ['بئر'], cueIds: ['fall-into'] },
  house: { keywords: ['بيت'] },
  kaaba: { keywords: ['بيت الله'] },
  'wedding-dress': { keywords: ['فستان الزفاف'] },
  gold: { keywords: ['ذهب'] },
  hair: { keywords: ['شعر'] },
  beard: { keywords: ['لحية'] },
  road: { keywords: ['طريق'] },
  face: { keywords: ['وجه'] },
  imam: { keywords: ['إمام'] },
  bread: { keywords: ['خبز'], cueIds: ['eat', 'receive'] },
  mother: { keywords: ['أم'], category: 'people' },
  grandmother: { keywords: ['جدة'], category: 'people' },
  father: { keywords: ['أب'], cueIds: ['smile'], category: 'people' },
  'dead-person': { keywords: ['المتوفى'], cueIds: ['smile', 'bestow'], category: 'people' },
  child: { keywords: ['طفل'], category: 'people' },
  pregnancy: { keywords: ['حامل'] },
  pain: { keywords: ['ألم'] },
  door: { keywords: ['باب'], cueIds: ['open'] },
  village: { keywords: ['قرية'] },
  cypress: { keywords: ['سرو'] },
  butterfly: { keywords: ['فراشة'], category: 'animals' },
  egg: { keywords: ['بيضة'], category: 'food' },
  market: { keywords: ['سوق'] },
  cousin: { keywords: ['ابن عم'], category: 'people' },
  shepherd: { keywords: ['راعي'], category: 'people' },
  head: { keywords: ['رأس'], category: 'body' },
  wind: { keywords: ['ريح'] },
  honey: { keywords: ['عسل'], category: 'food' },
  bed: { keywords: ['فراش'] },
  flying: { verbKeywords: ['طار/يطير'], category: 'actions' },
  crying: { verbKeywords: ['بكى/يبكي'], category: 'actions' },
});

function expectMatches(text: string, expected: string[]): void {
  expect(describeMatches(text)).toEqual(expected);
}

it.each([
  ['فوجئت به وبالثعبان معا', ['snake']],
  ['أين تركت سيارتي', ['car']],
  ['دخلنا فبيتهم قريب', ['house']],
  ['رأيت أسدا هناك', ['lion']],
  ['شربت من مائه', ['water+drink']],
  ['جاء أبوها', ['father']],
  ['رأيت سيارات وقطتين', ['car', 'cat']],
])('reads proclitics and pronoun suffixes: %s', expectMatches);

it.each([
  ['كنت أطير عاليا', ['flying']],
  ['ثم طرت عاليا', ['flying']],
  ['بكيت طويلا', ['crying']],
  ['كانوا بيبكوا', ['crying']],
])('reads verb forms: %s', expectMatches);

it.each([
  ['رَأَيْتُ ثُعْبَانًا', ['snake']],
  ['رأيت البـــحـــر', ['sea']],
  ['رايت افعي هناك', ['snake']],
  ['نظرت داخل البير', ['well']],
  ['شفت سياره هناك', ['car']],
])('ignores harakat, tatweel and variant spellings: %s', expectMatches);

it.each([
  ['نظرت إلى السماء', []],
  ['كانت له لحية طويلة', ['beard']],
  ['وجدت طريقة أخرى', []],
])('does not match a part of a word: %s', expectMatches);

it.each([
  ['زرت بيت الله', ['kaaba']],
  ['لبست فستان زفاف', ['wedding-dress']],
])('prefers a phrase to its words: %s', expectMatches);

it.each([
  ['ذهب الرجل إلى هناك', []],
  ['لبست خاتما من ذهب', ['gold']],
  ['شعر الرجل بالتعب', []],
  ['كان شعري طويلا', ['hair']],
  ['أكان قريبا أم بعيدا', []],
  ['جاءت أمي وجدتي', ['mother', 'grandmother']],
  ['ثم وجدته هناك', []],
  ['وقفت أمام الناس', []],
  ['رأيت وجه الرجل', ['face']],
])('settles homographs: %s', expectMatches);

it.each([
  ['لم يكن هناك ماء', []],
  ['لم يكن في البئر ماء', ['well']],
  ['لم يكن ثعبانا بل كلبا', ['dog']],
  ['لم أخف من الثعبان', ['snake']],
  ['بعد ما طرت استيقظت', ['flying']],
])('leaves out what is absent or negated: %s', expectMatches);

it.each([
  ['رأيت قطة سوداء وثعبانا أبيض', ['cat+black', 'snake+white']],
  ['كان الماء صافيا', ['water+clear']],
  ['لم يكن الماء صافيا', ['water']],
])('gives each adjective to its own noun: %s', expectMatches);

it.each([
  ['قتلت الثعبان', ['snake+kill']],
  ['قتلت الحية عصفورا', ['snake', 'bird']],
  ['الثعبان قتل عصفورا', ['snake', 'bird']],
  ['لدغتني حية', ['snake+bite']],
  ['الثعبان لم يلدغني', ['snake']],
  ['رأيت كلبا يطاردني', ['dog+chase']],
  ['سقطت أسناني', ['tooth+fall-out']],
  ['وقعت في البئر', ['well+fall-into']],
  ['كنت أسبح بالبحر', ['sea+swim']],
  ['كنت راكب سيارة', ['car+ride']],
])('attaches an action by its role: %s', expectMatches);

it.each([
  ['جاء ثعبان فقتلته', ['snake+kill']],
  ['رأيت حية ولدغتني', ['snake+bite']],
])('follows a pronoun suffix: %s', expectMatches);

it.each([
  ['رأيت أبي المتوفى يبتسم', ['dead-person+smile', 'father+smile']],
  ['أبي المتوفى أعطاني خبزا', ['dead-person+bestow', 'father', 'bread+receive']],
])('reads a late relative as two symbols: %s', expectMatches);

it.each([
  ['شفت بيتو', ['house']],
  ['شفت ثعبان وقتلتو', ['snake+kill']],
  ['عضاتني أفعى', ['snake+bite']],
  ['كانوا ديبكون', ['crying']],
])('reads dialect affixes: %s', expectMatches);

it.each([
  ['فتحت الباب', ['door+open']],
  ['فسروا حلمي', []],
  ['اخذتها ثم قريتها', []],
  ['كنت اكل خبز', ['bread+eat']],
])('prefers a verb to a word that only resembles it: %s', expectMatches);

it.each([
  ['السلام عليكم انا متزوجة وعندي طفل حلمت بقطة', ['cat']],
  ['انا حامل وحلمت بقطة', ['cat']],
  ['حلمت بقطة مع العلم اني حامل', ['cat']],
  ['حلمت بقطة وصحيت وانا ابكي', ['cat']],
  ['انا متزوجة حلمت اني حامل', ['pregnancy']],
])('leaves out remarks about waking life: %s', expectMatches);

it.each([
  ['طفل اسمه أسد', ['child']],
  ['ابي تفسير حلمي', []],
  ['رأيت رجلا حامل شنطة', []],
  ['كان على فراشه', ['bed']],
  ['حلمت بفراشه ملونه', ['butterfly']],
  ['ما حسيت بألم', []],
  ['شفت قطه بيضه', ['cat+white']],
  ['كسرت بيضه', ['egg']],
  ['كنت عم سوق', []],
  ['ابني عم يبكي', ['crying']],
])('reads a word by its neighbors: %s', expectMatches);

it.each([
  ['أسناني الأمامية سقطت', ['tooth+fall-out']],
  ['أسنان أمي سقطت', ['tooth+fall-out', 'mother']],
  ['الثعبان لدغ أمي', ['snake', 'mother']],
  ['رأيت عصفورا هناك ثم طار', ['bird']],
])('finds the subject and the object of a verb: %s', expectMatches);

it.each([
  ['جاء راعي السيارة', ['car']],
  ['جاء الراعي ومعه قطيع', ['shepherd']],
  ['وقفت عند رأس الطريق', ['road']],
  ['شميت ريحه خبز', ['bread']],
  ['قطه لونها عسلي', ['cat']],
  ['لم أشعر بأي ألم', []],
  ['حلمت بقطة وقمت وانا ابكي', ['cat']],
])('excludes a dialect, figurative or negated sense: %s', expectMatches);
