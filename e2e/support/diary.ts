import { readFile } from 'node:fs/promises';

/** Taps `button` and picks a file that holds `content`. */
export async function pickFile(page, button, content) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

/** Taps `button` and returns the text of the file that it shares. */
export async function readSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await download.path(), 'utf8');
}
