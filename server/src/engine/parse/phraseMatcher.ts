import { listStems } from './words';

/** A half-open interval of word indexes. */
export interface WordSpan {
  start: number;
  end: number;
}

export interface PhraseMatch<Key> extends WordSpan {
  key: Key;
}

interface TrieNode<Key> {
  keys: Set<Key>;
  children: Map<string, TrieNode<Key>>;
}

function createNode<Key>(): TrieNode<Key> {
  return { keys: new Set(), children: new Map() };
}

/** Expands "deep (sleep|)" to "deep sleep" and "deep ". */
function expandChoices(phrase: string): string[] {
  const [group, choices] = /\(([^)]*)\)/.exec(phrase) ?? [];
  if (group === undefined || choices === undefined) {
    return [phrase];
  }
  return choices.split('|').flatMap(choice => expandChoices(phrase.replace(group, choice)));
}

function insertPhrase<Key>(root: TrieNode<Key>, phrase: string, key: Key): void {
  let node = root;
  for (const stem of listStems(phrase)) {
    const child = node.children.get(stem) ?? createNode();
    node.children.set(stem, child);
    node = child;
  }
  node.keys.add(key);
}

/** Compiles a vocabulary table to a function that finds all of its phrases, in word order. */
export function createPhraseMatcher<Key extends string>(table: Record<Key, string>) {
  const root = createNode<Key>();
  for (const key in table) {
    for (const phrase of table[key].split(',').flatMap(expandChoices)) {
      insertPhrase(root, phrase, key);
    }
  }

  return (stems: readonly string[]): PhraseMatch<Key>[] => {
    const matches: PhraseMatch<Key>[] = [];
    stems.forEach((stem, start) => {
      let node = root.children.get(stem);
      for (let end = start + 1; node; end++) {
        for (const key of node.keys) {
          matches.push({ key, start, end });
        }
        node = node.children.get(stems[end] ?? '');
      }
    });
    return matches;
  };
}

/** Returns a predicate that is true for a span that overlaps none of the longer `competitors`. */
export function createLongestFilter(competitors: readonly WordSpan[]): (span: WordSpan) => boolean {
  const longestLengthByIndex = new Map<number, number>();
  for (const { start, end } of competitors) {
    for (let index = start; index < end; index++) {
      longestLengthByIndex.set(index, Math.max(longestLengthByIndex.get(index) ?? 0, end - start));
    }
  }
  // A longer span that overlaps another one covers its first or its last word.
  return ({ start, end }) =>
    [start, end - 1].every(index => (longestLengthByIndex.get(index) ?? 0) <= end - start);
}

export function listKeys<Key>(matches: readonly PhraseMatch<Key>[]): Key[] {
  return [...new Set(matches.map(match => match.key))];
}
