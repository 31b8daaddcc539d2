import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

/** User-facing texts by name. A text with parameters is a function. */
export type MessageCatalog = Record<string, LocalizedText | ((...parameters: never[]) => LocalizedText)>;
