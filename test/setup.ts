import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders no row until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

const IGNORED_MESSAGES = [
  // @gorhom/bottom-sheet 5 passes dependency arrays to Reanimated's hooks on every platform.
  '[Reanimated] Dependencies should only be used on the web and are always ignored on native. Check DevTools to see the offending code.',
  // react-native-sortables observes a scroll view's native tag, and Jest's ScrollView mock has none.
  '[Reanimated] animatedRef is not initialized in useScrollOffset. Make sure to pass the animated ref to the scrollable component to get scroll offset updates.',
];

const consoleMessages = [];

function recordConsoleMessage(...args) {
  const message = format(...args);
  if (!IGNORED_MESSAGES.includes(message)) {
    consoleMessages.push(message);
  }
}

// Throwing from the console method would not fail the test, because the app can catch the error.
console.error = recordConsoleMessage;
console.warn = recordConsoleMessage;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n${messages.join('\n')}`);
  }
});
