import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { RootState } from './rootReducer';
import type { AppDispatch, createAppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<ReturnType<typeof createAppStore>>();

const isAlwaysEqual = () => true;

/**
 * Like `useAppSelector`, but keeps its last result while the screen is out of view, so that
 * calculations memoized on that result wait until the screen is focused again.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  return useAppSelector(selector, useIsFocused() ? Object.is : isAlwaysEqual);
}
