import { advanceTime, enterText, pressControl, renderApp, screen } from './support/renderApp';

test.each([
  ['/dreams/new', 'Your dream'],
  ['/notes/new', 'Your note'],
  ['/night-istikhara', 'Your matter'],
  ['/quran-istikhara', 'Your matter (optional)'],
])('leaving %s asks first when the draft could not be stored', async (url, label) => {
  const { faults } = await renderApp(url);
  faults.failingPattern = /INTO drafts/;
  await enterText(label, 'Some typed text');
  await advanceTime(500);
  expect(screen.getByText('Draft could not be kept')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
