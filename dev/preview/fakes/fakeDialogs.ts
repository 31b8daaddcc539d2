import type { ConfirmationRequest, DialogsAdapter } from '@bellpack/client/src/adapters/dialogs';

interface OpenDialog extends ConfirmationRequest {
  pressButton(label: string): void;
}

interface FakeDialogs extends DialogsAdapter {
  openDialog: OpenDialog | null;
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    openDialog: null,
    confirmAction: (request) =>
      new Promise((resolve) => {
        const { confirmLabel, cancelLabel } = request;
        dialogs.openDialog = {
          ...request,
          pressButton(label) {
            if (label !== confirmLabel && label !== cancelLabel) {
              throw new RangeError(
                `label must be "${confirmLabel}" or "${cancelLabel}", received "${label}"`,
              );
            }
            dialogs.openDialog = null;
            resolve(label === confirmLabel);
          },
        };
      }),
  };
  return dialogs;
}
