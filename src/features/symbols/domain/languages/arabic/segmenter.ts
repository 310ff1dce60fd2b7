import type { AffixTable } from './affixes';
import type { Stem } from './stems';

/** A division of a word into a known prefix, stem and suffix. */
export interface Segmentation<Prefix, Kind, Suffix> {
  prefix: Prefix;
  stem: Stem<Kind>;
  suffix: Suffix;
  prefixLength: number;
  suffixLength: number;
}

/** A letter trie, read from the start of a word for prefixes and from its end for suffixes. */
interface AffixNode<Affix> {
  affixes?: Affix[];
  children: Map<string | undefined, AffixNode<Affix>>;
}

function createTrie<Affix>(table: AffixTable<Affix>, isReversed: boolean): AffixNode<Affix> {
  const root: AffixNode<Affix> = { children: new Map() };
  for (const [form, affixes] of table) {
    let node = root;
    for (const letter of isReversed ? [...form].reverse() : form) {
      const child = node.children.get(letter) ?? { children: new Map() };
      node.children.set(letter, child);
      node = child;
    }
    node.affixes = affixes;
  }
  return root;
}

/** Returns a function that lists every segmentation of a folded word in which the suffix accepts the kind of stem. */
export function createSegmenter<Prefix, Kind, Suffix extends { stemKinds: Kind[] }>(
  prefixTable: AffixTable<Prefix>,
  stemTable: Map<string, Stem<Kind>[]>,
  suffixTable: AffixTable<Suffix>,
): (word: string) => Segmentation<Prefix, Kind, Suffix>[] {
  const prefixRoot = createTrie(prefixTable, false);
  const suffixRoot = createTrie(suffixTable, true);

  const appendSegmentations = (
    segmentations: Segmentation<Prefix, Kind, Suffix>[],
    word: string,
    prefixes: Prefix[],
    prefixLength: number,
  ): void => {
    let node: AffixNode<Suffix> | undefined = suffixRoot;
    for (let end = word.length; node && end > prefixLength; end -= 1) {
      const suffixes = node.affixes;
      const stems = suffixes && stemTable.get(word.slice(prefixLength, end));
      node = node.children.get(word[end - 1]);
      if (!stems) continue;
      const suffixLength = word.length - end;
      for (const stem of stems) {
        for (const suffix of suffixes) {
          if (!suffix.stemKinds.includes(stem.kind)) continue;
          for (const prefix of prefixes) segmentations.push({ prefix, stem, suffix, prefixLength, suffixLength });
        }
      }
    }
  };

  return (word) => {
    const segmentations: Segmentation<Prefix, Kind, Suffix>[] = [];
    let node: AffixNode<Prefix> | undefined = prefixRoot;
    for (let length = 0; node && length < word.length; length += 1) {
      if (node.affixes) appendSegmentations(segmentations, word, node.affixes, length);
      node = node.children.get(word[length]);
    }
    return segmentations;
  };
}
