import { defineCatalogue } from '../defineCatalogue';
import { quranResult } from './quranResult';

export const quran = defineCatalogue({
  en: {
    step: 'Step {{completed, numeral}} of {{total, numeral}}',
    page: 'Page {{page, numeral}}',
    edition: 'Madinah Mushaf, 1405 AH print',
    showPage: 'Show the page',
    hidePage: 'Hide the page',
    intention: {
      title: 'Quran Istikhara',
      label: 'Your intention',
      text: 'O Allah, You know and I do not. Guide me to what is good in this matter, and make my heart content with it.',
      guidance:
        'Take a quiet moment, with ablution if you can. Hold one matter in mind and ask in these words or your own.',
      matter: 'Your matter (optional)',
      matterPlaceholder: 'What are you deciding?',
      aboutMethod: 'About this method',
      aboutMethodHint: 'Where it comes from, and how scholars differ on it',
      next: 'Continue',
    },
    open: {
      title: 'Open a page',
      guidance: 'Begin in the name of Allah, and open the Mushaf.',
      random: 'Open at random',
      pageLabel: 'Or enter a page number',
      pagePlaceholder: '{{first, numeral}} to {{last, numeral}}',
      invalidPage: 'Enter a whole number from {{first, numeral}} to {{last, numeral}}.',
      editionNotice: 'Pages follow the Madinah Mushaf, 1405 AH print. Other prints may break their lines elsewhere.',
      next: 'Open this page',
    },
    count: {
      title: 'Count the Name',
      occurrences_one: 'The name of Allah appears once.',
      occurrences_other: 'The name of Allah appears {{count, numeral}} times.',
      skipped:
        'You opened page {{openedPage, numeral}}, where the name of Allah does not appear. It was counted on page {{page, numeral}}, the next page that has it.',
      next: 'Find the letter',
    },
    line: {
      title: 'The line',
      number: 'Line {{lineNumber, numeral}}',
      firstLetter: 'First letter: {{letterName}}',
      references: {
        verse: 'Surah {{surahName}}, verse {{verse, numeral}}',
        header: 'This line is the heading of Surah {{surahName}}',
        basmala: 'This line is the basmala of Surah {{surahName}}',
      },
      derivation:
        'The count is {{allahCount, numeral}}, so we read line {{lineNumber, numeral}} from the top of the page.',
      wrappedDerivation:
        'The count is {{allahCount, numeral}}; counting starts again after the last line, so we read line {{lineNumber, numeral}}.',
      next: 'See the result',
    },
    result: quranResult.en,
  },
  tr: {
    step: 'Adım {{completed, numeral}} / {{total, numeral}}',
    page: 'Sayfa {{page, numeral}}',
    edition: 'Medine Mushafı, hicrî 1405 baskısı',
    showPage: 'Sayfayı göster',
    hidePage: 'Sayfayı gizle',
    intention: {
      title: 'Kur’an ile İstihare',
      label: 'Niyetiniz',
      text: 'Allah’ım, Sen bilirsin, ben bilmem. Bu işte beni hayırlı olana yönelt ve gönlümü ona razı eyle.',
      guidance:
        'Mümkünse abdest alın ve bir an durup sakinleşin. Tek bir konuya niyet edin; bu sözlerle ya da içinizden geldiği gibi dua edin.',
      matter: 'Konunuz (isteğe bağlı)',
      matterPlaceholder: 'Neye karar vereceksiniz?',
      aboutMethod: 'Bu yöntem hakkında',
      aboutMethodHint: 'Kaynağı ve âlimlerin farklı görüşleri',
      next: 'Devam et',
    },
    open: {
      title: 'Bir sayfa açın',
      guidance: 'Besmele çekin ve Mushaf’ı açın.',
      random: 'Rastgele aç',
      pageLabel: 'Ya da sayfa numarası yazın',
      pagePlaceholder: '{{first, numeral}} ile {{last, numeral}} arası',
      invalidPage: '{{first, numeral}} ile {{last, numeral}} arasında bir tam sayı yazın.',
      editionNotice:
        'Sayfalar Medine Mushafı’nın hicrî 1405 baskısına göredir. Başka baskılarda satırlar farklı olabilir.',
      next: 'Bu sayfayı aç',
    },
    count: {
      title: 'Allah lafzını sayın',
      occurrences_one: 'Allah lafzı bir kez geçiyor.',
      occurrences_other: 'Allah lafzı {{count, numeral}} kez geçiyor.',
      skipped:
        'Açtığınız {{openedPage, numeral}}. sayfada Allah lafzı geçmiyor. Bu yüzden lafzın geçtiği ilk sayfaya, {{page, numeral}}. sayfaya geçtik.',
      next: 'Harfi bul',
    },
    line: {
      title: 'Çıkan satır',
      number: '{{lineNumber, numeral}}. satır',
      firstLetter: 'İlk harf: {{letterName}}',
      references: {
        verse: '{{surahName}} sûresi, {{verse, numeral}}. âyet',
        header: 'Bu satır {{surahName}} sûresinin başlığıdır',
        basmala: 'Bu satır {{surahName}} sûresinin besmelesidir',
      },
      derivation: 'Sayı {{allahCount, numeral}} olduğu için yukarıdan {{lineNumber, numeral}}. satıra bakıyoruz.',
      wrappedDerivation:
        'Sayı {{allahCount, numeral}}; son satırdan sonra başa dönüldüğü için {{lineNumber, numeral}}. satıra bakıyoruz.',
      next: 'Sonucu gör',
    },
    result: quranResult.tr,
  },
  az: {
    step: 'Addım {{completed, numeral}} / {{total, numeral}}',
    page: 'Səhifə {{page, numeral}}',
    edition: 'Mədinə Müshəfi, hicri 1405-ci il çapı',
    showPage: 'Səhifəni göstər',
    hidePage: 'Səhifəni gizlət',
    intention: {
      title: 'Quranla istixarə',
      label: 'Niyyətiniz',
      text: 'İlahi, Sən bilirsən, mən bilmirəm. Bu işdə mənə xeyirli yolu göstər və qəlbimi ondan razı sal.',
      guidance:
        'İmkan varsa, dəstəmaz alın və fikrinizi cəmləyin. Bir məsələ üçün niyyət edib bu sözlərlə və ya ürəyinizdən keçdiyi kimi dua edin.',
      matter: 'Məsələniz (istəyə görə)',
      matterPlaceholder: 'Nə barədə qərar verəcəksiniz?',
      aboutMethod: 'Bu üsul haqqında',
      aboutMethodHint: 'Mənşəyi və alimlərin müxtəlif rəyləri',
      next: 'Davam et',
    },
    open: {
      title: 'Səhifə açın',
      guidance: '“Bismillah” deyib Quranı açın.',
      random: 'Təsadüfi səhifə aç',
      pageLabel: 'Və ya səhifənin nömrəsini yazın',
      pagePlaceholder: '{{first, numeral}} ilə {{last, numeral}} arası',
      invalidPage: '{{first, numeral}} ilə {{last, numeral}} arasında tam ədəd yazın.',
      editionNotice:
        'Səhifələr Mədinə Müshəfinin hicri 1405-ci il çapına uyğundur. Başqa çaplarda sətirlər fərqli düşə bilər.',
      next: 'Bu səhifəni aç',
    },
    count: {
      title: 'Allahın adını sayın',
      occurrences_one: 'Allahın adı bir dəfə çəkilir.',
      occurrences_other: 'Allahın adı {{count, numeral}} dəfə çəkilir.',
      skipped:
        'Açdığınız səhifədə ({{openedPage, numeral}}) Allahın adı çəkilmir. Ona görə bu adın çəkildiyi ilk səhifədə ({{page, numeral}}) saydıq.',
      next: 'Hərfi tap',
    },
    line: {
      title: 'Düşən sətir',
      number: 'Sətir {{lineNumber, numeral}}',
      firstLetter: 'İlk hərf: {{letterName}}',
      references: {
        verse: '{{surahName}} surəsi, ayə {{verse, numeral}}',
        header: 'Bu sətir {{surahName}} surəsinin başlığıdır',
        basmala: 'Bu sətir {{surahName}} surəsinin bismillahıdır',
      },
      derivation: 'Say {{allahCount, numeral}} olduğuna görə yuxarıdan {{lineNumber, numeral}} nömrəli sətrə baxırıq.',
      wrappedDerivation:
        'Say {{allahCount, numeral}} olduğuna görə son sətirdən sonra əvvələ qayıdıb {{lineNumber, numeral}} nömrəli sətrə baxırıq.',
      next: 'Nəticəyə bax',
    },
    result: quranResult.az,
  },
  ar: {
    step: 'الخطوة {{completed, numeral}} من {{total, numeral}}',
    page: 'الصفحة {{page, numeral}}',
    edition: 'مصحف المدينة، طبعة ١٤٠٥هـ',
    showPage: 'اعرض الصفحة',
    hidePage: 'أخفِ الصفحة',
    intention: {
      title: 'الاستخارة بالقرآن',
      label: 'نيّتك',
      text: 'اللهم إنك تعلم ولا أعلم، فاهدني إلى الخير في هذا الأمر، واجعل قلبي راضيًا به.',
      guidance: 'توضأ إن استطعت واجلس في سكينة. استحضر حاجة واحدة، وادعُ بهذه الكلمات أو بما يحضرك.',
      matter: 'حاجتك (اختياري)',
      matterPlaceholder: 'فيمَ تستخير؟',
      aboutMethod: 'عن هذه الطريقة',
      aboutMethodHint: 'أصلها واختلاف العلماء فيها',
      next: 'متابعة',
    },
    open: {
      title: 'افتح صفحة',
      guidance: 'سمِّ الله وافتح المصحف.',
      random: 'افتح عشوائيًا',
      pageLabel: 'أو اكتب رقم الصفحة',
      pagePlaceholder: 'من {{first, numeral}} إلى {{last, numeral}}',
      invalidPage: 'اكتب عددًا صحيحًا من {{first, numeral}} إلى {{last, numeral}}.',
      editionNotice: 'الصفحات موافقة لمصحف المدينة، طبعة ١٤٠٥هـ. وقد تختلف الأسطر في الطبعات الأخرى.',
      next: 'افتح هذه الصفحة',
    },
    count: {
      title: 'عدّ لفظ الجلالة',
      occurrences_zero: 'لم يرد لفظ الجلالة.',
      occurrences_one: 'ورد لفظ الجلالة مرة واحدة.',
      occurrences_two: 'ورد لفظ الجلالة مرتين.',
      occurrences_few: 'ورد لفظ الجلالة {{count, numeral}} مرات.',
      occurrences_many: 'ورد لفظ الجلالة {{count, numeral}} مرة.',
      occurrences_other: 'ورد لفظ الجلالة {{count, numeral}} مرة.',
      skipped:
        'فتحت الصفحة {{openedPage, numeral}} وليس فيها لفظ الجلالة، فكان العدّ في الصفحة {{page, numeral}}، وهي أول صفحة بعدها ورد فيها.',
      next: 'استخرج الحرف',
    },
    line: {
      title: 'السطر',
      number: 'السطر {{lineNumber, numeral}}',
      firstLetter: 'الحرف الأول: {{letterName}}',
      references: {
        verse: 'سورة {{surahName}}، الآية {{verse, numeral}}',
        header: 'هذا السطر عنوان سورة {{surahName}}',
        basmala: 'هذا السطر بسملة سورة {{surahName}}',
      },
      derivation: 'العدد {{allahCount, numeral}}، فننظر في السطر {{lineNumber, numeral}} من أعلى الصفحة.',
      wrappedDerivation:
        'العدد {{allahCount, numeral}}، ويُستأنف العدّ بعد السطر الأخير، فننظر في السطر {{lineNumber, numeral}}.',
      next: 'اعرض النتيجة',
    },
    result: quranResult.ar,
  },
});
