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
  name: string;
  /** The condition of the conditional meaning, otherwise `name`. */
  subject: string;
  meaning: string;
}

type Variants<Parameters extends Slots[]> = ((...slots: Parameters) => string)[];

interface SummaryTemplates {
  opening: Variants<[Slots]>;
  conditionalOpening: Variants<[Slots]>;
  second: Variants<[Slots]>;
  secondAndThird: Variants<[Slots, Slots]>;
}

const TEMPLATES: Localized<SummaryTemplates> = {
  en: {
    opening: [
      (a) => `Your dream centres on ${a.name}, which the books read as ${a.meaning}.`,
      (a) => `The main sign in your dream is ${a.name}, which the books read as ${a.meaning}.`,
    ],
    conditionalOpening: [
      (a) => `Your dream centres on ${a.name}, and the books read ${a.subject} as ${a.meaning}.`,
      (a) => `The main sign in your dream is ${a.name}. The books read ${a.subject} as ${a.meaning}.`,
    ],
    second: [
      (b) => `They also take ${b.subject} to stand for ${b.meaning}.`,
      (b) => `Alongside this, they interpret ${b.subject} as ${b.meaning}.`,
    ],
    secondAndThird: [
      (b, c) => `They take ${b.subject} to stand for ${b.meaning}, and ${c.subject} for ${c.meaning}.`,
      (b, c) => `They also interpret ${b.subject} as ${b.meaning}, and ${c.subject} as ${c.meaning}.`,
    ],
  },
  tr: {
    opening: [
      (a) => `Rüyanızın merkezinde ${a.name} var; bu, kitaplarda ${a.meaning} olarak yorumlanır.`,
      (a) => `Rüyanızda öne çıkan ${a.name}, kitaplarda ${a.meaning} olarak yorumlanır.`,
    ],
    conditionalOpening: [
      (a) => `Rüyanızın merkezinde ${a.name} var. Kitaplarda ${a.subject}, ${a.meaning} olarak yorumlanır.`,
      (a) => `Rüyanızda ${a.name} öne çıkıyor. Kitaplara göre ${a.subject}, ${a.meaning} olarak yorumlanır.`,
    ],
    second: [
      (b) => `${b.subject} ise ${b.meaning} anlamına gelir.`,
      (b) => `Bunun yanında ${b.subject}, ${b.meaning} olarak tabir edilir.`,
    ],
    secondAndThird: [
      (b, c) => `${b.subject}, ${b.meaning} anlamına gelir; ${c.subject} ise ${c.meaning} olarak tabir edilir.`,
      (b, c) =>
        `Ayrıca ${b.subject}, ${b.meaning} olarak tabir edilir. Son olarak ${c.subject}, ${c.meaning} anlamına gelir.`,
    ],
  },
  az: {
    opening: [
      (a) => `Yuxunuzun mərkəzində ${a.name} dayanır; bu, kitablarda ${a.meaning} kimi yozulur.`,
      (a) => `Yuxunuzda önə çıxan ${a.name} kitablarda ${a.meaning} kimi yozulur.`,
    ],
    conditionalOpening: [
      (a) => `Yuxunuzun mərkəzində ${a.name} dayanır. Kitablarda ${a.subject} ${a.meaning} kimi yozulur.`,
      (a) => `Yuxunuzda ${a.name} önə çıxır. Kitablara görə, ${a.subject} ${a.meaning} kimi yozulur.`,
    ],
    second: [
      (b) => `${b.subject} isə ${b.meaning} mənasını verir.`,
      (b) => `Bununla yanaşı, ${b.subject} ${b.meaning} kimi şərh olunur.`,
    ],
    secondAndThird: [
      (b, c) => `${b.subject} ${b.meaning} mənasını verir, ${c.subject} isə ${c.meaning} kimi şərh olunur.`,
      (b, c) =>
        `Bundan başqa, ${b.subject} ${b.meaning} kimi şərh olunur. ${capitalizeText(c.subject, 'az')} isə ${c.meaning} deməkdir.`,
    ],
  },
  ar: {
    opening: [
      (a) => `يدور حلمك حول ${a.name}، وفي ذلك عند المعبّرين دلالة على ${a.meaning}.`,
      (a) => `يتمثّل أبرز ما في حلمك في ${a.name}، وفي ذلك دلالة على ${a.meaning}.`,
    ],
    conditionalOpening: [
      (a) => `يدور حلمك حول ${a.name}، وفي ${a.subject} دلالة على ${a.meaning}.`,
      (a) => `يدور حلمك حول ${a.name}، ويرى المعبّرون في ${a.subject} دلالة على ${a.meaning}.`,
    ],
    second: [
      (b) => `وفي ${b.subject} إشارة إلى ${b.meaning}.`,
      (b) => `كما أن في ${b.subject} إشارة إلى ${b.meaning}.`,
    ],
    secondAndThird: [
      (b, c) => `وفي ${b.subject} إشارة إلى ${b.meaning}، وفي ${c.subject} علامة على ${c.meaning}.`,
      (b, c) => `كما أن في ${b.subject} إشارة إلى ${b.meaning}، وفي ${c.subject} ما يدل على ${c.meaning}.`,
    ],
  },
};

function createSlots({ symbol, cueId }: SummaryTopic, locale: Locale): Slots {
  const name = symbol.nameInSentence[locale];
  const conditional = symbol.conditionalMeanings?.find((meaning) => meaning.cueId === cueId);
  return {
    name,
    subject: conditional?.condition[locale] ?? name,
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
  const openings = first.subject === first.name ? templates.opening : templates.conditionalOpening;
  const sentences = [chooseVariant(openings, topics[0])?.(first)];
  if (second && third) sentences.push(chooseVariant(templates.secondAndThird, topics[1])?.(second, third));
  else if (second) sentences.push(chooseVariant(templates.second, topics[1])?.(second));
  return sentences.map((sentence = '') => capitalizeText(sentence, locale)).join(' ');
}
