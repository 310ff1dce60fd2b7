import { createMatcher } from '../../../../../../tests/support/matcherFixture';

const { describeMatches } = createMatcher('az', {
  snake: { keywords: ['ilan'], cueIds: ['kill', 'bite', 'black'], category: 'animals' },
  dog: { keywords: ['it'], category: 'animals' },
  horse: { keywords: ['at'], category: 'animals' },
  bread: { keywords: ['çörək'], cueIds: ['eat'] },
  child: { keywords: ['uşaq'], category: 'people' },
  son: { keywords: ['oğul'], category: 'people' },
  father: { keywords: ['ata'], category: 'people' },
  brother: { keywords: ['qardaş'], category: 'people' },
  'dead-person': { keywords: ['rəhmətlik'], category: 'people' },
  snow: { keywords: ['qar'] },
  stone: { keywords: ['daş'] },
  key: { keywords: ['açar'], cueIds: ['lose'] },
  tooth: { keywords: ['diş'], cueIds: ['fall-out'] },
  palm: { keywords: ['ovuc'] },
  iron: { keywords: ['dəmir'] },
  blood: { keywords: ['qan'] },
  sleeping: { verbKeywords: ['yatmaq'], category: 'actions' },
  lightning: { keywords: ['ildırım'] },
  river: { keywords: ['çay'] },
  tea: { contextKeywords: { çay: ['içmək', 'stəkan'] } },
  flying: { verbKeywords: ['uçmaq'], category: 'actions' },
  travel: { verbKeywords: ['səfərə getmək'], category: 'actions' },
});

function expectMatches(text: string, expected: string[]): void {
  expect(describeMatches(text)).toEqual(expected);
}

it.each([
  ['Çörəyi iki yerə böldüm', ['bread']],
  ['Uşağı gördüm', ['child']],
  ['Oğlumu uzaqdan gördüm', ['son']],
  ['İlanlardan çox qorxdum', ['snake']],
])('reads suffix chains and stem alternations: %s', expectMatches);

it.each([
  ['Lap yüksəkdə uçurdum', ['flying']],
  ['Dağların üstündən uçuram', ['flying']],
  ['Uçmağa başladım', ['flying']],
  ['Çayı uçaraq keçdim', ['river', 'flying']],
  ['Səfərə gedirdim', ['travel']],
])('reads a verb in any tense: %s', expectMatches);

it.each([
  ['Qardaşımgilə getdik', ['brother']],
  ['Açar atamdadı', ['key', 'father']],
  ['İlan qaradı', ['snake+black']],
  ['Gördüyüm ilanıydı', ['snake']],
  ['Uçsam da qorxurdum', ['flying']],
  ['Uçmax gözəl idi', ['flying']],
  ['Ovcuma baxdım', ['palm']],
])('reads colloquial and irregular forms: %s', expectMatches);

it.each([
  ['İLDIRIM ÇAXIRDI', ['lightning']],
  ['Ilan gordum yuxuda', ['snake']],
  ['yuxuda usaq gordum', ['child']],
  ['ushaq chorek istedi', ['child', 'bread']],
  ['uwaq geldi', ['child']],
])('reads capitals, plain letters and digraphs: %s', expectMatches);

it.each([
  ['Açarım birdən itdi', ['key+lose']],
  ['Qardaşım gəldi', ['brother']],
  ['Atam mənə baxırdı', ['father']],
  ['Sonra ata mindim', ['horse']],
  ['Nəticəni elan etdilər', []],
  ['atam hec ne demir', ['father']],
  ['Hasarı atladı', []],
])('settles homographs: %s', expectMatches);

it.each([
  ['Çayın kənarında idim', ['river']],
  ['Stəkanda çay içirdim', ['tea']],
])('prefers a context keyword whose context holds: %s', expectMatches);

it.each([
  ['Orada ilan yox idi', []],
  ['İlan deyildi, it idi', ['dog']],
  ['Uça bilmirdim', []],
  ['Yerindən qan gəlmədi', []],
])('leaves out what is absent or negated: %s', expectMatches);

it.each([
  ['Dünən yatdım, gördüm ki it gəlir', ['dog']],
  ['İki uşaq anasıyam', []],
  ['Hər yer qar kimi idi', []],
])('leaves out the dream frame, self-introductions and similes: %s', expectMatches);

it.each([
  ['Qara ilanı öldürdüm', ['snake+kill+black']],
  ['İlan qara idi', ['snake+black']],
  ['İlan məni sancdı', ['snake+bite']],
  ['İlan məni sancmadı', ['snake']],
  ['Dişlərim tökülürdü', ['tooth+fall-out']],
  ['Çörək yeyirdim', ['bread+eat']],
])('attaches cues: %s', expectMatches);

it.each([
  ['Rəhmətlik atam gəlmişdi', ['dead-person', 'father']],
  ['Ölmüş qardaşım gəldi', ['dead-person', 'brother']],
])('reads a late relative as two symbols: %s', expectMatches);

it.each([
  ['Çörək əvəzinə daş vardı', ['stone']],
  ['İlan gəldi, səhər durub açarı axtardım', ['snake']],
  ['İti bıçaq vardı', []],
])('omits a replaced noun, a remark after waking and an adjective homograph: %s', expectMatches);
