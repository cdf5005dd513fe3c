import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwakeService } from '../types';

export const nativeKeepAwake: KeepAwakeService = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
