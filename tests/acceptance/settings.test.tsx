import { act } from 'expo-router/testing-library';

import { advanceTime, enterText, pressControl, renderApp, screen } from '../support/renderApp';

test('check 10: a reminder set for the next minute is scheduled, and tapping it opens Dream Input', async () => {
  const { reminders } = await renderApp();
  await pressControl('Settings');
  await pressControl('Reminder time');
  await enterText('HH:mm', '09:01');
  await pressControl('Done');
  await pressControl('Morning reminder', 'switch');
  expect(reminders.scheduledReminders).toMatchObject([{ time: '09:01' }]);

  act(() => reminders.fireOpen());
  await advanceTime();
  expect(screen).toHavePathname('/dreams/new');
  expect(screen.getByLabelText('Your dream')).toBeOnTheScreen();
});

test('check 11: Arabic makes the layout right-to-left and every label Arabic', async () => {
  const { layoutDirection } = await renderApp();
  await pressControl('Settings');
  await pressControl('العربية', 'radio');

  expect(screen.getByTestId('layout-root')).toHaveStyle({ direction: 'rtl' });
  expect(layoutDirection.getDirection()).toBe('rtl');
  const latinTexts = screen.getAllByText(/[a-z]/i).map(({ props }) => props.children);
  expect(latinTexts).toEqual(['Türkçe', 'Azərbaycanca', 'English']);

  await pressControl('رجوع');
  expect(screen.getByRole('button', { name: 'دوّن رؤياك' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/[a-z]/i)).toHaveLength(0);
  expect(screen.queryAllByLabelText(/[a-z]/i)).toHaveLength(0);
});
