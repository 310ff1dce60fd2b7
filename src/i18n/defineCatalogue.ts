import type { Locale } from '@/core/locale';

type ArabicPluralKey = `${string}_${'zero' | 'two' | 'few' | 'many'}`;

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string | string[] ? Source[Key] : Translation<Source[Key]>;
} & { [Key in ArabicPluralKey]?: string };

type Catalogue<Source> = { en: Source } & Record<Exclude<Locale, 'en'>, Translation<NoInfer<Source>>>;

/** Declares one section of the four catalogues. A key that is missing or extra in a translation is a type error. */
export function defineCatalogue<Source>(catalogue: Catalogue<Source>): Catalogue<Source> {
  return catalogue;
}
