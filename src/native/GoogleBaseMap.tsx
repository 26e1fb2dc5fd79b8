import {useEffect, useRef, useState} from 'react';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {BaseMapProps} from '../services/views';

/** A Google map that only follows `camera`. Mounting it without an API key crashes the app. */
export function GoogleBaseMap({camera, mapType, style, onLoad}: BaseMapProps) {
  const {longitude, latitude, zoom, heading} = camera;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.setCamera({center: {longitude, latitude}, zoom, heading, pitch: 0});
    }
  }, [isReady, longitude, latitude, zoom, heading]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType={mapType}
      style={style}
      initialCamera={{center: {longitude, latitude}, zoom, heading, pitch: 0}}
      userInterfaceStyle="light"
      pointerEvents="none"
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
    />
  );
}
