import { createTestServices } from '../../../../tests/support/createTestServices';
import { createSession } from '../../../../tests/support/entryInputs';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
  setAppState,
} from '../../../../tests/support/renderApp';

const DREAM_TEXT = 'I saw a snake near water';
const LONG_TEXT = 'snake '.repeat(50);

async function saveAndGetDream({ journal }) {
  await pressControl('Interpret');
  await pressControl('Save');
  return (await journal.listEntries({ isAscending: true, limit: 1, type: 'dream' }))[0];
}

describe('validation', () => {
  test('an untouched form shows no error', async () => {
    await renderApp('/dreams/new');
    expect(screen.queryByText('Write at least 10 characters.')).toBeNull();
  });

  test('text over the limit is kept whole, with an error', async () => {
    await renderApp('/dreams/new');
    await enterText('Your dream', 'a'.repeat(2001));
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('a'.repeat(2001));
    expect(screen.getByText('Shorten this to 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Interpret' })).toBeDisabled();
  });
});

describe('draft', () => {
  test('300 typed characters return after the app is killed', async () => {
    const services = await renderApp('/dreams/new');
    await enterText('Your dream', LONG_TEXT);
    await advanceTime(500);
    await restartApp(services, '/dreams/new');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(LONG_TEXT);
    expect(screen.getByRole('button', { name: 'Interpret' })).toBeEnabled();
  });

  test('continuous typing does not postpone it', async () => {
    const { drafts } = await renderApp('/dreams/new');
    for (const text of ['I', 'I s', 'I sa', 'I saw']) {
      await enterText('Your dream', text);
      await advanceTime(150);
    }
    expect(await drafts.findDraft('new:dream')).not.toBeNull();
  });

  test('it is stored at once when the app goes to the background', async () => {
    const { drafts } = await renderApp('/dreams/new');
    await enterText('Your dream', DREAM_TEXT);
    await setAppState('background');
    expect(await drafts.findDraft('new:dream')).toMatchObject({ text: DREAM_TEXT });
  });

  test('it is stored at once when the user goes back', async () => {
    await renderApp('/dreams/new');
    await enterText('Your dream', DREAM_TEXT);
    await pressControl('Back');
    await pressControl('Record a dream');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(DREAM_TEXT);
  });

  test('an unsaved result returns with its mood after the app is killed', async () => {
    const services = await renderApp('/dreams/new');
    await enterText('Your dream', DREAM_TEXT);
    await pressControl('Joyful', 'radio');
    await pressControl('Interpret');
    await restartApp(services, '/dreams/new');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(DREAM_TEXT);
    expect(screen.getByRole('radio', { name: 'Joyful' })).toBeChecked();
  });

  test('it is gone after the dream is saved', async () => {
    const services = await renderApp('/dreams/new');
    await enterText('Your dream', DREAM_TEXT);
    await saveAndGetDream(services);
    await advanceTime(1000);
    expect(await services.drafts.findDraft('new:dream')).toBeNull();
  });

  test('a failed write is reported and the text stays', async () => {
    const { faults } = await renderApp('/dreams/new');
    faults.failNextWrite();
    await enterText('Your dream', DREAM_TEXT);
    await advanceTime(500);
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(DREAM_TEXT);
  });
});

describe('date', () => {
  async function openFormAt(time) {
    const services = await createTestServices();
    services.clock.setNow(time);
    return renderApp('/dreams/new', services);
  }

  test('a dream begun at 23:59 and saved at 00:01 keeps the date shown', async () => {
    const services = await openFormAt('2027-01-11T23:59');
    await enterText('Your dream', DREAM_TEXT);
    services.clock.setNow('2027-01-12T00:01');
    await advanceTime(120_000);
    expect(await saveAndGetDream(services)).toMatchObject({ entryDate: '2027-01-11' });
  });

  test('a form left open and empty overnight shows the new day', async () => {
    const services = await openFormAt('2027-01-11T23:00');
    services.clock.setNow('2027-01-12T06:00');
    await setAppState('active');
    expect(screen.getByText('Today, 12 January')).toBeOnTheScreen();
  });

  test('a picked date is saved', async () => {
    const services = await renderApp('/dreams/new');
    await enterText('Your dream', DREAM_TEXT);
    await pressControl('Today, 11 January');
    await enterText('YYYY-MM-DD', '2027-01-05');
    await pressControl('Done');
    expect(await saveAndGetDream(services)).toMatchObject({ entryDate: '2027-01-05' });
  });

  test('a future date cannot be picked', async () => {
    await renderApp('/dreams/new');
    await pressControl('Today, 11 January');
    await enterText('YYYY-MM-DD', '2027-01-12');
    await pressControl('Done');
    expect(screen.getByText('Today, 11 January')).toBeOnTheScreen();
  });
});

describe('link to the night istikhara', () => {
  async function openFormWithSession(url) {
    const services = await createTestServices();
    await services.journal.startSession(createSession());
    return renderApp(url, services);
  }

  test('there is no switch without an open session', async () => {
    await renderApp('/dreams/new?link=session');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test.each([
    ['/dreams/new', null],
    ['/dreams/new?link=session', 'session-1'],
  ])('a dream from %s has the session id %s', async (url, expectedSessionId) => {
    const services = await openFormWithSession(url);
    await enterText('Your dream', DREAM_TEXT);
    expect(await saveAndGetDream(services)).toMatchObject({ sessionId: expectedSessionId });
  });

  test('the switch overrides the default', async () => {
    const services = await openFormWithSession('/dreams/new?link=session');
    await enterText('Your dream', DREAM_TEXT);
    await pressControl('Link to my istikhara', 'switch');
    expect(await saveAndGetDream(services)).toMatchObject({ sessionId: null });
  });
});

describe('an unsaved dream from an earlier day', () => {
  async function openStartNewDialog() {
    const services = await createTestServices();
    await services.drafts.saveDraft('new:dream', {
      entryId: 'old-dream',
      text: DREAM_TEXT,
      entryDate: '2027-01-01',
      mood: 'anxious',
      sessionId: null,
    });
    await renderApp('/dreams/new', services);
    await pressControl('Start a new dream');
    return services;
  }

  test('gives the next dream neither its date nor its mood once discarded', async () => {
    const services = await openStartNewDialog();
    await pressControl('Discard it');
    await enterText('Your dream', 'I found a key at home');
    expect(await saveAndGetDream(services)).toMatchObject({
      text: 'I found a key at home',
      entryDate: '2027-01-11',
      mood: null,
    });
  });

  test('can be saved as an entry of its own before the next dream', async () => {
    const services = await openStartNewDialog();
    await pressControl('Save it to the journal');
    await enterText('Your dream', 'I found a key at home');
    await saveAndGetDream(services);
    expect(await services.journal.listEntries({ isAscending: true, limit: 10 })).toMatchObject([
      { text: DREAM_TEXT, entryDate: '2027-01-01' },
      { text: 'I found a key at home', entryDate: '2027-01-11' },
    ]);
  });
});

test('a query that fails after a commit does not replace the form', async () => {
  const { faults, settings } = await renderApp('/dreams/new');
  await enterText('Your dream', DREAM_TEXT);
  faults.failingPattern = /^\s*SELECT/;
  await settings.updateSettings({ cardTheme: 1 });
  await advanceTime();
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(DREAM_TEXT);
});

test('a dream begun before the night istikhara is not linked to it by default', async () => {
  const services = await renderApp('/dreams/new');
  await enterText('Your dream', DREAM_TEXT);
  await advanceTime(500);
  await services.journal.startSession(createSession({ entryDate: '2027-01-12' }));
  await restartApp(services, '/dreams/new?link=session');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a form that has held text overnight offers a new dream', async () => {
  const { clock } = await renderApp('/dreams/new');
  await enterText('Your dream', DREAM_TEXT);
  clock.setNow('2027-01-12T07:00');
  await setAppState('active');
  await pressControl('Start a new dream');
  await pressControl('Discard it');
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('');
});
