import type { Locator } from '@playwright/test';
import { drawCar } from '../../dev/demo/photos/scenes.ts';
import { renderJpeg } from '../../dev/demo/photos/uploadPhoto.ts';

/** Presses `button`, and answers the camera or library that it opens with a JPEG. */
export async function choosePhoto(button: Locator): Promise<void> {
  const [fileChooser, buffer] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    renderJpeg(drawCar('#1d4ed8', 'clean')),
    button.click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
