export const MINUTE_MS = 60_000;

/** The rendered charger rows. Each is labelled "<name>, <count>, ...". */
export const getChargerRows = page =>
  page.getByRole('button', { name: /, (\d+ of \d+ free|no live status), / });

export const getRetryButton = page => page.getByRole('button', { name: 'Retry' });

export const hasBothCurrents = ({ liveStatus }) =>
  liveStatus.dcTotal > 0 && liveStatus.total > liveStatus.dcTotal;

/** The labels of the rendered rows from top to bottom. FlashList's DOM order is arbitrary. */
export function listRowLabels(page) {
  return getChargerRows(page).evaluateAll(rows =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(row => row.ariaLabel),
  );
}

export async function findCharger(server, predicate) {
  const charger = (await server.listChargers()).find(predicate);
  if (!charger) {
    throw new Error(`No listed charger satisfies ${predicate}`);
  }
  return charger;
}

export async function openChargerList(device) {
  await device.open();
  await getChargerRows(device.page).first().waitFor();
}

export async function openChargerDetail(device, charger) {
  await device.open(`/chargers/${charger.id}`);
  await device.page.getByRole('heading', { name: 'Connectors' }).waitFor();
}

/** Restarts the app once its cached list is old enough to be fetched again, and fails that fetch. */
export async function restartWithApiFault(device, server, mode) {
  await server.setApiFault(mode);
  await device.advanceClock(2 * MINUTE_MS);
  await device.open();
  await getRetryButton(device.page).waitFor();
}

export async function publishFreeCount(server, charger, freeCount) {
  await server.setFreeCount(charger.id, freeCount);
  await server.poll();
}
