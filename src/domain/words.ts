const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’ʼ`´]/g;
const WORD_SEPARATORS = /[\s\-\u2010-\u2015.,;:&/()#"]+/;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

function splitWords(text: string): string[] {
  return text.replace(APOSTROPHES, '').split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns the words of `text` without case, accents or apostrophes. */
export function normalizeWords(text: string): string[] {
  return splitWords(
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(COMBINING_MARKS, '')
      .replace(/[^a-z]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter),
  );
}

/** Returns the first letters of the first and last words: "ÉC" for "É. Côté". */
export function getInitials(name: string): string {
  const [first = '', ...others] = splitWords(name).map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
