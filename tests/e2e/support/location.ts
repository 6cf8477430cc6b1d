import type { Coordinates } from '@liftgate/domain/geography';
import type { Page } from '@playwright/test';

async function getSimulator(page: Page) {
  return page.waitForFunction(() => globalThis.locationSimulator);
}

export async function setPosition(page: Page, position: Coordinates): Promise<void> {
  const handle = await getSimulator(page);
  await handle.evaluate((simulator, value) => simulator.setPosition(value), position);
}

export async function followRoute(page: Page, polyline: string): Promise<void> {
  const handle = await getSimulator(page);
  await handle.evaluate((simulator, value) => simulator.followRoute(value), polyline);
}

export async function pausePings(page: Page): Promise<void> {
  const handle = await getSimulator(page);
  await handle.evaluate((simulator) => simulator.setPaused(true));
}

/** `answer` is what the user chooses if the app then shows the system prompt. */
export async function setLocationPermission(
  page: Page,
  permission: string,
  answer = 'granted',
): Promise<void> {
  const handle = await getSimulator(page);
  await handle.evaluate(
    (simulator, values) => simulator.setPermission(...values),
    [permission, answer],
  );
}
