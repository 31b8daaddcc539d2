import type { ReactElement } from 'react';

import { PresentedSheet, type PresentedSheetProps } from './PresentedSheet';

export interface SheetProps extends PresentedSheetProps {
  isOpen: boolean;
}

/** A modal bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...props} /> : null;
}
