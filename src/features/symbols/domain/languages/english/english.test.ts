import { createMatcher } from '../../../../../../tests/support/matcherFixture';

const { describeMatches } = createMatcher('en', {
  snake: { keywords: ['snake'], cueIds: ['kill', 'bite', 'black', 'white', 'big', 'at-home'], category: 'animals' },
  cat: { keywords: ['cat'], cueIds: ['black', 'white'], category: 'animals' },
  dog: { keywords: ['dog'], cueIds: ['chase', 'bite', 'make-sound'], category: 'animals' },
  bird: { keywords: ['bird'], cueIds: ['kill'], category: 'animals' },
  bear: { keywords: ['bear'], category: 'animals' },
  fish: { keywords: ['fish'], cueIds: ['die'], category: 'animals' },
  housefly: { keywords: ['fly'], category: 'animals' },
  flying: { keywords: ['flying'], verbKeywords: ['fly'], category: 'actions' },
  falling: { verbKeywords: ['fall'], category: 'actions', weight: 2 },
  killing: { verbKeywords: ['kill'], category: 'actions', weight: 2 },
  black: { keywords: ['black'], category: 'colors', weight: 2 },
  tooth: { keywords: ['tooth'], cueIds: ['fall-out'] },
  water: { keywords: ['water'], cueIds: ['clear', 'drink', 'walk', 'wash'] },
  fire: { keywords: ['fire'], cueIds: ['extinguish'] },
  baby: { keywords: ['baby', 'baby boy'], cueIds: ['male'], category: 'people' },
  death: { verbKeywords: ['die'], category: 'events' },
  'being-chased': { verbKeywords: ['chase'], category: 'actions', weight: 2 },
  well: { keywords: ['well'], cueIds: ['fall-into'] },
  rose: { keywords: ['rose'] },
  ring: { keywords: ['ring'], cueIds: ['lose'] },
  wedding: { keywords: ['wedding'] },
  lover: { keywords: ['person i love'] },
  prophet: { keywords: ['the prophet'] },
  noah: { keywords: ['prophet noah'] },
  'wedding-ring': { keywords: ['wedding ring'] },
  ice: { keywords: ['ice'] },
  phone: { keywords: ['phone'] },
  lamp: { keywords: ['torch'] },
  bread: { keywords: ['bread'], cueIds: ['eat', 'give', 'receive'] },
  honey: { keywords: ['honey'], cueIds: ['eat'] },
  mirror: { keywords: ['mirror'], cueIds: ['break'] },
  car: { keywords: ['car'], cueIds: ['steal'] },
  hair: { keywords: ['hair'], verbKeywords: ['cut hair'], cueIds: ['cut'] },
  kaaba: { keywords: ['kabah'] },
  neighbour: { keywords: ['neighbour'] },
  hell: { keywords: ['hell'] },
  spring: { contextKeywords: { spring: ['water', 'drink'] } },
  date: { contextKeywords: { date: ['eat', 'palm'] } },
  father: { keywords: ['father'], cueIds: ['die', 'smile'], category: 'people' },
  'dead-person': { keywords: ['dead', 'late dad'], cueIds: ['smile', 'bestow'], category: 'people' },
  dad: { keywords: ['dad'], category: 'people' },
  fear: { keywords: ['afraid'], category: 'feelings' },
});

function expectMatches(text: string, expected: string[]): void {
  expect(describeMatches(text)).toEqual(expected);
}

it.each([
  ['All my teeth crumbled', ['tooth']],
  ['Two snakes and three cats', ['snake', 'cat']],
  ['I touched the snake’s tail', ['snake']],
  ['I flew over it', ['flying']],
  ["I stood before the Ka'bah", ['kaaba']],
  ['My neighbor waved', ['neighbour']],
])('reads inflected forms: %s', expectMatches);

it.each([
  ['I was catching a carbon copy of my career', []],
  ["He'll come and we'll go", []],
])('does not match a part of a word or a contraction: %s', expectMatches);

it.each([
  ['I lost my wedding ring', ['wedding-ring']],
  ['I ate two ice creams', []],
  ['I met the prophet Noah', ['noah']],
  ['I met the person I love', ['lover']],
  ['I went to the wedding. Ring and all', ['wedding', 'ring']],
])('prefers a phrase to its words: %s', expectMatches);

it.each([
  ['A fly landed on me', ['housefly']],
  ['I could fly', ['flying']],
  ['I could not bear the noise', []],
  ['A bear came', ['bear']],
  ['The phone rings', ['phone']],
  ['They water the lawn', []],
])('tells a noun from a verb by the previous word: %s', expectMatches);

it.each([
  ['Everything went well in the end', []],
  ['We came to an old well', ['well']],
  ['The sun rose slowly', []],
  ['She held a rose', ['rose']],
  ['I fell asleep again', []],
])('applies the homograph rules: %s', expectMatches);

it.each([
  ['I was eating dates', ['date']],
  ['We set a date for it', []],
  ['date', ['date']],
  ['I saw a spring', ['spring']],
  ['I saw a spring mattress', []],
])('matches a context keyword only in context, alone, or as the thing seen: %s', expectMatches);

it.each([['I met a Rose and her sister', []]])('does not read a personal name as a symbol: %s', expectMatches);

it.each([
  ['There was no water', []],
  ['It was not a snake, just a cat', ['cat']],
  ['There were no cats or dogs', []],
  ['I could not fly', []],
  ['I was not afraid of the snake', ['snake']],
  ['I did not see the snake coming', ['snake']],
])('leaves out what is absent or negated: %s', expectMatches);

it.each([
  ['A black cat and a white snake', ['cat+black', 'snake+white']],
  ['A black and white cat', ['cat+black+white']],
  ['The water was very clear', ['water+clear']],
  ['I saw a snake. It was huge', ['snake+big']],
  ['The snake was in a white thing', ['snake']],
  ['The water was not clear', ['water']],
])('gives each adjective to its own noun: %s', expectMatches);

it.each([
  ['I killed the snake', ['snake+kill']],
  ['The snake killed a bird', ['snake', 'bird']],
  ['A snake came and killed a bird', ['snake', 'bird']],
  ['The snake bit me', ['snake+bite']],
  ['I bit the snake', ['snake']],
  ['I was chased by a dog', ['dog+chase']],
  ['A barking dog', ['dog+make-sound']],
  ['I broke the mirror', ['mirror+break']],
  ['The mirror broke', ['mirror+break']],
  ['My car was stolen', ['car+steal']],
  ['I fell into a well', ['well+fall-into']],
  ['My teeth were falling out', ['tooth+fall-out']],
  ['I ate bread and honey', ['bread+eat', 'honey+eat']],
  ['I cut my hair', ['hair+cut']],
  ['There was a snake in my house', ['snake+at-home']],
])('attaches an action by its role: %s', expectMatches);

it.each([
  ['A snake came and I killed it', ['snake+kill']],
  ['A snake came and bit me', ['snake+bite']],
  ['When I opened it the dog came in and bit me', ['dog+bite']],
  ['I saw a snake in the water and killed it', ['snake+kill', 'water']],
])('follows a pronoun or a shared subject: %s', expectMatches);

it.each([
  ['The snake did not bite me', ['snake']],
  ['The snake tried to bite me', ['snake']],
])('does not attach an action that did not happen: %s', expectMatches);

it.each([
  ['The birds were flying', ['bird']],
  ['I saw a bird and it flew away', ['bird']],
  ['Bombs were falling', []],
  ['My torch was dying', ['lamp']],
  ['My father was flying', ['father', 'flying']],
])('leaves out a personal action of an animal or a thing: %s', expectMatches);

it.each([['I killed a big black snake', ['snake+kill+big+black']]])('lists actions before states: %s', expectMatches);

it.each([
  ['I gave him bread', ['bread+give']],
  ['She gave me bread', ['bread+receive']],
])('tells giving from receiving: %s', expectMatches);

it.each([
  ['My late father smiled', ['dead-person+smile', 'father+smile']],
  ['My late dad was there', ['dead-person', 'dad']],
  ['My dead father gave me bread', ['dead-person+bestow', 'father', 'bread+receive']],
  ['A dead fish', ['fish+die']],
])('reads a late relative as two symbols: %s', expectMatches);

it.each([
  ['I was walking on water', ['water+walk']],
  ['I was walking beside clear water', ['water+clear']],
  ['I was walking in front of the water', ['water']],
])('does not read a place nearby as the place of the action: %s', expectMatches);

it.each([
  ['I drank clean water', ['water+drink+clear']],
  ['I ate the honey bread', ['honey', 'bread+eat']],
  ['I saw a baby boy', ['baby+male']],
])('reads a noun phrase as a whole: %s', expectMatches);

it.each([
  ['I put the fire out', ['fire+extinguish']],
  ['I put the fire out the door', ['fire']],
])('finds an object between a verb and its particle: %s', expectMatches);

it.each([
  ['Someone came and killed the snake', ['snake']],
  ['He told me to kill the snake', ['snake']],
  ['The snake bit my father', ['snake', 'father']],
  ['The snake was going to bite me', ['snake']],
  ['The dog chased a cat', ['dog', 'cat']],
  ['I chased a cat', ['cat']],
])('does not attribute to the dreamer what did not happen to the dreamer: %s', expectMatches);

it.each([
  ['My father died two years ago and I saw him smiling', ['dead-person+smile', 'father+smile']],
  ['My father died in 2019', ['dead-person', 'father']],
  ['My father died', ['father+die', 'death']],
  ['I saw my cat. She died last year', ['cat']],
])('tells an earlier death from a death in the dream: %s', expectMatches);

it.each([
  ['I flew like a bird', ['flying']],
  ['It looked like a snake', ['snake']],
])('leaves out a thing to which an action is only compared: %s', expectMatches);

it.each([
  ['I saw dogs but none of them bit me', ['dog']],
  ['Not one of the dogs bit me', ['dog']],
  ['One of the dogs bit me', ['dog+bite']],
])('negates the verb of a subject with a negative quantifier: %s', expectMatches);
