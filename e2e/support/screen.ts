/** Finds controls by their whole name, or by a pattern. */
const named = (name) => ({ name, exact: typeof name === 'string' });

export const control = (page, name, role = 'button') => page.getByRole(role, named(name));
export const tap = (page, name, role) => control(page, name, role).click();
export const field = (page, label) => page.getByLabel(label, { exact: true }).and(page.locator('input'));

export async function fillIn(page, values) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

/** A figure with its name, such as `Intake: 78 kcal`. */
export const figure = (page, text) => control(page, text, 'group');
