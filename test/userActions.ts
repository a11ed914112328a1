// User actions on the rendered screen, with each control found by role and name.
import { fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

export function pressRadio(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name: string) {
  return fireEvent.press(screen.getByRole('checkbox', { name }));
}

export function fillField(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressTab(name: string) {
  return fireEvent.press(screen.getByRole('tab', { name }));
}
