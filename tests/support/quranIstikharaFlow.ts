import { fireEvent } from 'expo-router/testing-library';

import { advanceTime, enterText, pressControl, screen } from './renderApp';

export const PAGE_FIELD_LABEL = 'Or enter a page number';

/** Presses a button of the flow's footer, after the pause in which it ignores a double tap. */
export async function pressFooterButton(name: string) {
  await advanceTime(400);
  await pressControl(name);
}

/** Goes from step 1 to step 3. */
export async function openPage(pageText: string) {
  await pressFooterButton('Continue');
  await enterText(PAGE_FIELD_LABEL, pageText);
  await pressFooterButton('Open this page');
}

/** Goes from step 3 to the result. */
export async function showResult() {
  await pressFooterButton('Find the letter');
  await pressFooterButton('See the result');
}

/** Jest has no layout engine, so this reports the width of the page, and `tokenWidthEm` for each of its tokens. */
export function layOutPage(lineWidth = 340, tokenWidthEm = 2) {
  fireEvent(screen.getByTestId('mushaf-lines'), 'layout', { nativeEvent: { layout: { width: lineWidth } } });
  for (const token of screen.getAllByTestId('measured-token', { includeHiddenElements: true })) {
    fireEvent(token, 'layout', { nativeEvent: { layout: { width: tokenWidthEm * token.props.style.fontSize } } });
  }
}
