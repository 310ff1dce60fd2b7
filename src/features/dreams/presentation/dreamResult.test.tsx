import { fireEvent, within } from 'expo-router/testing-library';

import { createTestServices } from '../../../../tests/support/createTestServices';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
} from '../../../../tests/support/renderApp';

async function showResult(text) {
  const services = await renderApp('/dreams/new');
  await enterText('Your dream', text);
  await pressControl('Interpret');
  return services;
}

test.each([
  ['tr', 'Rüyanız', 'Tabir et', 'Kaydet', 'Rüyamda suyun kenarında bir yılan gördüm', 'Yılan'],
  ['az', 'Yuxunuz', 'Yuxunu yoz', 'Yadda saxla', 'Yuxuda suyun yanında ilan gördüm', 'İlan'],
  ['en', 'Your dream', 'Interpret', 'Save', 'I saw a snake near water', 'Snake'],
  ['ar', 'رؤياك', 'فسّر الرؤيا', 'حفظ', 'رأيت ثعبانا قرب الماء', 'حية'],
] as const)(
  'a dream in %s is in the journal with its symbol after a restart',
  async (locale, field, interpret, save, text, symbolName) => {
    const services = await createTestServices();
    await services.settings.updateSettings({ locale });
    await renderApp('/dreams/new', services);
    await enterText(field, text);
    await pressControl(interpret);
    await pressControl(save);

    await restartApp(services, '/journal');
    const row = within(screen.getByTestId('journal-entry'));
    expect(row.getByText(text)).toBeOnTheScreen();
    expect(row.getByText(symbolName)).toBeOnTheScreen();
  },
);

test('the matched words and their cue are highlighted', async () => {
  await showResult('  A snake came and I killed it');
  expect(screen.getAllByTestId('matched-words').map((element) => element.props.children)).toEqual(['snake', 'killed']);
});

test('a cue shows its conditional meaning with the page', async () => {
  await showResult('A snake came and I killed it');
  const card = within(screen.getByTestId('symbol-snake'));
  expect(card.getByText('In your dream: killing a snake')).toBeOnTheScreen();
  expect(card.getByText(/^(Nabulsi|Ibn Sirin) · .*p\. \d+$/)).toBeOnTheScreen();
});

test('a modern thing names its classical counterpart', async () => {
  await showResult('There was a car outside');
  expect(within(screen.getByTestId('symbol-car')).getByText(/classical counterpart/)).toBeOnTheScreen();
});

test('the disclaimer is shown', async () => {
  await showResult('I saw a snake near water');
  expect(screen.getByText(/Not a religious ruling or a prediction/)).toBeOnTheScreen();
});

test.each([
  ['Anxious', 1],
  ['Calm', 0],
])('the mood %s shows the Sunnah for a bad dream %i times', async (mood, expectedCount) => {
  await renderApp('/dreams/new');
  await enterText('Your dream', 'I saw a snake near water');
  await pressControl(mood, 'radio');
  await pressControl('Interpret');
  expect(screen.queryAllByText('Blow lightly to your left three times.')).toHaveLength(expectedCount);
});

test('one tap interprets a dream in the language that it is written in', async () => {
  await showResult('Rüyamda çok büyük bir yılan gördüm ve kaçtım');
  expect(screen.queryByTestId('symbol-snake')).toBeNull();
  await pressControl('Interpret as Turkish');
  expect(screen.getByTestId('symbol-snake')).toBeOnTheScreen();
});

test('Edit text returns to the input with the text', async () => {
  await showResult('I saw a snake near water');
  await pressControl('Edit text');
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('I saw a snake near water');
});

test('a double tap on Save stores one entry and opens it', async () => {
  const { journal } = await showResult('I saw a snake near water');
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  const entries = await journal.listEntries({ isAscending: true, limit: 10 });
  expect(entries).toHaveLength(1);
  expect(screen).toHavePathname(`/dreams/${entries[0].id}`);
});

test('going back from the saved dream skips the form', async () => {
  await showResult('I saw a snake near water');
  await pressControl('Save');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test.each([
  ['a failed write', ({ faults }) => faults.failNextWrite(4)],
  ['a full disk', ({ database }) => database.fillDisk()],
])('%s shows "Could not save", stores nothing and keeps the text', async (_name, causeFailure) => {
  // Larger than a database page, so that saving it must allocate one.
  const text = `I saw a snake ${'🐍'.repeat(1900)}`;
  const services = await showResult(text);
  await causeFailure(services);
  await pressControl('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(await services.journal.countEntries()).toBe(0);
  await pressControl('Edit text');
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(text);
});

test('a result route with no draft shows the not-found state', async () => {
  await renderApp('/dreams/result?draftKey=new%3Adream');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('a long dream is collapsed until the user asks for all of it', async () => {
  const text = 'I saw a snake. '.repeat(40).trim();
  await showResult(text);
  expect(screen.getByText(text)).toHaveProp('numberOfLines', 6);
  await pressControl('Show the whole dream');
  expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
});

test('a screen opened during a slow save leaves no stale form behind', async () => {
  const { journal } = await showResult('I saw a snake near water');
  const { saveDream } = journal;
  journal.saveDream = (dream) => new Promise((resolve) => setTimeout(resolve, 1000)).then(() => saveDream(dream));
  await pressControl('Save');
  await pressControl('Create card');
  await advanceTime(1000);
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});
