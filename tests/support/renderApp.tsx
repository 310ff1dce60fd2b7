import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesContext } from '@/core/services/ServicesContext';

import { FakeSqlDatabase } from '../../dev/stand-ins/FakeSqlDatabase';
import { createTestServices, type TestServices } from './createTestServices';

export { screen };

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Advances the fake timers by `milliseconds`, and lets pending queries and renders finish. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Mounts the real routes at `url`. Pass `services` to prepare the database or a stand-in first. */
export async function renderApp(url = '/', services?: TestServices) {
  const testServices = services ?? (await createTestServices());
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={testServices}>{children}</ServicesContext>,
  });
  await advanceTime();
  return testServices;
}

/** Kills the app, so that nothing more is written, and starts it again on what the database holds. */
export async function restartApp(services: TestServices, url = '/') {
  const database = await FakeSqlDatabase.create(services.database.exportBytes());
  screen.unmount();
  const restartedServices = await createTestServices(database);
  restartedServices.clock.setNow(services.clock.getNow());
  return renderApp(url, restartedServices);
}

export async function setAppState(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

/** Presses the control whose accessible name is `name`. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
