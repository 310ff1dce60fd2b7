import { getFirstLetter, tokenizeLine, toDisplayText } from './mushafText';

test.each([...'ءأإآٱؤئ'])('a line that starts with %s gives alif', (hamzaForm) => {
  expect(getFirstLetter(`${hamzaForm}من`)).toBe('ا');
});

test.each(['۝12', '۞', '۩', '۝12 ۞'])('%s is not the first word', (ornament) => {
  expect(getFirstLetter(`${ornament} قُلْ`)).toBe('ق');
});

test('display text differs only in the sukun and the digits', () => {
  expect(toDisplayText('\u0644\u0651\u064E\u0645\u0652 \u06DD12')).toBe('\u0644\u0651\u064E\u0645\u06E1 \u06DD١٢');
});

test('tokens are words, divine names and ornaments', () => {
  expect(tokenizeLine('۞ هُوَ ٱللَّهُۚ ۝1').map(({ kind }) => kind)).toEqual(['ornament', 'word', 'divineName', 'ornament']);
});
