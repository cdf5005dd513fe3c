import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackParamList } from '../../screens/routes';
import { useServices } from '../../services/ServicesContext';

const SELLING_ROUTE_NAMES: (string | undefined)[] = ['Checkout', 'Payment'];

/**
 * Keeps the screen on during Checkout and Payment. The native flag is not counted, so one listener
 * owns it: with a focus effect in each screen, one's release could follow the other's activation.
 */
export function useKeepAwakeWhileSelling(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    let isActive = false;
    const setActive = (shouldBeActive: boolean) => {
      if (shouldBeActive !== isActive) {
        isActive = shouldBeActive;
        (isActive ? keepAwake.activate : keepAwake.deactivate)();
      }
    };
    const followRoute = () =>
      setActive(
        navigationRef.isReady() &&
          SELLING_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name),
      );
    followRoute();
    const unsubscribe = navigationRef.addListener('state', followRoute);
    return () => {
      unsubscribe();
      setActive(false);
    };
  }, [keepAwake, navigationRef]);
}
