// Browsers offer service workers only over https and on localhost.
addEventListener('load', async () => {
  const registration = await navigator.serviceWorker?.register('/sw.js');
  // An installed app may stay open for weeks, so look for a new release when it comes to the front, hourly at most.
  let lookedAt = Date.now();
  document.addEventListener('visibilitychange', () => {
    if (document.hidden || Date.now() - lookedAt < 3_600_000) return;
    lookedAt = Date.now();
    // Offline the look fails, and the next one will do.
    registration?.update().catch(() => {});
  });
});
