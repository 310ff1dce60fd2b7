import { findNextStep, isSessionOverdue, toggleStep } from './session';

const createdAt = '2027-01-09T20:00:00.000Z';

test.each([
  ['open', '2027-01-11T20:00:00.000Z', false],
  ['open', '2027-01-11T20:00:00.001Z', true],
  ['dreamRecorded', '2027-02-01T00:00:00.000Z', false],
  ['closed', '2027-02-01T00:00:00.000Z', false],
] as const)('a session that is %s at %s is overdue: %s', (state, now, expectedResult) => {
  expect(isSessionOverdue({ state, createdAt }, new Date(now))).toBe(expectedResult);
});

test('toggleStep adds a step in the order of the guide', () => {
  expect(toggleStep(['intention'], 'ablution')).toEqual(['ablution', 'intention']);
});

test('toggleStep removes a completed step', () => {
  expect(toggleStep(['ablution', 'prayer'], 'ablution')).toEqual(['prayer']);
});

test('findNextStep returns the first step that is not completed', () => {
  expect(findNextStep(['ablution', 'supplication'])).toBe('prayer');
});
