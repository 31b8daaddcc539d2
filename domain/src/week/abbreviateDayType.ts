const MAX_WORD_LENGTH = 4;
const ABBREVIATION_LENGTH = 3;

function splitWords(text: string): string[] {
  return text.split(/[\s-]+/).filter(Boolean);
}

function shortenWord(word: string): string {
  const characters = Array.from(word);
  return characters.length > MAX_WORD_LENGTH ? characters.slice(0, ABBREVIATION_LENGTH).join('') : word;
}

/** Returns the part of `dayType` that distinguishes it within `dayTypes`: "A" for "A day", "2" for "Day 2". */
export function abbreviateDayType(dayType: string, dayTypes: readonly string[]): string {
  const words = splitWords(dayType);
  const otherWordLists = dayTypes.filter((other) => other !== dayType).map(splitWords);
  const uniqueWord = words.find((word) => otherWordLists.every((otherWords) => !otherWords.includes(word)));
  if (uniqueWord) return shortenWord(uniqueWord);

  const varyingWords = words.filter((word) =>
    otherWordLists.some((otherWords) => !otherWords.includes(word)),
  );
  return shortenWord(varyingWords.map(([initial]) => initial).join('') || dayType);
}
