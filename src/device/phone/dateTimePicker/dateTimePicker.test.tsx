import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../../adapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));
jest.mock('../regionSettings', () => ({ getRegionSettings: () => ({ uses24HourClock: true }) }));

const { open } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;
const props: DateTimePickerProps = {
  mode: 'date',
  value: '2026-03-02',
  labels: { title: 'Date', confirm: 'Done', cancel: 'Cancel' },
  colorScheme: 'dark',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('IosDateTimePicker', () => {
  it('confirms the selected date in local time', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, new Date(2026, 2, 9, 23));
    fireEvent.press(screen.getByText(/done/i));

    expect(props.onConfirm).toHaveBeenCalledWith('2026-03-09');
  });

  it('reports a cancellation', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent.press(screen.getByText(/cancel/i));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('AndroidDateTimePicker', () => {
  it('confirms the selected time', () => {
    render(<AndroidDateTimePicker {...props} mode="time" value="09:00" />);

    open.mock.lastCall[0].onValueChange({}, new Date(2020, 0, 15, 14, 5));

    expect(props.onConfirm).toHaveBeenCalledWith('14:05');
  });

  it('reports a cancellation', () => {
    render(<AndroidDateTimePicker {...props} />);

    open.mock.lastCall[0].onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('keeps the open dialog when the parent renders with new callbacks', () => {
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={() => {}} onDismiss={() => {}} />);

    expect(open).toHaveBeenCalledTimes(1);
  });
});
