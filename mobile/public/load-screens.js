// Once Today is up and has synced, fetches the other screens, so that each opens at once.
{
  const DELAY_MS = 2000;
  const chunks = document.currentScript.dataset.chunks.split(' ');
  const load = (src) => document.head.append(Object.assign(document.createElement('script'), { src }));
  addEventListener('load', () => setTimeout(() => chunks.forEach(load), DELAY_MS));
}
