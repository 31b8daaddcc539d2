// The last character class leaves a sentence's closing punctuation out of the link.
const WEB_LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”»…])/i;

export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Splits `text` into http(s) links and the text between them. */
export function splitWebLinks(text: string): TextSegment[] {
  // With one capturing group, `split` puts each match at an odd index.
  return text.split(WEB_LINK_PATTERN).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
