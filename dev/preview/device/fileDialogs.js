/** Opens the browser's file chooser. Resolves to the chosen files, or to [] when cancelled. */
export function chooseFiles(inputProperties) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...inputProperties,
    });
    function resolveFiles() {
      resolve([...input.files]);
      input.remove();
    }
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });
}

export function downloadBlob(blob, fileName) {
  const href = URL.createObjectURL(new Blob([blob], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
