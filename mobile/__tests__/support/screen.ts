import { act, fireEvent, screen } from '@testing-library/react-native';

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Presses a control and lets its promises run, without waiting for a handler that asks a question. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
