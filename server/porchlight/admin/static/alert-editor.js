const PREVIEW_DELAY_MS = 200;

const form = document.querySelector('#alert-form');
const preview = document.querySelector('#alert-preview');

let hasUnsavedChanges = 'unsaved' in form.dataset;
let previewTimeoutId;

async function updatePreview() {
  const response = await fetch('/alerts/preview', {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
    // An expired session redirects to the sign-in page, which must not replace the preview.
    redirect: 'manual',
  });
  if (response.ok) {
    // The server's template has escaped what the editor typed.
    preview.innerHTML = await response.text();
  }
}

form.addEventListener('input', () => {
  hasUnsavedChanges = true;
  clearTimeout(previewTimeoutId);
  previewTimeoutId = setTimeout(updatePreview, PREVIEW_DELAY_MS);
});

form.addEventListener('submit', () => {
  hasUnsavedChanges = false;
  clearTimeout(previewTimeoutId);
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) {
    event.preventDefault();
  }
});
