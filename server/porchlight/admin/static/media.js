const fileInput = document.querySelector('#file');

// The server enforces the limits. This check saves waiting for an upload that it would refuse.
fileInput.addEventListener('change', () => {
  const [file] = fileInput.files;
  const { maxImageBytes, maxVideoBytes } = fileInput.dataset;
  const maxBytes = Number(file?.type.startsWith('image/') ? maxImageBytes : maxVideoBytes);
  const isTooLarge = file?.size > maxBytes;
  fileInput.setCustomValidity(isTooLarge ? 'That file is too big. Save a smaller copy.' : '');
  fileInput.reportValidity();
});

for (const form of document.querySelectorAll('form[data-confirmation]')) {
  form.addEventListener('submit', (event) => {
    if (!window.confirm(form.dataset.confirmation)) {
      event.preventDefault();
    }
  });
}
