import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../types';

export const nativeHaptics: HapticsService = {
  triggerTick: () => trigger('impactMedium'),
};
