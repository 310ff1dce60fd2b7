import { execFileSync } from 'node:child_process';

/** Jest cannot change the time zone of its own process, so `expression` runs in a new one. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    import { parseLocalDate, toLocalDate } from './src/core/dates';
    import { formatDate } from './src/i18n/formatDate';
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, [require.resolve('tsx/cli'), '--eval', script], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

test('a dream saved at 02:30 in Asia/Baku keeps its date in America/Los_Angeles', () => {
  const entryDate = evaluateInTimeZone('Asia/Baku', "toLocalDate(new Date('2027-01-11T02:30:00+04:00'))");
  expect(evaluateInTimeZone('America/Los_Angeles', `formatDate('${entryDate}', 'full', 'en')`)).toBe('11 January 2027');
});

test('the date picker opens on the stored date west of Greenwich', () => {
  expect(evaluateInTimeZone('America/Los_Angeles', "toLocalDate(parseLocalDate('2027-01-11'))")).toBe('2027-01-11');
});
