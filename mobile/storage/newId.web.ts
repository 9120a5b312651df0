/** Browsers withhold `crypto.randomUUID` from plain-HTTP pages, such as a trial on the depot's network. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) =>
    (slot === 'x' ? digits[index]! % 16 : 8 + (digits[index]! % 4)).toString(16),
  );
}
