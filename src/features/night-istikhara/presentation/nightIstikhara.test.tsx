import { within } from 'expo-router/testing-library';

import { createTestServices } from '../../../../tests/support/createTestServices';
import { createDream, createSession } from '../../../../tests/support/entryInputs';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
  setAppState,
} from '../../../../tests/support/renderApp';

const OVERDUE_PROMPT = /More than two days have passed/;

async function renderWithSession(url, { hasDream = false } = {}) {
  const services = await createTestServices();
  await services.journal.startSession(createSession());
  if (hasDream) await services.journal.saveDream(createDream({ sessionId: 'session-1' }));
  return renderApp(url, services);
}

describe('before a session', () => {
  test('the supplication shows the matter at both points where it is named', async () => {
    await renderApp('/night-istikhara');
    await enterText('Your matter', 'Moving house');
    await pressControl('Supplication');
    expect(
      screen.getAllByTestId('matter-marker').map((marker) => within(marker).queryAllByText('Moving house').length),
    ).toEqual([1, 1]);
  });

  test('marking a step done opens the next', async () => {
    await renderApp('/night-istikhara');
    await pressControl('Done: Ablution', 'checkbox');
    expect(screen.getByRole('button', { name: 'Two rak‘ahs' })).toBeExpanded();
  });

  test('completed steps survive a restart', async () => {
    const services = await renderApp('/night-istikhara');
    await pressControl('Done: Ablution', 'checkbox');
    await advanceTime(500);
    await restartApp(services, '/night-istikhara');
    expect(screen.getByRole('checkbox', { name: 'Done: Ablution' })).toBeChecked();
  });

  test('a matter over 200 characters disables Start', async () => {
    await renderApp('/night-istikhara');
    await enterText('Your matter', 'a'.repeat(201));
    expect(screen.getByRole('button', { name: 'Start night istikhara' })).toBeDisabled();
  });

  test('a failed start keeps the matter', async () => {
    const { faults } = await renderApp('/night-istikhara');
    await enterText('Your matter', 'Moving house');
    faults.failNextWrite();
    await pressControl('Start night istikhara');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your matter')).toHaveDisplayValue('Moving house');
  });
});

describe('an open session', () => {
  test.each(['/', '/night-istikhara'])('is shown at %s in place of Start', async (url) => {
    await renderWithSession(url);
    expect(screen.getByText('Moving house')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start night istikhara' })).toBeNull();
  });

  test('stores its completed steps', async () => {
    const { journal } = await renderWithSession('/night-istikhara');
    await pressControl('Done: Supplication', 'checkbox');
    expect(await journal.findOpenSession()).toMatchObject({ completedSteps: ['supplication'] });
  });

  test('"I had no dream" says that none is needed, and closes it', async () => {
    const { journal } = await renderWithSession('/');
    await pressControl('I had no dream');
    expect(screen.getByText('No dream is needed')).toBeOnTheScreen();
    await pressControl('Close istikhara');
    expect(await journal.findEntry('session-1')).toMatchObject({ state: 'closed' });
  });

  test('leaves an empty guide behind when it is closed', async () => {
    await renderApp('/night-istikhara');
    await enterText('Your matter', 'Moving house');
    await pressControl('Start night istikhara');
    await pressControl('I had no dream');
    await pressControl('Close istikhara');
    expect(screen.getByLabelText('Your matter')).toHaveDisplayValue('');
  });

  test.each(['/', '/night-istikhara'])('is not prompted for at 48 hours at %s, and is just after', async (url) => {
    const { clock } = await renderWithSession(url);
    clock.setNow('2027-01-13T09:00:00');
    await setAppState('active');
    expect(screen.queryByText(OVERDUE_PROMPT)).toBeNull();

    clock.setNow('2027-01-13T09:00:01');
    await setAppState('active');
    expect(screen.getByText(OVERDUE_PROMPT)).toBeOnTheScreen();
  });
});

describe('a session with its dream', () => {
  test('links to the dream', async () => {
    await renderWithSession('/night-istikhara/session-1', { hasDream: true });
    await pressControl('The dream you recorded');
    expect(screen).toHavePathname('/dreams/dream-1');
  });

  test('is linked from the dream', async () => {
    await renderWithSession('/dreams/dream-1', { hasDream: true });
    await pressControl('Seen after a night istikhara');
    expect(screen).toHavePathname('/night-istikhara/session-1');
  });

  test('can be closed from its detail screen', async () => {
    await renderWithSession('/night-istikhara/session-1', { hasDream: true });
    await pressControl('Close istikhara');
    expect(screen.getByText('CLOSED')).toBeOnTheScreen();
  });
});
