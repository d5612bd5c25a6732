import type { Page } from '@playwright/test';
import { getStorageKey, parseState, type DeviceState } from '../../dev/standIns/deviceState.ts';

export async function getDeviceState<Name extends keyof DeviceState>(
  page: Page,
  name: Name,
): Promise<DeviceState[Name]> {
  return parseState(
    name,
    await page.evaluate((key) => localStorage.getItem(key), getStorageKey(name)),
  );
}

export async function setDeviceState<Name extends keyof DeviceState>(
  page: Page,
  name: Name,
  value: DeviceState[Name],
): Promise<void> {
  const item = { key: getStorageKey(name), json: JSON.stringify(value) };
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), item);
}
