import { create } from 'zustand';

type ConfirmOptions = {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
};

type TextInputOptions = {
  readonly label: string;
  /** Of the trimmed text. Defaults to 1. */
  readonly minLength?: number;
  readonly initialText?: string;
};

export type DialogRequest = ConfirmOptions & {
  readonly id: number;
  readonly input?: TextInputOptions;
  /** Closes the dialog with the typed text, or with null if the user cancelled. */
  readonly respond: (text: string | null) => void;
};

/** `DialogHost` shows the first request. Later ones wait for it. */
export const useDialogStore = create<{ readonly requests: readonly DialogRequest[] }>(() => ({
  requests: [],
}));

let lastRequestId = 0;

/** Asks for a reason or a note. Resolves to the trimmed text, or to null if the user cancels. */
export function promptForText(
  options: ConfirmOptions & { readonly input?: TextInputOptions },
): Promise<string | null> {
  lastRequestId += 1;
  const id = lastRequestId;
  return new Promise((resolve) => {
    function respond(text: string | null): void {
      useDialogStore.setState(({ requests }) => ({
        requests: requests.filter((request) => request.id !== id),
      }));
      resolve(text);
    }
    useDialogStore.setState(({ requests }) => ({
      requests: [...requests, { ...options, id, respond }],
    }));
  });
}

export async function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return (await promptForText(options)) !== null;
}
