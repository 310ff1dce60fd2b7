import dayjs from 'dayjs';

import { toLocalDate, type LocalDate } from '@/core/dates';
import { MOODS } from '@/core/entry';
import { resolveLocale, type Localized } from '@/core/locale';
import type { Services } from '@/core/services/ServicesContext';
import { interpretDream } from '@/features/symbols/data/interpreter';

interface SampleTexts {
  note: { title: string; body: string };
  quranMatter: string;
  nightMatter: string;
  /** Oldest first. The last is linked to the night istikhara. */
  dreams: string[];
}

export const SAMPLE_TEXTS: Localized<SampleTexts> = {
  en: {
    note: { title: 'A quiet start', body: 'Read Surah Yusuf after fajr. I want to keep this habit until Ramadan.' },
    quranMatter: 'Accepting the post in Baku',
    nightMatter: 'Moving closer to my parents',
    dreams: [
      'It was raining on the mountain, and I drank cold water from a well.',
      'My mother was baking bread, and a white dove flew into the house.',
      'I rode a horse along the sea. The water was calm and a snake lay on a stone.',
      'I was walking beside clear water when a snake came out of the grass. I was not afraid, and I killed it. Then my mother gave me a key.',
    ],
  },
  tr: {
    note: {
      title: 'Sakin bir başlangıç',
      body: 'Sabah namazından sonra Yûsuf sûresini okudum. Ramazana kadar sürdürmek istiyorum.',
    },
    quranMatter: 'Bakü’deki işi kabul etmek',
    nightMatter: 'Ailemin yakınına taşınmak',
    dreams: [
      'Dağda yağmur yağıyordu, kuyudan soğuk su içtim.',
      'Annem ekmek pişiriyordu, eve beyaz bir güvercin girdi.',
      'Deniz kenarında ata bindim. Su çok sakindi, taşın üstünde bir yılan vardı.',
      'Berrak bir suyun kenarında yürürken otların arasından bir yılan çıktı. Korkmadım, yılanı öldürdüm. Sonra annem bana bir anahtar verdi.',
    ],
  },
  az: {
    note: {
      title: 'Sakit başlanğıc',
      body: 'Sübh namazından sonra Yusuf surəsini oxudum. Ramazana qədər davam etmək istəyirəm.',
    },
    quranMatter: 'Bakıdakı iş təklifini qəbul etmək',
    nightMatter: 'Valideynlərimə yaxın yerə köçmək',
    dreams: [
      'Dağda yağış yağırdı, quyudan soyuq su içdim.',
      'Anam çörək bişirirdi, evə ağ göyərçin girdi.',
      'Dənizin kənarında ata minmişdim. Su sakit idi, daşın üstündə ilan vardı.',
      'Duru suyun kənarında gəzirdim, otların arasından ilan çıxdı. Qorxmadım, ilanı öldürdüm. Sonra anam mənə açar verdi.',
    ],
  },
  ar: {
    note: { title: 'بداية هادئة', body: 'قرأت سورة يوسف بعد الفجر، وأريد أن أداوم على ذلك حتى رمضان.' },
    quranMatter: 'قبول الوظيفة في باكو',
    nightMatter: 'الانتقال للسكن قرب والديّ',
    dreams: [
      'كان المطر ينزل على الجبل، وشربت ماء باردا من البئر.',
      'كانت أمي تخبز الخبز، ودخلت البيت حمامة بيضاء.',
      'ركبت حصانا على شاطئ البحر، وكان الماء هادئا وعلى الحجر ثعبان.',
      'كنت أمشي بجانب ماء صاف فخرج ثعبان من العشب. لم أخف وقتلت الثعبان، ثم أعطتني أمي مفتاحا.',
    ],
  },
};

const DREAM_AGES_IN_DAYS = [40, 16, 3, 0];

/** Fills an empty journal in the current language. The ids are fixed, so that a URL can name an entry. */
export async function addSampleJournal({ journal, settings, clock, deviceLanguageCode }: Services): Promise<void> {
  if ((await journal.countEntries()) > 0) return;
  const locale = (await settings.getSettings()).locale ?? resolveLocale(deviceLanguageCode);
  const { note, quranMatter, nightMatter, dreams } = SAMPLE_TEXTS[locale];

  function getPastDate(ageInDays: number): LocalDate {
    return toLocalDate(dayjs(clock.getNow()).subtract(ageInDays, 'day').toDate());
  }

  await journal.saveNote({ id: 'sample-note', entryDate: getPastDate(7), ...note });
  await journal.saveQuranIstikhara({
    id: 'sample-quran',
    entryDate: getPastDate(4),
    matter: quranMatter,
    result: { openedPage: 1, page: 1, allahCount: 2, lineNumber: 2, letter: 'ب', verdict: 'favourable' },
  });
  await journal.startSession({
    id: 'sample-night',
    entryDate: getPastDate(1),
    matter: nightMatter,
    completedSteps: ['ablution', 'prayer', 'supplication'],
  });
  for (const [index, text] of dreams.entries()) {
    await journal.saveDream({
      id: `sample-dream-${index}`,
      entryDate: getPastDate(DREAM_AGES_IN_DAYS[index] ?? 0),
      text,
      mood: MOODS[dreams.length - 1 - index] ?? null,
      sessionId: index === dreams.length - 1 ? 'sample-night' : null,
      interpretation: interpretDream(text, locale),
    });
  }
}
