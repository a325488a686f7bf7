import { resources } from '../../apps/mobile/src/i18n/resources';

const ZOOM_IN_LABEL = new RegExp(`${resources.en.maps.zoom.in}|${resources.hr.maps.zoom.in}`);

export function getMarker(page, name) {
  return page.getByTestId('outline-map').getByRole('button', { name: `${name},` });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Repeats `stepCount` times: drags the marker of `name` to the map's centre and zooms in. */
export async function zoomTowardsMarker(page, name, stepCount) {
  const marker = getMarker(page, name);
  for (let step = 0; step < stepCount; step += 1) {
    await marker.hover();
    const { x, y } = await getCenter(page.getByTestId('outline-map'));
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 20 });
    await page.mouse.up();
    await page.getByLabel(ZOOM_IN_LABEL).click();
  }
}
