/** Opens the browser's file chooser. Resolves to no files when the user cancels. */
export function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = isMultiple;
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveFiles(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}

export async function downloadBlob(url: string, headers: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (response.status !== 200) throw new Error(`The download returned status ${response.status}.`);
  return response.blob();
}
