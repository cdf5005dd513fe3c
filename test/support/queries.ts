import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

export const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

// Like a screen reader, these skip the screens and sheets that are covered by another.

export const getButton = name => screen.getByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });
export const getHeading = name => screen.getByRole('heading', { name });
export const queryHeading = name => screen.queryByRole('heading', { name });
export const getOption = name => screen.getByRole('radio', { name });

/** Returns a labeled amount, such as `Total, $6.00`. */
export const getAmount = name => screen.getByRole('group', { name });

/** FlashList recycles its cells, so a row's position follows from `top`, not from tree order. */
function getListOffset(element) {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  if (position === 'absolute' && top !== undefined) {
    return top;
  }
  return element.parent ? getListOffset(element.parent) : 0;
}

/** Returns the accessible names that match `pattern` among elements of `role`, from the top. */
export function getNames(role, pattern = /./) {
  return screen
    .queryAllByRole(role, { name: pattern })
    .sort((first, second) => getListOffset(first) - getListOffset(second))
    .map(element => element.props.accessibilityLabel ?? element.props['aria-label']);
}

/** Returns names such as `Book, Ana, 3 × $2.00, $6.00`. */
export const getCartLines = () => getNames('button', /, \d+ × /);

/** Returns the numbers of the listed sales, from the top. */
export function getSaleNumbers() {
  return getNames('button', /, #\d+ · /).map(name => Number(/, #(\d+) · /.exec(name)[1]));
}

/** Returns the name and the rows of the CSV file that was shared last. */
export function getSharedCsv({ files, sharing }) {
  const [path] = sharing.shareCsvFile.mock.lastCall;
  const rows = files.contentsByPath.get(path).trim().split('\r\n');
  return { fileName: path.split('/').at(-1), rows };
}
