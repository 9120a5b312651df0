/** From Today, since the open address may be the one that fails. */
export async function restartApp(): Promise<void> {
  location.assign('/');
}
