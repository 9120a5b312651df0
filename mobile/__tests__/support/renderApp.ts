import { renderRouter } from 'expo-router/testing-library';

/** Starts the real app at a route. It runs on Jest's fake timers, from `now` if given. */
export function renderApp({ url = '/', now } = {}) {
  if (now) jest.useFakeTimers({ now: new Date(now) });
  return renderRouter('./app', { initialUrl: url });
}
