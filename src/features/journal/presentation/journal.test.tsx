import { fireEvent } from 'expo-router/testing-library';

import { createTestServices } from '../../../../tests/support/createTestServices';
import {
  createDream,
  createInterpretation,
  createNote,
  createQuranIstikhara,
} from '../../../../tests/support/entryInputs';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
} from '../../../../tests/support/renderApp';

async function openJournal(url = '/journal') {
  const services = await createTestServices();
  await services.journal.saveNote(createNote({ entryDate: '2026-12-30' }));
  await services.journal.saveDream(
    createDream({
      id: 'old-dream',
      entryDate: '2026-06-01',
      text: 'A snake in June',
      interpretation: createInterpretation(['snake']),
    }),
  );
  await services.journal.saveDream(createDream());
  await services.journal.saveQuranIstikhara(createQuranIstikhara());
  return renderApp(url, services);
}

function getRowLabels() {
  return screen.queryAllByTestId('journal-entry').map((row) => row.props.accessibilityLabel);
}

describe('timeline', () => {
  test('each month has one header, with its Hijri months', async () => {
    await openJournal();
    expect(screen.getAllByText('January 2027')).toHaveLength(1);
    expect(screen.getByText('Rajab – Sha‘ban 1448')).toBeOnTheScreen();
  });

  test.each([
    ['Dreams', [/A snake in June/, /near water/]],
    ['Istikharas', [/Accepting the post/]],
    ['Notes', [/A quiet start/]],
  ])('the filter %s shows only its entries', async (filterName, expectedPatterns) => {
    await openJournal();
    await pressControl(filterName, 'radio');
    expect(getRowLabels()).toEqual(expectedPatterns.map((pattern) => expect.stringMatching(pattern)));
  });

  test.each([
    ['Dreams', 'No dreams yet'],
    ['Istikharas', 'No istikharas yet'],
    ['Notes', 'No notes yet'],
  ])('the empty filter %s says "%s"', async (filterName, expectedTitle) => {
    await renderApp('/journal');
    await pressControl(filterName, 'radio');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('search narrows the list', async () => {
    await openJournal();
    await enterText('Search your journal', 'QUIET');
    expect(getRowLabels()).toEqual([expect.stringContaining('A quiet start')]);
  });

  test('a search with no result says so', async () => {
    await openJournal();
    await enterText('Search your journal', 'elephant');
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('the order survives a restart', async () => {
    const services = await openJournal();
    await pressControl('Show newest first');
    await restartApp(services, '/journal');
    expect(getRowLabels()[0]).toContain('Accepting the post');
  });

  test('scrolling to the end reads the following pages', async () => {
    const services = await createTestServices();
    for (let index = 1; index <= 90; index += 1)
      await services.journal.saveNote(createNote({ id: `note-${index}`, body: `Note ${index}` }));
    await renderApp('/journal', services);

    for (const offset of [3300, 7300, 8300]) {
      fireEvent.scroll(screen.getByTestId('timeline'), {
        nativeEvent: {
          contentOffset: { x: 0, y: offset },
          contentSize: { width: 400, height: offset + 900 },
          layoutMeasurement: { width: 400, height: 900 },
        },
      });
      await advanceTime(200);
    }
    expect(screen.getByText('Note 90')).toBeOnTheScreen();
  });

  test('a failed read offers a retry', async () => {
    const services = await createTestServices();
    services.faults.failingPattern = /ORDER BY entries/;
    await renderApp('/journal', services);
    services.faults.failingPattern = undefined;
    await pressControl('Try again');
    expect(screen.getByText('Your journey starts here')).toBeOnTheScreen();
  });
});

describe('statistics', () => {
  test.each([
    ['Past month', 'Snake, 1 dream'],
    ['Past year', 'Snake, 2 dreams'],
  ])('%s counts "%s"', async (periodName, expectedLabel) => {
    await openJournal('/journal/statistics');
    await pressControl(periodName, 'radio');
    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('a symbol leads to the dreams that had it', async () => {
    await openJournal('/journal/statistics');
    await pressControl('Water, 1 dream');
    expect(getRowLabels()).toEqual([expect.stringContaining('near water')]);
  });

  test('an empty period says so', async () => {
    await renderApp('/journal/statistics');
    expect(screen.getByText('No symbols in this period')).toBeOnTheScreen();
  });
});

test('editing an istikhara stores its matter and outcome', async () => {
  const { journal } = await openJournal('/quran-istikhara/quran-1/edit');
  await enterText('Your matter', 'The post in Baku');
  await enterText('What you decided', 'I accepted it');
  await pressControl('Save');
  expect(await journal.findEntry('quran-1')).toMatchObject({ matter: 'The post in Baku', outcome: 'I accepted it' });
});
