import type { ReactElement } from 'react';

import { Button, type ButtonAction } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import type { IconName } from '../icons/Icon';
import { useIsLargeText } from '../layout/useIsLargeText';

interface RowActionButtonProps extends ButtonAction {
  /** Replaces `label` if the text is large, which leaves the row's width to its title. */
  compactIcon: IconName;
  accessibilityLabel: string;
}

/** A text button for the `trailing` prop of a ListRow. */
export function RowActionButton({ label, compactIcon, ...props }: RowActionButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <IconButton icon={compactIcon} color="primary" {...props} />;
  return <Button variant="text" className="-mr-3" label={label} {...props} />;
}
