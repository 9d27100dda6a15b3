import { fireEvent, screen } from '@testing-library/react-native';
import { getRenders, renderForm, typeText } from '@/test/native/support/form-renders';

it('renders only the edited field for a keystroke', () => {
  renderForm('plantVoltage');

  typeText('Voltage', '90');

  expect(getRenders()).toEqual({
    fields: ['Voltage'],
    controls: [],
    pageCount: 0,
    progressCount: 0,
  });
});

it('also renders the progress and its own tab when the keystroke answers a required field', () => {
  renderForm('nodeId');

  typeText('Node ID', 'N');

  expect(getRenders()).toEqual({
    fields: ['Node ID'],
    controls: ['Cable plant, nothing missing'],
    pageCount: 0,
    progressCount: 1,
  });
});

it('renders a field that a condition reveals, and not its siblings', () => {
  renderForm('verdict');

  fireEvent.press(screen.getByText('Rejected'));

  expect(getRenders().fields).toEqual(['Verdict', 'Reason']);
});
