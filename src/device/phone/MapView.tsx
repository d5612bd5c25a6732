import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import type { MapViewProps } from '../adapters';

const streetLevelDegrees = 0.005;

function createRegion(latitude: number, longitude: number): Region {
  return {
    latitude,
    longitude,
    latitudeDelta: streetLevelDegrees,
    longitudeDelta: streetLevelDegrees,
  };
}

export function MapView({ pin, accessibilityLabel, onPinChange }: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const isInteractive = onPinChange !== undefined;
  const latitude = pin?.lat;
  const longitude = pin?.lng;

  useEffect(() => {
    if (latitude === undefined || longitude === undefined) return;
    mapRef.current?.animateToRegion(createRegion(latitude, longitude));
  }, [latitude, longitude]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={pin ? createRegion(pin.lat, pin.lng) : undefined}
        toolbarEnabled={false}
        onPress={movePin}
        onPoiClick={movePin}
      >
        {pin && (
          <Marker
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            draggable={isInteractive}
            onDragEnd={movePin}
          />
        )}
      </NativeMapView>
    </View>
  );
}
