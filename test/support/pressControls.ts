import { fireEvent, screen } from 'expo-router/testing-library';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressCheckbox(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function pressRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
