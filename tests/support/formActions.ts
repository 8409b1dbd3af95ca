import { act, fireEvent, screen } from '@testing-library/react-native';

/** `texts` maps the label of each input to its text. Waits for the validation that each change starts. */
export async function fillInputs(texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}

/** Presses the control when it appears, and waits for the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
