import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addAlertRoutes } from '../fakes/fakeAlertRoutes';
import { createFakeServer } from '../fakes/fakeServer';
import { buildCharger, buildLiveStatus } from '../support/builders';
import { createPhone } from '../support/phone';
import { openTab, pressButton, pressByRole, renderApp, typeText } from '../support/renderApp';

const FUNAN = buildCharger({ liveStatus: buildLiveStatus(0, 2) });
const DIGEST_LABEL = /Send me the digest/;
const EMAIL_LABEL = 'Also send it by email';

let server;
let alerts;

beforeEach(() => {
  server = createFakeServer([FUNAN]);
  server.responses['/features'] = { emailDigest: true };
  alerts = addAlertRoutes(server);
});

async function openSettings(phone = createPhone()) {
  const runtime = await renderApp(phone);
  await openTab('Favourites');
  await pressButton('Settings');
  return runtime;
}

async function turnOnDigest() {
  await openSettings();
  await pressByRole('switch', DIGEST_LABEL);
}

async function submitEmail(text) {
  await typeText(EMAIL_LABEL, text);
  await pressButton('Send confirmation link');
}

describe('the digest', () => {
  test('is stored with the chosen topics', async () => {
    await turnOnDigest();

    await pressByRole('checkbox', 'New chargers');

    expect(alerts.install.digest).toMatchObject({ enabled: true, topics: ['priceChanges'] });
  });

  test('that could not be saved shows an error, and Retry saves it', async () => {
    await openSettings();
    server.fault = 'error';
    await pressByRole('switch', DIGEST_LABEL);
    server.fault = null;

    await pressButton('Retry');

    expect(alerts.install.digest.enabled).toBe(true);
  });

  test('has no email field on a server without mail settings', async () => {
    server.responses['/features'] = { emailDigest: false };

    await turnOnDigest();

    expect(screen.queryByLabelText(EMAIL_LABEL)).toBeNull();
  });
});

describe('the email address', () => {
  beforeEach(turnOnDigest);

  test('is saved without its spaces, and awaits confirmation', async () => {
    await submitEmail(' driver@example.com ');

    expect(alerts.install.digest.email).toBe('driver@example.com');
    expect(screen.getByText(/^Not confirmed yet/)).toBeVisible();
  });

  test.each(['', 'driver', 'driver@example'])('%j is refused beside the field', async text => {
    await submitEmail(text);

    expect(screen.getByText('Enter an address like name@example.com.')).toBeVisible();
    expect(alerts.install.digest.email).toBeUndefined();
  });

  test('stays in the field when saving fails', async () => {
    server.fault = 'timeout';

    await submitEmail('driver@example.com');

    expect(screen.getByText('The server took too long to answer.')).toBeVisible();
    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue('driver@example.com');
  });

  test('is not discarded without a question', async () => {
    await typeText(EMAIL_LABEL, 'driver@');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Star a charger to see it here.')).toBeVisible();
  });

  test('can be removed', async () => {
    await submitEmail('driver@example.com');

    await pressButton('Remove address');

    expect(alerts.install.digest.email).toBe('');
    expect(screen.getByLabelText(EMAIL_LABEL)).toBeVisible();
  });
});

test('a request shows its time left until it is cancelled', async () => {
  const { serverAlerts } = await openSettings();
  await act(() => serverAlerts.createRequest(FUNAN.id, null));
  expect(screen.getByText('12 h left')).toBeVisible();

  await pressButton('Cancel');

  expect(screen.getByText('Cancelled')).toBeVisible();
  expect(alerts.listActive()).toEqual([]);
});

describe('deleting the data', () => {
  async function deleteData() {
    await pressButton('Delete my data from the server');
    await pressButton('Delete');
  }

  test('erases the install', async () => {
    await turnOnDigest();

    await deleteData();

    expect(alerts.install).toBeNull();
  });

  test('registers nothing on a phone that never registered', async () => {
    await openSettings();

    await deleteData();

    expect(server.listRequestPaths()).not.toContain('/devices');
  });

  test('says so when it fails', async () => {
    await turnOnDigest();
    server.fault = 'error';

    await deleteData();

    expect(
      screen.getByText('Nothing was deleted. The server had a problem.', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });
});

test('the appearance also applies to native views', async () => {
  const phone = createPhone();
  jest.spyOn(phone.appearance, 'setColorScheme');
  await openSettings(phone);

  await pressByRole('radio', 'Dark');

  expect(phone.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the sync status names the limit of Android backup', async () => {
  const phone = createPhone();
  phone.favouriteStore.syncMode = 'backup';

  await openSettings(phone);

  expect(screen.getByText(/don't sync between two phones/)).toBeVisible();
});

test('the attribution names the dataset, its source and its access date', async () => {
  await openSettings();

  expect(screen.getByText(/^EV Charging Points, .*Authority.*5 Jan 2027\.$/)).toBeVisible();
});

test('the attribution links to the licence', async () => {
  Linking.openURL.mockResolvedValue();
  await openSettings();

  await pressByRole('link', 'Read the licence');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/SingaporeOpenDataLicence/));
});
