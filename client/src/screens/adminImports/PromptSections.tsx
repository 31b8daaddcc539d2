import {
  findMapping,
  type ImportOptions,
  type MappingKind,
  mappingKindSchema,
} from '@bellpack/domain/imports/importOptions';
import type { ImportPrompt } from '@bellpack/domain/imports/importReport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/lists/ListSection';
import { ExpandableRows } from './ExpandableRows';
import { PromptRow } from './PromptRow';

const INITIAL_PROMPT_COUNT = 8;

interface PromptSectionsProps {
  prompts: readonly ImportPrompt[];
  options: ImportOptions;
  onOptionsChange: (options: ImportOptions) => void;
}

export function PromptSections({ prompts, options, onOptionsChange }: PromptSectionsProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const settingPrompts = prompts.filter(({ source }) => source === '');

  function renderPrompt(prompt: ImportPrompt): ReactElement {
    return (
      <PromptRow
        key={`${prompt.kind}:${prompt.source}`}
        prompt={prompt}
        options={options}
        onOptionsChange={onOptionsChange}
      />
    );
  }

  function isRecognizedColumn(prompt: ImportPrompt): boolean {
    return prompt.kind === 'column' && prompt.target !== null && !findMapping(options, prompt);
  }

  function renderSection(kind: MappingKind): ReactElement | null {
    const kindPrompts = prompts.filter((prompt) => prompt.kind === kind && prompt.source !== '');
    if (kindPrompts.length === 0) return null;
    const leadingPrompts = kindPrompts.filter((prompt) => !isRecognizedColumn(prompt));
    return (
      <ListSection
        key={kind}
        title={t(`prompts.${kind}`)}
        footer={kind === 'allDayTitle' ? t('prompts.allDayTitleHint') : undefined}
      >
        <ExpandableRows
          initialRowCount={Math.min(leadingPrompts.length, INITIAL_PROMPT_COUNT)}
          expandLabel={kind === 'column' ? t('prompts.showAllColumns') : undefined}
        >
          {[...leadingPrompts, ...kindPrompts.filter(isRecognizedColumn)].map(renderPrompt)}
        </ExpandableRows>
      </ListSection>
    );
  }

  return (
    <>
      {settingPrompts.length > 0 && (
        <ListSection title={t('prompts.settingsTitle')}>{settingPrompts.map(renderPrompt)}</ListSection>
      )}
      {mappingKindSchema.options.map(renderSection)}
    </>
  );
}
