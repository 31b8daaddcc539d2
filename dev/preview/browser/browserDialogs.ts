import type { DialogsAdapter } from '@bellpack/client/src/adapters/dialogs';

export const browserDialogs: DialogsAdapter = {
  confirmAction: async ({ title, message }) => window.confirm(message ? `${title}\n\n${message}` : title),
};
