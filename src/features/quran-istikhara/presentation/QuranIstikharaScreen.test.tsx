import { router } from 'expo-router';
import { act, fireEvent, within } from 'expo-router/testing-library';

import { createTestServices, type TestServices } from '../../../../tests/support/createTestServices';
import {
  layOutPage,
  openPage,
  PAGE_FIELD_LABEL,
  showResult,
  pressFooterButton,
} from '../../../../tests/support/quranIstikharaFlow';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
} from '../../../../tests/support/renderApp';

const ROUTE = '/quran-istikhara';
const MATTER_LABEL = 'Your matter (optional)';
const MATTER = 'Accepting the post';

function listEntries({ journal }: TestServices) {
  return journal.listEntries({ isAscending: true, limit: 10 });
}

async function reachResult(pageText: string, matter = MATTER) {
  const services = await renderApp(ROUTE);
  await enterText(MATTER_LABEL, matter);
  await openPage(pageText);
  await showResult();
  return services;
}

describe('the matter', () => {
  test('over 200 characters is kept whole and blocks the next step', async () => {
    await renderApp(ROUTE);
    await enterText(MATTER_LABEL, 'a'.repeat(201));

    expect(screen.getByLabelText(MATTER_LABEL)).toHaveDisplayValue('a'.repeat(201));
    expect(screen.getByText('Shorten this to 200 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('returns after the app is killed on the result', async () => {
    const services = await reachResult('1');
    await advanceTime(1000);
    await restartApp(services, ROUTE);
    await showResult();
    expect(screen.getByText(MATTER)).toBeOnTheScreen();
  });
});

describe('opening a page', () => {
  test.each([
    ['٦٠٤', 604],
    ['۶۰۴', 604],
    [' 42 ', 42],
  ])('"%s" opens page %i', async (pageText, expectedPage) => {
    await renderApp(ROUTE);
    await openPage(pageText);
    expect(screen.getByText(`Step 3 of 4 · Page ${expectedPage}`)).toBeOnTheScreen();
  });

  test.each(['0', '605', '1.5', 'abc'])('"%s" gets the inline error and opens nothing', async (pageText) => {
    await renderApp(ROUTE);
    await pressFooterButton('Continue');
    await enterText(PAGE_FIELD_LABEL, pageText);
    fireEvent(screen.getByLabelText(PAGE_FIELD_LABEL), 'submitEditing');

    expect(screen.getByText('Enter a whole number from 1 to 604.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open this page' })).toBeDisabled();
  });

  test('at random uses the random source, and going back keeps the drawn page', async () => {
    const { random } = await renderApp(ROUTE);
    random.queuedValues.push(41);
    await pressFooterButton('Continue');
    await pressControl('Open at random');
    expect(screen.getByText('Step 3 of 4 · Page 42')).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByLabelText(PAGE_FIELD_LABEL)).toHaveDisplayValue('42');
  });
});

describe('the page', () => {
  test('has 15 right-to-left lines whose text ignores the system text size', async () => {
    await renderApp(ROUTE);
    await openPage('42');
    layOutPage();

    const lines = screen.getAllByTestId('mushaf-line');
    expect(lines).toHaveLength(15);
    for (const token of lines.flatMap((line) => within(line).getAllByText(/./))) {
      expect(token).toHaveProp('allowFontScaling', false);
      expect(token).toHaveStyle({ writingDirection: 'rtl' });
    }
  });

  test('takes its font size from the measured widths', async () => {
    await renderApp(ROUTE);
    await openPage('1');
    layOutPage(300, 8);
    // The longest line has seven tokens and six gaps, condensed to 86%.
    expect(screen.getByText('۝٧')).toHaveStyle({ fontSize: 300 / ((7 * 8 + 6 * 0.28) * 0.86) });
  });
});

test.each([
  ['42', 'Surah al-Baqarah, verse 254'],
  ['2', 'This line is the heading of Surah al-Baqarah'],
  ['249', 'This line is the basmala of Surah al-Ra‘d'],
  ['189', 'The count is 16; counting starts again after the last line, so we read line 1.'],
])('step 4 of page %s says "%s"', async (pageText, expectedText) => {
  await renderApp(ROUTE);
  await openPage(pageText);
  await pressFooterButton('Find the letter');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('step 4 enlarges the line that it marks', async () => {
  await renderApp(ROUTE);
  await openPage('42');
  await pressFooterButton('Find the letter');
  layOutPage();

  const readTokens = (element: Parameters<typeof within>[0]) =>
    within(element)
      .getAllByText(/^\S+$/)
      .map(({ props }) => props.children.trim());
  const markedLine = screen.getAllByTestId('mushaf-line')[6];
  expect(markedLine).toBeSelected();
  expect(readTokens(screen.getByTestId('enlarged-line'))).toEqual(readTokens(markedLine));
});

test.each([
  ['the header button', () => pressControl('Back')],
  ['the system back action', () => act(async () => router.back())],
])('%s goes back one step at a time and keeps the input', async (_, goBack) => {
  await reachResult('42');
  for (const title of ['The line', 'Count the Name', 'Open a page']) {
    await goBack();
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(PAGE_FIELD_LABEL)).toHaveDisplayValue('42');

  await goBack();
  expect(screen.getByLabelText(MATTER_LABEL)).toHaveDisplayValue(MATTER);
  await goBack();
  expect(screen).toHavePathname('/');
});

describe('the result', () => {
  test('points to the prayer and to consulting others when it is unfavourable', async () => {
    await reachResult('42');
    expect(screen.getByText(/consult people you trust/)).toBeOnTheScreen();
    await pressControl('The istikhara prayer');
    expect(screen).toHavePathname('/night-istikhara');
  });

  test('is saved once by a double tap, with both pages, and opens as an entry', async () => {
    const services = await reachResult('6', ` ${MATTER} `);
    await advanceTime(400);
    const saveButton = screen.getByRole('button', { name: 'Save to journal' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(1000);

    const entries = await listEntries(services);
    expect(entries).toMatchObject([{ matter: MATTER, entryDate: '2027-01-11', result: { openedPage: 6, page: 8 } }]);
    expect(screen).toHavePathname(`/quran-istikhara/${entries[0].id}`);
    expect(await services.drafts.findDraft('new:quranIstikhara')).toBeNull();
  });

  test('stays on screen after a failed save, and can be saved again', async () => {
    const services = await reachResult('1');
    await advanceTime(1000);
    services.faults.failNextWrite();
    await pressFooterButton('Save to journal');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();

    await pressFooterButton('Save to journal');
    expect(await listEntries(services)).toMatchObject([{ matter: MATTER }]);
  });

  test('closes on Done without saving', async () => {
    const services = await reachResult('1', '');
    await pressFooterButton('Done');
    expect(screen).toHavePathname('/');
    expect(await listEntries(services)).toEqual([]);
  });

  test('asks before Done discards a typed matter', async () => {
    const { drafts } = await reachResult('1');
    await advanceTime(1000);
    await pressFooterButton('Done');
    expect(await drafts.findDraft('new:quranIstikhara')).toMatchObject({ matter: MATTER });

    await pressControl('Finish without saving');
    expect(screen).toHavePathname('/');
    expect(await drafts.findDraft('new:quranIstikhara')).toBeNull();
  });
});

test('the Arabic interface uses Arabic digits and plural forms', async () => {
  const services = await createTestServices();
  await services.settings.updateSettings({ locale: 'ar' });
  await renderApp(ROUTE, services);
  await pressFooterButton('متابعة');
  await enterText('أو اكتب رقم الصفحة', '42');
  await pressFooterButton('افتح هذه الصفحة');
  expect(screen.getByText('ورد لفظ الجلالة ٧ مرات.')).toBeOnTheScreen();
});

test('a double tap on "See the result" does not press Done', async () => {
  await renderApp('/quran-istikhara');
  await openPage('1');
  await showResult();
  await pressControl('Done');
  expect(screen).toHavePathname('/quran-istikhara');
});

test('an opened page returns after the app is killed', async () => {
  const services = await renderApp('/quran-istikhara');
  await openPage('42');
  await advanceTime(500);
  await restartApp(services, '/quran-istikhara');
  expect(screen.getByText('Step 3 of 4 · Page 42')).toBeOnTheScreen();
});

test('a page opened on an earlier day is not resumed', async () => {
  const services = await renderApp(ROUTE);
  await openPage('42');
  await advanceTime(500);
  services.clock.setNow('2027-01-12T09:00');
  await restartApp(services, ROUTE);
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});
