import { layOutPage, openPage, pressFooterButton } from '../support/quranIstikharaFlow';
import { pressControl, renderApp, screen } from '../support/renderApp';

test('check 5: page 1 shows its highlights, the line they lead to, the letter and the verdict', async () => {
  await renderApp();
  await pressControl('Quran Istikhara');
  await openPage('1');
  layOutPage();
  expect(screen.getAllByTestId('divine-name-highlight')).toHaveLength(2);
  expect(screen.getByText('The name of Allah appears 2 times.')).toBeOnTheScreen();

  await pressFooterButton('Find the letter');
  expect(screen.getByText('The count is 2, so we read line 2 from the top of the page.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('mushaf-line')[1]).toBeSelected();
  expect(screen.getByText('First letter: Ba')).toBeOnTheScreen();

  await pressFooterButton('See the result');
  expect(screen.getByRole('heading', { name: 'The letter Ba' })).toBeOnTheScreen();
  expect(screen.getByText('Favourable')).toBeOnTheScreen();
  expect(screen.getByText(/^The table reads this letter as many benefits/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not a religious ruling/)).toBeOnTheScreen();
});

test('check 6: a page without the name of Allah advances to the next that has it, and counts there', async () => {
  await renderApp('/quran-istikhara');
  await openPage('6');
  layOutPage();

  expect(screen.getByText(/^You opened page 6, .* counted on page 8,/)).toBeOnTheScreen();
  expect(screen.getByText('Step 3 of 4 · Page 8')).toBeOnTheScreen();
  expect(screen.getByText('The name of Allah appears once.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('divine-name-highlight')).toHaveLength(1);
});
