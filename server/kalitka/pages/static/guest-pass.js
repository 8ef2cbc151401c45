/* eslint-env browser */
// Shows that the request is pending while the panel answers. The form also works without this script.
const openButton = document.querySelector('button');

if (openButton) {
  const label = openButton.querySelector('span');
  const idleText = label.textContent;
  const setPending = isPending => {
    openButton.disabled = isPending;
    label.textContent = isPending ? openButton.dataset.pendingLabel : idleText;
  };
  openButton.form.addEventListener('submit', () => setPending(true));
  // The back-forward cache restores the page as it was left, with the button disabled.
  window.addEventListener('pageshow', () => setPending(false));
}
