import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/app/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from './seedStorage';
import { advanceTime, press, pressTab } from './userActions';

// Jest's default window has a `fontScale` of 2, which selects the large-text layouts.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

beforeEach(() => {
  jest.clearAllMocks();
  // Saturday, May 15, local time. `TestApp` needs the real `setImmediate`.
  jest.useFakeTimers({ now: new Date('2027-05-15T10:00'), doNotFake: ['setImmediate'] });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Launches the app and resolves with its fake services. */
export async function renderApp(serviceOverrides = {}) {
  const services = createFakeServices(serviceOverrides);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches the app on the storage that `seedStorage(seed)` returns. */
export async function renderSeededApp(seed = {}, serviceOverrides = {}) {
  return renderApp({ storage: await seedStorage(seed), ...serviceOverrides });
}

/** Like `renderSeededApp`, and opens the event. Launch itself opens an event that has a cart. */
export async function renderCheckout(seed = {}, serviceOverrides = {}) {
  const services = await renderSeededApp(seed, serviceOverrides);
  if (!seed.cart) {
    await press(/^Spring Sale,/);
  }
  return services;
}

/** Like `renderCheckout`, and switches to the tab `tabName`. */
export async function renderTab(tabName, seed = {}, serviceOverrides = {}) {
  const services = await renderCheckout(seed, serviceOverrides);
  await pressTab(tabName);
  return services;
}

/** Kills the app and launches it on what `services.storage` holds now. */
export async function relaunchApp(services) {
  const storage = services.storage.clone();
  screen.unmount();
  return renderApp({ storage });
}
