import { render, screen } from '@testing-library/react-native';
import { FontScaleContext } from '../../theme/fontScale';
import { Text } from './Text';

function renderAtDoubleSize(props) {
  render(
    <FontScaleContext value={2}>
      <Text variant="chip" {...props}>
        Book
      </Text>
    </FontScaleContext>,
  );
  return screen.getByText('Book');
}

it('follows the system text size', () => {
  expect(renderAtDoubleSize({})).toHaveStyle({ fontSize: 30, lineHeight: 40 });
});

it('limits both the font size and the line height to 130% on a limited number of lines', () => {
  expect(renderAtDoubleSize({ numberOfLines: 1 })).toHaveStyle({ fontSize: 19.5, lineHeight: 26 });
});
