import { fakeHapticsModule } from './fakeNativeModules';
import { nativeHaptics } from '../../src/services/native/haptics';

describe('nativeHaptics.triggerTick', () => {
  it('triggers one impact without overriding the system settings', () => {
    nativeHaptics.triggerTick();

    expect(fakeHapticsModule.trigger.mock.calls).toEqual([
      ['impactMedium', { enableVibrateFallback: false, ignoreAndroidSystemSettings: false }],
    ]);
  });
});
