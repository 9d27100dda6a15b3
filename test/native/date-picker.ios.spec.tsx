import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from '@/services/device/native/NativeDatePicker';

function renderPicker() {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      value="2027-03-01"
      accessibilityLabel="Due date"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return onChange;
}

it('shows the calendar date in local time', () => {
  renderPicker();
  expect(screen.root.props.date).toBe(new Date(2027, 2, 1).getTime());
});

it.each([0, 23])('reports the local calendar date of a choice at hour %i', (hour) => {
  const onChange = renderPicker();
  fireEvent(screen.root, 'change', {
    nativeEvent: { timestamp: new Date(2027, 2, 9, hour).getTime() },
  });
  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});
