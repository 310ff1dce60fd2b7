import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { advanceTime, enterText, pressControl, renderApp, screen } from '../support/renderApp';

test('check 7: a dream saved after "I woke up" moves the session to dreamRecorded and is linked in the journal', async () => {
  const { journal } = await renderApp();
  await pressControl('Night Istikhara');
  await enterText('Your matter', 'Moving house');
  await pressControl('Start night istikhara');
  await advanceTime(400);
  await pressControl('I woke up – record dream');
  await enterText('Your dream', 'I saw a snake near water');
  await pressControl('Interpret');
  await pressControl('Save');

  const [session, dream] = await journal.listEntries({ isAscending: true, limit: 10 });
  expect(session).toMatchObject({ matter: 'Moving house', state: 'dreamRecorded', linkedDream: { id: dream.id } });

  act(() => router.navigate('/journal'));
  await advanceTime();
  expect(screen.getByText('Dream recorded on 11 January')).toBeOnTheScreen();
  expect(screen.getByText('After istikhara')).toBeOnTheScreen();
});
