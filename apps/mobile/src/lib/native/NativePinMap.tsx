import { StyleSheet, View } from 'react-native'
import MapView, { type LatLng, Marker } from 'react-native-maps'

import type { PinMapProps } from '@/lib/services'

const STREET_SPAN_DEGREES = 0.008
const COUNTRY_SPAN_DEGREES = 12

export default function NativePinMap({ pin, center, onPinChange }: PinMapProps) {
  const isEditable = Boolean(onPinChange)
  const span = pin ? STREET_SPAN_DEGREES : COUNTRY_SPAN_DEGREES
  const { lat, lng } = pin ?? center
  const region = { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span }
  const movePin = ({ latitude, longitude }: LatLng) => onPinChange?.({ lat: latitude, lng: longitude })

  return (
    // On Android only a View honours pointerEvents, and a lite map would open Google Maps on a tap.
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isEditable ? 'auto' : 'none' }]}>
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        region={isEditable ? undefined : region}
        liteMode={!isEditable}
        toolbarEnabled={false}
        onPress={(event) => movePin(event.nativeEvent.coordinate)}
        onPoiClick={(event) => movePin(event.nativeEvent.coordinate)}
      >
        {pin && (
          <Marker
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            draggable={isEditable}
            onDragEnd={(event) => movePin(event.nativeEvent.coordinate)}
          />
        )}
      </MapView>
    </View>
  )
}
