import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker' }));

function tapMap() {
  fireEvent.press(screen.UNSAFE_getByType(NativeMapView), {
    nativeEvent: { coordinate: { latitude: 31, longitude: -98 } },
  });
}

it('reports a tap as the new pin', () => {
  const onPinChange = jest.fn();
  render(<MapView pin={null} accessibilityLabel="Job site" onPinChange={onPinChange} />);

  tapMap();

  expect(onPinChange).toHaveBeenCalledWith({ lat: 31, lng: -98 });
});

it('lets touches pass through a static preview', () => {
  render(<MapView pin={{ lat: 30, lng: -97 }} accessibilityLabel="Job site" />);

  expect(screen.getByLabelText('Job site')).toHaveProp('pointerEvents', 'none');
});
