import '@/test/native/support/linked-modules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from '@/services/device/native/NativeDatePicker';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();

let events;

const buildPicker = () => (
  <NativeDatePicker
    value="2027-03-01"
    accessibilityLabel="Due date"
    onChange={(value) => events.push(value)}
    onDismiss={() => events.push('dismiss')}
  />
);
const getDialogOptions = () => openDialog.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  events = [];
  render(buildPicker());
});

it('opens on the calendar date in local time', () => {
  expect(getDialogOptions().value).toEqual(new Date(2027, 2, 1));
});

it('reports the chosen date and then the closed dialog', () => {
  getDialogOptions().onValueChange({}, new Date(2027, 2, 9, 23));
  expect(events).toEqual(['2027-03-09', 'dismiss']);
});

it('reports no date when the user cancels', () => {
  getDialogOptions().onDismiss();
  expect(events).toEqual(['dismiss']);
});

it('does not reopen when its parent renders', () => {
  screen.rerender(buildPicker());
  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  screen.unmount();
  expect(dismissDialog).toHaveBeenCalledWith('date');
});
