import { fakeDatePickerModule } from './fakeNativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { nativeDatePicker } from '../../src/services/native/datePicker';

const MAY_1_START = new Date(2026, 4, 1).getTime();
const MAY_2_START = new Date(2026, 4, 2).getTime();
const MAY_9_LAST_MINUTE = new Date(2026, 4, 9, 23, 59).getTime();

it('is a dialog on Android and an inline view on iOS', () => {
  expect(nativeDatePicker.kind).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

if (nativeDatePicker.kind === 'dialog') {
  const { open } = nativeDatePicker;

  describe('Android dialog', () => {
    it('opens with the value and the minimum date at local midnight', async () => {
      fakeDatePickerModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });

      await open({ value: '2026-05-02', minimumDate: '2026-05-01' });

      expect(fakeDatePickerModule.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: MAY_2_START, minimumDate: MAY_1_START }),
      );
    });

    it('resolves with the selected local date', async () => {
      fakeDatePickerModule.open.mockResolvedValueOnce({
        action: 'dateSetAction',
        timestamp: MAY_9_LAST_MINUTE,
      });

      expect(await open({ value: '2026-05-02' })).toBe('2026-05-09');
    });

    it('resolves with null when dismissed', async () => {
      fakeDatePickerModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });

      expect(await open({ value: '2026-05-02' })).toBeNull();
    });

    it('rejects when the dialog fails to open', async () => {
      fakeDatePickerModule.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

      await expect(open({ value: '2026-05-02' })).rejects.toThrow('E_NO_ACTIVITY');
    });
  });
} else {
  const { Picker } = nativeDatePicker;

  const renderPicker = (onChange = jest.fn()) => {
    render(
      <Picker
        value="2026-05-02"
        minimumDate="2026-05-01"
        accessibilityLabel="End date"
        locale="de-CH"
        colorScheme="dark"
        accentColor="#4ADE80"
        onChange={onChange}
      />,
    );
    return screen.getByLabelText('End date');
  };

  describe('iOS inline picker', () => {
    it('renders the value and the minimum date at local midnight', () => {
      expect(renderPicker().props).toMatchObject({ date: MAY_2_START, minimumDate: MAY_1_START });
    });

    it("renders a calendar in the app's locale and theme", () => {
      expect(renderPicker().props).toMatchObject({
        displayIOS: 'inline',
        locale: 'de-CH',
        themeVariant: 'dark',
        accentColor: '#4ADE80',
      });
    });

    it('reports the selected local date', () => {
      const onChange = jest.fn();

      fireEvent(renderPicker(onChange), 'change', {
        nativeEvent: { timestamp: MAY_9_LAST_MINUTE },
      });

      expect(onChange.mock.calls).toEqual([['2026-05-09']]);
    });
  });
}
