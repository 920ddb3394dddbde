import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { App } from '../../App';
import { advanceTime, createPhone, startRuntime } from './phone';

// Long enough for React Query's notifications and the layout passes that follow them.
const RENDER_DELAY_MS = 50;

export async function waitForRender() {
  await advanceTime(RENDER_DELAY_MS);
  await advanceTime(RENDER_DELAY_MS);
}

/** Starts the whole app on `phone`, and returns its runtime. Create the fake server first. */
export async function renderApp(phone = createPhone()) {
  const runtime = await startRuntime(phone);
  render(<App runtime={runtime} />);
  await waitForRender();
  return runtime;
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForRender();
}

export const pressButton = name => pressByRole('button', name);

export const openTab = name => pressByRole('tab', name);

export const openCharger = name => pressButton(new RegExp(`^${name},`));

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForRender();
}

/** Refreshes the screen that was mounted last. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await waitForRender();
}

/** The names of the charger rows on the screen. */
export const listChargerNames = () =>
  screen
    .queryAllByRole('button', { name: /, (\w+ \S+ per kWh|rate n\/a)$/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
