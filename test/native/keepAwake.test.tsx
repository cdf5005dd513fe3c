import { fakeKeepAwakeModule } from './fakeNativeModules';
import { nativeKeepAwake } from '../../src/services/native/keepAwake';

describe('nativeKeepAwake', () => {
  it('sets the native flag on activate', () => {
    nativeKeepAwake.activate();

    expect(fakeKeepAwakeModule.activate).toHaveBeenCalledTimes(1);
  });

  it('clears the native flag on deactivate', () => {
    nativeKeepAwake.deactivate();

    expect(fakeKeepAwakeModule.deactivate).toHaveBeenCalledTimes(1);
  });
});
