const SENTENCE_BOUNDARY = /(?<=\.) (?=[A-Z*])/;
const REFERENCE_SUFFIX = /( \((usually|week’s average) |, [^*]+ your (usual|week’s average of) ).*/;

/** A short sentence, such as "Yes." or "That is 5% higher.", belongs to the one beside it. */
const MIN_STANDALONE_WORD_COUNT = 5;

/** Gives "- **You slept 7 h** (…)" and "You slept **7 h** last night, …" the same key. */
function getSentenceKey(sentence: string): string {
  return sentence
    .toLowerCase()
    .replace(REFERENCE_SUFFIX, '')
    .replace(/\*\*|^- |\b(your|morning|is|was|rose to|fell to|today|last night)\b|\s/g, '');
}

/** Joins Markdown paragraphs, leaving out empty ones and duplicate sentences. */
export function joinParagraphs(paragraphs: readonly (string | false | undefined)[]): string {
  const seenKeys = new Set<string>();
  const isNewSentence = (sentence: string) => {
    const key = getSentenceKey(sentence);
    const isRepeat =
      seenKeys.has(key) &&
      sentence.endsWith('.') &&
      sentence.split(' ').length >= MIN_STANDALONE_WORD_COUNT;
    seenKeys.add(key);
    return !isRepeat;
  };
  const removeRepeats = (paragraph: string) =>
    paragraph
      .split('\n')
      .map(line => line.split(SENTENCE_BOUNDARY).filter(isNewSentence).join(' '))
      .filter(Boolean)
      .join('\n');

  const blocks = [...new Set(paragraphs)].filter(Boolean).join('\n\n').split('\n\n');
  return blocks
    .map((block, index) => {
      const shortenedBlock = removeRepeats(block);
      // A list that follows its introduction stays whole.
      return blocks[index - 1]?.endsWith(':') ? block : shortenedBlock;
    })
    .filter(Boolean)
    .join('\n\n');
}
