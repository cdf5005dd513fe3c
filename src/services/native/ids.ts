// Hermes has no `crypto`; this polyfill defines the `getRandomValues` that uuid calls.
import 'react-native-get-random-values';
import { v4 as generateUuid } from 'uuid';

export function generateId(): string {
  return generateUuid();
}
