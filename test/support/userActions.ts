import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { getButton, TAB_ROLE } from './queries';

/** Advances the fake clock, and renders the result of every timer and promise that is then due. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses twice before the app has rendered the result of the first press, as on a slow phone. */
export async function pressTwice(name, role = 'button') {
  const element = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTime();
}

export async function longPress(name) {
  fireEvent(getButton(name), 'longPress');
  await advanceTime();
}

export const pressTab = name => press(name, TAB_ROLE);

/** Selects a seller chip, a filter or a row of a picker. */
export const selectOption = name => press(name, 'radio');

/** Presses the app's keypad key for each character of `keys`. */
export async function pressKeys(keys) {
  for (const key of keys) {
    fireEvent.press(getButton(key));
  }
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Completes the sale of the cart from Checkout. */
export async function payExactly() {
  await press('Pay');
  await press('Exact');
  await press('Complete sale');
}

/** Emits the events that the platform sends when its keyboard appears or disappears. */
export async function setKeyboardVisible(isVisible) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const height = isVisible ? 300 : 0;
  const event = { endCoordinates: { screenX: 0, screenY: 844 - height, width: 390, height } };
  await act(async () => {
    for (const phase of phases) {
      DeviceEventEmitter.emit(`keyboard${phase}${isVisible ? 'Show' : 'Hide'}`, event);
    }
  });
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** React Native's Jest preset mocks `AppState`, so this calls the listeners that it recorded. */
export async function setAppState(status) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}
