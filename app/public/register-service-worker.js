/* global navigator, window */
window.addEventListener('load', () => {
  navigator.serviceWorker?.register('/service-worker.js');
});
