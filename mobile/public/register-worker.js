// Browsers offer service workers only over https and on localhost.
addEventListener('load', async () => {
  const registration = await navigator.serviceWorker?.register('/sw.js');
  // An installed app may stay open for weeks, so look for a new release whenever it comes to the front.
  document.addEventListener('visibilitychange', () => {
    // Offline the look fails, and the next one will do.
    if (!document.hidden) registration?.update().catch(() => {});
  });
});
