/** Returns the item at `index`, wrapping around, or `undefined` when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length];
}
