import type { Services } from '../types';
import { nativeDatePicker } from './datePicker';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { generateId } from './ids';
import { nativeKeepAwake } from './keepAwake';
import { nativeLocale } from './locale';
import { nativeSharing } from './sharing';
import { createNativeStorage } from './storage';

export function createNativeServices(): Services {
  return {
    storage: createNativeStorage(),
    files: nativeFiles,
    sharing: nativeSharing,
    haptics: nativeHaptics,
    keepAwake: nativeKeepAwake,
    locale: nativeLocale,
    datePicker: nativeDatePicker,
    getCurrentTime: () => new Date(),
    generateId,
  };
}
