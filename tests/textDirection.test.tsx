import { StyleSheet } from 'react-native';

import { createTestServices } from './support/createTestServices';
import { createDream, createInterpretation } from './support/entryInputs';
import { renderApp, screen } from './support/renderApp';

/** Returns the direction of the nearest view that sets one, which is what both platforms obey. */
function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

describe.each([
  ['en', 'رأيت ثعبانا (3 مرات)!', 'rtl'],
  ['ar', 'I saw a snake!', 'ltr'],
] as const)('in the %s interface, "%s" runs %s', (locale, text, expectedDirection) => {
  async function openRoute(url) {
    const services = await createTestServices();
    await services.settings.updateSettings({ locale });
    await services.journal.saveDream(createDream({ text, interpretation: createInterpretation([]) }));
    await renderApp(url, services);
  }

  test('in the input', async () => {
    await openRoute('/dreams/dream-1/edit');
    expect(screen.getByDisplayValue(text)).toHaveStyle({
      writingDirection: expectedDirection,
      textAlign: expectedDirection === 'rtl' ? 'right' : 'left',
    });
  });

  test.each(['/journal', '/dreams/dream-1', '/card?entryId=dream-1'])('at %s', async (url) => {
    await openRoute(url);
    expect(getLayoutDirection(screen.getByText(text, { includeHiddenElements: true }))).toBe(expectedDirection);
  });
});
