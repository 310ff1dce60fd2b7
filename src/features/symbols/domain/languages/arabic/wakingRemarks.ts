import type { AnalyzedWord, Reading, Token } from '../../matching/token';
import { createWordSet } from './wordSet';

/** A remark about waking life: an opening word, then a run of words from a closed vocabulary. */
interface RemarkKind {
  isOpener(word: AnalyzedWord, previous: Token | undefined): boolean;
  vocabulary: Set<string>;
  /** The empty readings of every word in the remark. Their identity tells the next word that the remark is open. */
  readings: Reading[];
}

const GREETING_ENDINGS = createWordSet(
  'عليكم بركاته الله مرحبا الخير سمحتوا سمحتو سمحت شيخ شيخنا الفاضل حلمي تفسير ضروري فضلكم جماعة بنات',
);
const BIOGRAPHY_OPENERS = createWordSet(
  'عمري عزباء أعزب متزوجة متزوج مطلقة أرملة مخطوبة',
  'علما للعلم الواقع بالواقع فالواقع الحقيقة بالحقيقة',
);
const WAKING_VERBS = createWordSet('صحيت فصحيت صحوت استيقظت فاستيقظت فقت أفقت فزيت');

const REMARK_KINDS: RemarkKind[] = [
  {
    isOpener: ({ folded, text }, previous) =>
      BIOGRAPHY_OPENERS.has(folded) ||
      (folded === 'رجال' && previous?.folded === 'انا') ||
      (folded === 'العلم' && previous?.folded === 'مع') ||
      (/^[اأآ]ن[اي]$/.test(text) && (previous ? GREETING_ENDINGS.has(previous.folded) : text.endsWith('ا'))),
    vocabulary: createWordSet(
      'أنا أني أنني بأني بأنني لست مش مو غير ما ليس لي لدي عندي معي معايا ماعندي معنديش في من منذ لم بعد',
      'بنت بنية صبية فتاة شاب شابة رجل امرأة سيدة أم طالب طالبة موظف موظفة جامعة بالجامعة الجامعة سنة سنين سنوات عام عاما',
      'ولد ولدين ولدان أولاد ولاد بنتين بنتان بنات طفل طفلة طفلين طفلان أطفال عيال أبناء ابن ابنة لطفلين لثلاثة',
      'لولدين لبنتين لطفل لطفلة لولد لبنت حامل بولد ببنت بالشهر الشهر شهور أشهر سنتين حاليا أتزوج أنجب',
      'أدور أبحث عن على وظيفة عمل شغل ديون دين',
      'حي حية عايش عايشة الأول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع',
    ),
    readings: [],
  },
  {
    isOpener: ({ folded }, previous) => WAKING_VERBS.has(folded) || (folded === 'النوم' && previous?.folded === 'من'),
    vocabulary: createWordSet(
      'أنا من النوم نومي كنت جدا مرة خائف خائفة خايف خايفة مفزوع مفزوعة مرعوب مرعوبة الخوف فرحان فرحانة مبسوط مبسوطة',
      'سعيدة قلقانة حزينة زعلانة تعبانة مخنوقة أبكي ببكي بعيط أصرخ بصرخ أرتجف قلبي دموعي عرقان عرقانة',
      'منقبض منقبضة الصدر صدري صوت المنبه على',
    ),
    readings: [],
  },
];

/**
 * Returns empty readings when `word` belongs to a remark about waking life, such as "أنا متزوجة وعندي ولدين" or
 * "صحيت وأنا خايفة", and undefined otherwise.
 */
export function findRemarkReadings(word: AnalyzedWord, previous: Token | undefined): Reading[] | undefined {
  for (const { isOpener, vocabulary, readings } of REMARK_KINDS) {
    const isOpen = previous?.readings === readings;
    if (isOpen && (vocabulary.has(word.folded) || word.classes.has('numbers'))) return readings;
    if (isOpener(word, previous)) return readings;
  }
  return undefined;
}
