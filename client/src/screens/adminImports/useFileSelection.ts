import {
  type ImportFile,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_FILE_COUNT,
  MAX_IMPORT_MEGABYTES,
} from '@bellpack/domain/imports/importUpload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '../../adapters/documentPicker';
import { showToast } from '../../components/feedback/showToast';
import { useAdapters } from '../../providers/AdaptersProvider';

export interface FileSelection {
  id: string;
  files: ImportFile[];
}

/** A canceled or refused choice keeps the previous selection. */
export function useFileSelection(): { selection: FileSelection | null; chooseFiles: () => Promise<void> } {
  const { t } = useTranslation('adminImports');
  const { documentPicker, ids } = useAdapters();
  const [selection, setSelection] = useState<FileSelection | null>(null);

  function findLimitMessage(documents: PickedDocument[]): string | null {
    const byteCount = documents.reduce((total, document) => total + document.sizeBytes, 0);
    if (byteCount > MAX_IMPORT_BYTES) return t('selectionTooLarge', { megabytes: MAX_IMPORT_MEGABYTES });
    if (documents.length > MAX_IMPORT_FILE_COUNT) {
      return t('tooManyFiles', { fileCount: MAX_IMPORT_FILE_COUNT });
    }
    return null;
  }

  async function chooseFiles(): Promise<void> {
    const documents = await documentPicker.pickDocuments({ allowsMultiple: true });
    const limitMessage = findLimitMessage(documents);
    if (limitMessage) {
      showToast(limitMessage, 'error');
      documents.forEach((document) => document.deleteCopy());
    } else if (documents.length > 0) {
      const files = await Promise.all(
        documents.map(async (document) => ({ name: document.name, bytes: await document.readBytes() })),
      );
      setSelection({ id: ids.generateId(), files });
    }
  }

  return { selection, chooseFiles };
}
