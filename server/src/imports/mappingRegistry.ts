import type { ImportMapping, MappingKind } from '@bellpack/domain/imports/importOptions';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { buildTextKey } from './values/matchKeys';

const MAX_PROMPT_COUNT = 1000;

export interface MappingOption {
  target: string;
  label: LocalizedText | string;
}

/** A picker in the preview. */
interface MappingPrompt {
  kind: MappingKind;
  source: string;
  /** The target in effect, or null if the source is unmatched. */
  target: string | null;
  options: MappingOption[];
}

function buildMappingKey(kind: MappingKind, source: string): string {
  return `${kind}:${buildTextKey(source)}`;
}

export function buildMappingOptions(targets: readonly string[]): MappingOption[] {
  return targets.map((target) => ({ target, label: target }));
}

/** Holds the mappings that the admin selected, and collects the prompts that the readers add. */
export class MappingRegistry {
  private readonly targetsByKey: Map<string, string>;
  private readonly promptsByKey = new Map<string, MappingPrompt>();

  constructor(mappings: readonly ImportMapping[]) {
    this.targetsByKey = new Map(
      mappings.map(({ kind, source, target }) => [buildMappingKey(kind, source), target]),
    );
  }

  getTarget(kind: MappingKind, source = ''): string | undefined {
    return this.targetsByKey.get(buildMappingKey(kind, source));
  }

  addPrompt(prompt: MappingPrompt): void {
    if (this.promptsByKey.size >= MAX_PROMPT_COUNT) return;
    this.promptsByKey.set(buildMappingKey(prompt.kind, prompt.source), prompt);
  }

  listPrompts(): MappingPrompt[] {
    return [...this.promptsByKey.values()];
  }
}
