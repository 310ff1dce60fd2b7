import { pressFooterButton } from '../../../../tests/support/quranIstikharaFlow';
import { enterText, pressControl, renderApp } from '../../../../tests/support/renderApp';

// This test needs a module registry in which no other test has loaded the Mushaf, so it has its own file.
test('the Mushaf is evaluated only when a page is opened', async () => {
  const isEvaluated = () => require.resolve('@assets/data/mushaf.json') in require.cache;
  await renderApp();
  await pressControl('Quran Istikhara');
  await pressFooterButton('Continue');
  await enterText('Or enter a page number', '42');
  expect(isEvaluated()).toBe(false);

  await pressFooterButton('Open this page');
  expect(isEvaluated()).toBe(true);
});
