import { createMatcher } from '../../../../../tests/support/matcherFixture';
import { MAX_SYMBOL_COUNT } from './rankMatches';

const { match, describeMatches } = createMatcher('en', {
  snake: { keywords: ['snake'], weight: 5, cueIds: ['kill'] },
  bee: { keywords: ['bee'], cueIds: ['kill'] },
  key: { keywords: ['key'] },
  lamp: { keywords: ['lamp'] },
  killing: { verbKeywords: ['kill'], category: 'actions' },
  bat: { keywords: ['bat'] },
  club: { keywords: ['bat'] },
});

it('ranks by weight, then by first position', () => {
  expect(describeMatches('A lamp, a key, a snake and a lamp')).toEqual(['snake', 'lamp', 'key']);
});

it('shows no more than the maximum number of symbols', () => {
  const words = ['ant', 'bee', 'cow', 'dog', 'eel', 'fox', 'goat', 'hen', 'ibis', 'jackal'];
  const matcher = createMatcher('en', Object.fromEntries(words.map((word) => [word, { keywords: [word] }])));
  expect(matcher.describeMatches(words.join(', '))).toEqual(words.slice(0, MAX_SYMBOL_COUNT));
});

it('returns the span of every mention and of every applied cue', () => {
  expect(match('🌙 Snakes! I killed a snake')).toEqual([
    {
      symbolId: 'snake',
      spans: [
        [3, 9],
        [22, 27],
      ],
      cueIds: ['kill'],
      cueSpans: [[13, 19]],
    },
  ]);
});

it('keeps an action as a symbol when it is not the cue of another', () => {
  expect(describeMatches('I killed the lamp')).toEqual(['killing', 'lamp']);
});

it('keeps an action that weighs as much as the symbol of which it is a cue', () => {
  expect(describeMatches('I killed the bee')).toEqual(['killing', 'bee+kill']);
});

it('leaves out a word that two symbols claim equally', () => {
  expect(describeMatches('There was a bat')).toEqual([]);
});
