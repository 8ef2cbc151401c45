const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 10_000;

const liveUrl = document.querySelector('main').dataset.liveUrl;
const timeFormat = new Intl.DateTimeFormat(document.documentElement.lang === 'ru' ? 'ru' : 'en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

function localizeTimes(root) {
  for (const element of root.querySelectorAll('time')) {
    element.textContent = timeFormat.format(new Date(element.dateTime));
  }
}

/** Leaves an unchanged region alone, so that its focus and text selection survive. */
async function refreshLiveRegions() {
  // A redirect leads to the sign-in page; staying here keeps an unsent reply.
  const response = await fetch(liveUrl, { redirect: 'error', signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`GET ${liveUrl} returned status=${response.status}`);
  }
  const latestDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  localizeTimes(latestDocument);
  document.title = latestDocument.title;
  // Signing in again in another tab replaces the token.
  for (const field of document.querySelectorAll('[name=csrfToken]')) {
    field.value = latestDocument.querySelector('[name=csrfToken]').value;
  }
  for (const region of document.querySelectorAll('[data-live]')) {
    const latestRegion = latestDocument.getElementById(region.id);
    if (!region.isEqualNode(latestRegion)) {
      region.replaceChildren(...latestRegion.childNodes);
    }
  }
}

async function pollForChanges() {
  const [result] = await Promise.allSettled([refreshLiveRegions()]);
  document.getElementById('stale-banner').hidden = result.status === 'fulfilled';
  setTimeout(pollForChanges, POLL_INTERVAL_MS);
}

localizeTimes(document);
if (liveUrl) {
  setTimeout(pollForChanges, POLL_INTERVAL_MS);
}

document.querySelector('.composer textarea')?.addEventListener('keydown', event => {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
    event.target.form.requestSubmit();
  }
});
