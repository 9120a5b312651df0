/** The server that serves the web build is the API too, unless the build names another. */
export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_API_URL || window.location.origin).replace(/\/+$/, '');
}
