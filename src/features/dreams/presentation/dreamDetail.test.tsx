import { createTestServices } from '../../../../tests/support/createTestServices';
import { createDream, createInterpretation } from '../../../../tests/support/entryInputs';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
} from '../../../../tests/support/renderApp';

async function openDream(fields = {}) {
  const services = await createTestServices();
  await services.journal.saveDream(createDream(fields));
  return renderApp('/dreams/dream-1', services);
}

const TURKISH_DREAM = {
  text: 'Büyük yılan',
  interpretation: createInterpretation(['snake'], { locale: 'tr', keywordLocale: 'tr', summary: 'Eski özet.' }),
};

describe('editing', () => {
  test('replaces the interpretation and returns to the entry', async () => {
    await openDream();
    await pressControl('Edit');
    await enterText('Your dream', 'I found a key near a mosque');
    await pressControl('Interpret');
    await pressControl('Save');

    expect(screen).toHavePathname('/dreams/dream-1');
    expect(screen.getByTestId('symbol-key')).toBeOnTheScreen();
    expect(screen.queryByTestId('symbol-snake')).toBeNull();
  });

  test('in another interface language keeps the symbols', async () => {
    await openDream(TURKISH_DREAM);
    await pressControl('Edit');
    await pressControl('Interpret');
    expect(screen.getByTestId('symbol-snake')).toBeOnTheScreen();
  });

  test('leaving without changes does not ask', async () => {
    await openDream();
    await pressControl('Edit');
    await pressControl('Back');
    expect(screen).toHavePathname('/dreams/dream-1');
  });

  test('leaving with changes asks, and Keep editing keeps them', async () => {
    await openDream();
    await pressControl('Edit');
    await enterText('Your dream', 'A different dream');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('A different dream');
  });

  test('Discard drops the changes', async () => {
    await openDream();
    await pressControl('Edit');
    await enterText('Your dream', 'A different dream');
    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Edit');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('I saw a snake near water');
  });

  test('an unfinished edit returns after the app is killed', async () => {
    const services = await openDream();
    await pressControl('Edit');
    await enterText('Your dream', 'A different dream');
    await advanceTime(500);
    await restartApp(services, '/dreams/dream-1/edit');
    expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('A different dream');
  });
});

describe('Interpret again', () => {
  test('is not offered for a current interpretation', async () => {
    await openDream();
    expect(screen.queryByRole('button', { name: 'Interpret again' })).toBeNull();
  });

  test('is offered after the dictionary changed', async () => {
    await openDream({ interpretation: createInterpretation(['snake'], { dictionaryVersion: 0 }) });
    expect(screen.getByRole('button', { name: 'Interpret again' })).toBeOnTheScreen();
  });

  test('rewrites the summary in the interface language and keeps the symbols', async () => {
    const { journal } = await openDream(TURKISH_DREAM);
    await pressControl('Interpret again');
    expect(await journal.findEntry('dream-1')).toMatchObject({
      interpretation: { locale: 'en', summary: expect.stringContaining('snake'), matches: [{ symbolId: 'snake' }] },
    });
  });
});

describe('deleting', () => {
  test('Cancel keeps the dream', async () => {
    const { journal } = await openDream();
    await pressControl('Delete');
    await pressControl('Cancel');
    expect(await journal.countEntries()).toBe(1);
  });

  test('a failure is reported and the dream stays on screen', async () => {
    const { faults } = await openDream();
    faults.failNextWrite();
    await pressControl('Delete');
    await pressControl('Delete entry');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByTestId('symbol-snake')).toBeOnTheScreen();
  });
});

test('a link to a dream that is already open goes back to it', async () => {
  await openDream();
  await pressControl('Snake', 'link');
  await pressControl('11 January 2027');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test('deleting a dream deletes the card images', async () => {
  const { cardSharer } = await openDream();
  cardSharer.imageUris = ['file:///cache/card.png'];
  await pressControl('Delete');
  await pressControl('Delete entry');
  expect(cardSharer.imageUris).toEqual([]);
});

test('a link to a dream that is being edited goes back to the edit', async () => {
  await openDream();
  await pressControl('Edit');
  await enterText('Your dream', 'Another snake entirely');
  await pressControl('Interpret');
  await pressControl('Snake', 'link');
  await pressControl('11 January 2027');
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('Another snake entirely');
});
