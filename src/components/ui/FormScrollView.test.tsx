import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { setKeyboardVisible } from '../../../test/support/userActions';
import { FormScrollView } from './FormScrollView';

it.each([
  ['a field below the viewport into view', 500, 300],
  ['nowhere for a field at the top', 20, 0],
])('scrolls %s when the keyboard appears', async (_description, fieldTop, expectedOffset) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, onSuccess) => onSuccess(0, fieldTop, 300, 52),
  });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  await setKeyboardVisible(true);

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: expectedOffset });
});
