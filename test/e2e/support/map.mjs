import { openChargerList } from './chargers.mjs';
import { openTab } from './controls.mjs';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 500;

export const getMarkers = page => page.getByTestId('map').getByRole('button');

export async function openMap(device) {
  await openChargerList(device);
  await openTab(device.page, 'Map');
  await getMarkers(device.page).first().waitFor();
}

/** Opens the map as a user who is at `position` and has granted the location permission. */
export async function openMapAt(device, { lat, lng }) {
  await device.setPermission('location', 'granted');
  await device.setPosition({ lat, lng });
  await openMap(device);
}

/** Zooms about the centre of the viewport. A negative `levelCount` zooms out. */
export async function zoomMap(page, levelCount) {
  const { width, height } = page.viewportSize();
  await page.getByTestId('map').dispatchEvent('wheel', {
    deltaY: -levelCount * WHEEL_PIXELS_PER_ZOOM_LEVEL,
    clientX: width / 2,
    clientY: height / 2,
  });
}
