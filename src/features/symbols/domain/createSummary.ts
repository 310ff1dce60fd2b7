import type { Locale, Localized } from '@/core/locale';
import { capitalizeText } from '@/core/text/letterCase';

import type { DreamSymbol } from './dreamSymbol';

export interface SummaryTopic {
  symbol: DreamSymbol;
  /** The cue of the meaning that is displayed first. */
  cueId: string | undefined;
}

/** Noun phrases that fit any slot unchanged, so no template attaches a suffix or needs number or gender agreement. */
interface Slots {
  /** The condition of the conditional meaning, otherwise the symbol's `nameInSentence`. */
  subject: string;
  meaning: string;
}

type Variants<Parameters extends Slots[]> = ((...slots: Parameters) => string)[];

interface SummaryTemplates {
  opening: Variants<[Slots]>;
  second: Variants<[Slots]>;
  secondAndThird: Variants<[Slots, Slots]>;
}

const TEMPLATES: Localized<SummaryTemplates> = {
  en: {
    opening: [
      (a) => `Your dream centres on ${a.subject}, which the books read as ${a.meaning}.`,
      (a) => `What stands out in your dream is ${a.subject}, which the books read as ${a.meaning}.`,
    ],
    second: [
      (b) => `They take ${b.subject} to stand for ${b.meaning}.`,
      (b) => `They also interpret ${b.subject} as ${b.meaning}.`,
    ],
    secondAndThird: [
      (b, c) => `They see ${b.subject} as ${b.meaning}, and ${c.subject} as ${c.meaning}.`,
      (b, c) => `They interpret ${b.subject} as ${b.meaning}, and ${c.subject} as ${c.meaning}.`,
    ],
  },
  tr: {
    opening: [
      (a) => `Rüyanızda ${a.subject} öne çıkıyor; kitaplar bunu ${a.meaning} olarak yorumlar.`,
      (a) => `Rüyanızda ${a.subject} dikkat çekiyor; kitaplar bunu ${a.meaning} olarak yorumlar.`,
    ],
    second: [
      (b) => `${b.subject} ise ${b.meaning} olarak tabir edilir.`,
      (b) => `Ayrıca ${b.subject}, ${b.meaning} olarak tabir edilir.`,
    ],
    secondAndThird: [
      (b, c) => `${b.subject}, ${b.meaning}; ${c.subject} ise ${c.meaning} olarak tabir edilir.`,
      (b, c) => `Ayrıca ${b.subject}, ${b.meaning}; ${c.subject} ise ${c.meaning} olarak tabir edilir.`,
    ],
  },
  az: {
    opening: [
      (a) => `Yuxunuzda ${a.subject} diqqəti çəkir; kitablar bunu ${a.meaning} kimi yozur.`,
      (a) => `Yuxunuzda ${a.subject} önə çıxır; kitablar bunu ${a.meaning} kimi yozur.`,
    ],
    second: [
      (b) => `${b.subject} isə ${b.meaning} kimi yozulur.`,
      (b) => `Bundan başqa, ${b.subject} ${b.meaning} kimi yozulur.`,
    ],
    secondAndThird: [
      (b, c) => `${b.subject} ${b.meaning} kimi, ${c.subject} isə ${c.meaning} kimi yozulur.`,
      (b, c) => `${b.subject} ${b.meaning} kimi, ${c.subject} isə ${c.meaning} kimi şərh olunur.`,
    ],
  },
  ar: {
    opening: [
      (a) => `تدور رؤياك حول ${a.subject}، وفي ذلك عند المعبّرين دلالة على ${a.meaning}.`,
      (a) => `تدور رؤياك حول ${a.subject}، ويرى المعبّرون في ذلك دلالة على ${a.meaning}.`,
    ],
    second: [(b) => `وفي ${b.subject} دليل على ${b.meaning}.`, (b) => `ويرون في ${b.subject} دلالة على ${b.meaning}.`],
    secondAndThird: [
      (b, c) => `وفي ${b.subject} دليل على ${b.meaning}، وفي ${c.subject} علامة على ${c.meaning}.`,
      (b, c) => `ويرون في ${b.subject} دلالة على ${b.meaning}، وفي ${c.subject} علامة على ${c.meaning}.`,
    ],
  },
};

function createSlots({ symbol, cueId }: SummaryTopic, locale: Locale): Slots {
  const conditional = symbol.conditionalMeanings?.find((meaning) => meaning.cueId === cueId);
  return {
    subject: (conditional?.condition ?? symbol.nameInSentence)[locale],
    meaning: (conditional?.text ?? symbol.summaryText)[locale],
  };
}

/** Chooses by the symbol, so that the wording varies between dreams but one dream always gets the same summary. */
function chooseVariant<Variant>(variants: Variant[], topic: SummaryTopic | undefined): Variant | undefined {
  return variants[(topic?.symbol.id.length ?? 0) % variants.length];
}

/** Writes the first meaning of the first three of `topics` as prose. Returns an empty string when there are none. */
export function createSummary(topics: SummaryTopic[], locale: Locale): string {
  const [first, second, third] = topics.slice(0, 3).map((topic) => createSlots(topic, locale));
  if (!first) return '';
  const templates = TEMPLATES[locale];
  const sentences = [chooseVariant(templates.opening, topics[0])?.(first)];
  if (second && third) sentences.push(chooseVariant(templates.secondAndThird, topics[1])?.(second, third));
  else if (second) sentences.push(chooseVariant(templates.second, topics[1])?.(second));
  return sentences.map((sentence = '') => capitalizeText(sentence, locale)).join(' ');
}
