import { LOCALES } from '@/core/locale';

import { createSymbol } from '../../../../tests/support/matcherFixture';
import { createSummary, type SummaryTopic } from './createSummary';

function createTopics(ids: string[], cueId?: string): SummaryTopic[] {
  return ids.map((id) => ({ symbol: createSymbol(id, { cueIds: ['kill'] }), cueId }));
}

describe.each(LOCALES)('in %s', (locale) => {
  it('is empty without symbols', () => {
    expect(createSummary([], locale)).toBe('');
  });

  it.each([[['snake']], [['lamp', 'key']], [['snake', 'lamp', 'key']], [['lamp', 'snake', 'key']]])(
    'gives the meanings of %j in order, in whole sentences',
    (ids) => {
      const summary = createSummary(createTopics(ids), locale);
      expect(summary.match(/\w+(?=-meaning)/g)).toEqual(ids);
      expect(summary).toMatch(/^\P{Ll}.*\.$/u);
    },
  );

  it('leaves out the fourth symbol', () => {
    expect(createSummary(createTopics(['snake', 'lamp', 'key', 'door']), locale)).not.toContain('door');
  });

  it('uses the conditional meaning when a cue applies', () => {
    expect(createSummary(createTopics(['snake'], 'kill'), locale)).toMatch(/snake-kill\b.* snake-kill-meaning/);
  });
});

it('capitalizes a Turkish i with its dot', () => {
  expect(createSummary(createTopics(['yılan', 'inek']), 'tr')).toContain('. İnek');
});
