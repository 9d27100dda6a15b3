type ChooserOptions = { readonly accept?: string; readonly multiple?: boolean };

/** Opens the browser's file chooser. Resolves with no files if the user cancels. */
export function chooseFiles(options: ChooserOptions = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}
