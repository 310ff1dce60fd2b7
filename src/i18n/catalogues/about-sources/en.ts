export const en = {
  title: 'About sources',
  subtitle: 'Books, method and licences',
  introduction:
    'The meanings, translations and explanations in Manam were written by an AI language model from the sources below. No scholar or native speaker has reviewed them, so they may contain mistakes. The Quran text and the Arabic supplication are quoted from their sources.',
  opensBrowser: 'Opens in your browser',
  sections: {
    mushaf: 'The Mushaf',
    dreamBooks: 'The dream books',
    sunnah: 'The prayer and the Sunnah',
    fontsAndIcons: 'Fonts and icons',
  },
  topics: {
    method: {
      title: 'The method',
      text: 'Ibn Tawus describes counting the name of Allah to find a line, and then reads the meaning of that line (Fath al-Abwab, pp. 278–279). Letter tables are a separate custom, found in Persian and Ottoman copies of the Quran. Manam joins the two in a simple form.',
    },
    letterTable: {
      title: 'The letter table',
      text: 'The table is not part of the Quran, and no authentic hadith for it is known. Manam summarises one Arabic table that circulates on popular websites; its age and author are unknown. The AI model sorted its phrases into favourable, neutral and unfavourable. Tables disagree: a Persian one agrees on 19 of the 28 letters and says the opposite for Dhal, Zay and Ḍad.',
    },
    scholars: {
      title: 'Scholars differ',
      text: 'Many Shia scholars allow opening the Quran for a decision, after thought and consultation. Many Sunni scholars discourage or forbid it, and recommend the istikhara prayer instead. No scholar or religious authority has approved this app.',
    },
    edition: {
      title: 'The edition',
      text: 'Pages and lines follow the Madinah Mushaf, 1405 AH print. Other prints break their lines elsewhere, so your own copy may lead to another letter.',
    },
    quranText: {
      title: 'The text',
      text: 'The Quran text comes from the Tanzil Project, under the Creative Commons Attribution 3.0 licence.',
    },
    layout: {
      title: 'The page layout',
      text: 'The layout comes from quran-madina-html 1.0.1 by Tarek Eldeeb, under the Waqf General Public License 2.0.',
    },
    changes: {
      title: 'What was changed',
      text: 'Three corrections make the layout’s verses match Tanzil’s text: strokes that only stretch a line were removed; on page 254 one word was moved from line 7 to line 6 and the missing marker of verse 37 was added; and the shadda was restored in the basmalas of surahs 95 and 97. On screen, verse numbers use Arabic-Indic digits and the sukun has its Mushaf shape.',
    },
    nabulsi: {
      title: 'Nabulsi',
      text: 'Ta‘tir al-Anam fi Ta‘bir al-Manam, by Abd al-Ghani al-Nabulsi (d. 1143 AH). Page numbers follow the one-volume edition of Dar al-Fikr, Beirut.',
    },
    ibnSirin: {
      title: 'Attributed to Ibn Sirin',
      text: 'Muntakhab al-Kalam fi Tafsir al-Ahlam bears Ibn Sirin’s name, but was compiled after him: it quotes Ibn Qutayba and Abu Sa‘id al-Wa‘iz, who lived later. “Ibn Sirin” in a result means this book, not necessarily his own words. Page numbers follow the two-volume edition of Mustafa al-Babi al-Halabi.',
    },
    meanings: {
      title: 'The meanings are a selection',
      text: 'Each meaning is a short paraphrase of the cited page, written by the AI model. The books give many more readings. Those that announce a death or serious illness, accuse a spouse or relative, or concern slaves, sects, peoples or sexual acts are left out. A modern thing is read under its classical counterpart, which the app names.',
    },
    corpus: {
      title: 'The digital texts',
      text: 'Both books were read in the OpenITI corpus (Nigst, Romanov, Savant, Seydi and Verkinderen), under the Creative Commons Attribution-NonCommercial-ShareAlike 4.0 licence. These texts contain typing errors.',
    },
    prayer: {
      title: 'The istikhara prayer',
      text: 'The two rak‘ahs and the supplication are from Sahih al-Bukhari 1166, and the recommended surahs from al-Nawawi’s al-Adhkar. Ablution follows Quran 5:6 and Bukhari 164. Istikhara is for permitted choices and goes with consulting others (Ibn Hajar, Fath al-Bari; Quran 3:159).',
    },
    sleep: {
      title: 'No dream is promised',
      text: 'The hadith does not mention a dream. Sleeping after the prayer is a later custom (Ibn Abidin, Radd al-Muhtar), and Manam draws no verdict on your matter from what you see.',
    },
    etiquette: {
      title: 'The etiquette of dreams',
      text: 'What to do after a troubling dream is taken from Sahih al-Bukhari 7044 and Sahih Muslim 2262 and 2263.',
    },
    licences: {
      title: 'Licences',
      text: 'The fonts are used under the SIL Open Font License 1.1, and the Ionicons icons under the MIT License.',
    },
  },
};
