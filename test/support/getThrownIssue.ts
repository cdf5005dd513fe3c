import { ValidationError } from '../../src/domain/validation';

/** Returns the issue of the `ValidationError` that `action` throws, or `null` if it returns. */
export function getThrownIssue(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof ValidationError) {
      return error.issue;
    }
    throw error;
  }
}
