import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function pressTab(name: string): Promise<void> {
  return userEvent.press(screen.getByRole('tab', { name }));
}

export function toggleWeekday(name: string): Promise<void> {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

/** `localTime` is an ISO date and time in the sample community's winter time. */
export async function pickTime(rowName: string | RegExp, localTime: string): Promise<void> {
  await pressButton(rowName);
  await fireEventAsync(
    screen.getByTestId('date-time-picker'),
    'confirm',
    Date.parse(`${localTime}+01:00`),
  );
}
