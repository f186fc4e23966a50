import { fireEvent, screen } from '@testing-library/react-native';

import { actAndSettle } from '@/__tests__/support/device';

/** Presses the control with `role` and `name`, and lets what it causes finish. */
export async function pressControl(
    role: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab',
    name: string | RegExp,
): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name }));
    await actAndSettle();
}

export function pressButton(name: string | RegExp): Promise<void> {
    return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await actAndSettle();
}
