import { detectLanguage } from './detectLanguage';

it.each([
  ['I saw a snake near the water', 'en'],
  ['My teeth were falling out', 'en'],
  ['Rüyamda büyük bir yılan gördüm', 'tr'],
  ['denizde yuzuyordum cok korktum', 'tr'],
  ['Böyük bir ilan məni qovurdu', 'az'],
  ['yuxuda ilan gordum', 'az'],
  ['men denizde idim cox qorxdum', 'az'],
  ['chox qorxdum shey oldu', 'az'],
  ['uwaq aglayirdi, qacdim', 'az'],
  ['رأيت ثعبانا في البيت', 'ar'],
  ['حلمت اني اشتريت iPhone جديد', 'ar'],
])('detects the language of "%s"', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

it.each(['men fighting men', 'Two men in Iraq', 'Quran, qibla'])('does not take the English "%s" for az', (text) => {
  expect(detectLanguage(text)).not.toBe('az');
});

it.each(['', '12345 !!!', 'snake water', 'bir at gördüm', 'Я видел змею', 'the yuxuda and rüyamda'])(
  'is undefined for "%s"',
  (text) => {
    expect(detectLanguage(text)).toBeUndefined();
  },
);
