import { defineCatalogue } from '../defineCatalogue';

/** The `result` part of the `quran` section. */
export const quranResult = defineCatalogue({
  en: {
    title: 'Your istikhara',
    letter: 'The letter {{letterName}}',
    figures: { page: 'Page', allahCount: 'Count', lineNumber: 'Line' },
    unfavourableAdvice:
      'There is no need to worry: a letter decides nothing. Take your time, pray the istikhara prayer, and consult people you trust.',
    openPrayerGuide: 'The istikhara prayer',
    save: 'Save to journal',
    discard: {
      title: 'Finish without saving?',
      message: 'Your matter and this result will not be kept.',
      confirm: 'Finish without saving',
    },
  },
  tr: {
    title: 'İstihareniz',
    letter: '{{letterName}} harfi',
    figures: { page: 'Sayfa', allahCount: 'Sayı', lineNumber: 'Satır' },
    unfavourableAdvice:
      'Endişelenmeyin; bir harf hiçbir şeyi belirlemez. Acele etmeyin, istihare namazı kılın ve güvendiğiniz kişilerle istişare edin.',
    openPrayerGuide: 'İstihare namazı',
    save: 'Günlüğe kaydet',
    discard: {
      title: 'Kaydetmeden bitirilsin mi?',
      message: 'Yazdığınız konu ve bu sonuç saklanmayacak.',
      confirm: 'Kaydetmeden bitir',
    },
  },
  az: {
    title: 'İstixarəniz',
    letter: '{{letterName}} hərfi',
    figures: { page: 'Səhifə', allahCount: 'Say', lineNumber: 'Sətir' },
    unfavourableAdvice:
      'Narahat olmayın, bir hərf heç nəyi həll etmir. Tələsməyin, istixarə namazı qılın və etibar etdiyiniz adamlarla məsləhətləşin.',
    openPrayerGuide: 'İstixarə namazı',
    save: 'Gündəliyə yaz',
    discard: {
      title: 'Saxlamadan bitirilsin?',
      message: 'Yazdığınız məsələ və bu nəticə yadda saxlanmayacaq.',
      confirm: 'Saxlamadan bitir',
    },
  },
  ar: {
    title: 'استخارتك',
    letter: 'حرف {{letterName}}',
    figures: { page: 'الصفحة', allahCount: 'العدد', lineNumber: 'السطر' },
    unfavourableAdvice: 'لا تقلق، فالحرف لا يقضي بشيء. تمهّل، وصلِّ صلاة الاستخارة، واستشر من تثق به.',
    openPrayerGuide: 'صلاة الاستخارة',
    save: 'احفظ في اليوميات',
    discard: {
      title: 'إنهاء دون حفظ؟',
      message: 'لن تُحفظ حاجتك ولا هذه النتيجة.',
      confirm: 'إنهاء دون حفظ',
    },
  },
});
