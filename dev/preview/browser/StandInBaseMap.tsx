import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {WEB_MERCATOR, WGS84} from '../../../src/model/projections/crs';
import {createTransformer} from '../../../src/model/projections/transform';
import type {BaseMapProps} from '../../../src/services/views';

const WORLD_METERS = 40075016.68557849;
const COLORS = {
  standard: {land: '#eef0ec', block: '#dfe9d8', road: '#ffffff'},
  terrain: {land: '#e6e9d5', block: '#cfe0bd', road: '#faf8ee'},
  satellite: {land: '#4d5f43', block: '#3d5038', road: '#7d8571'},
  hybrid: {land: '#4d5f43', block: '#3d5038', road: '#e9dfae'},
};

/** Draws the Web Mercator tile grid of `camera` as blocks and roads, with a logo where Google has its own. */
export function StandInBaseMap({camera, mapType, style, onLoad}: BaseMapProps) {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => {
    const timer = setTimeout(reportLoad, 0);
    return () => clearTimeout(timer);
  }, []);

  const [x, y] = createTransformer(WGS84, WEB_MERCATOR).transformPoint(
    camera.longitude,
    camera.latitude,
  );
  const worldDp = 256 * 2 ** camera.zoom;
  const periodDp = worldDp / 2 ** Math.floor(camera.zoom);
  const originX = -(((x / WORLD_METERS + 0.5) * worldDp) % periodDp);
  const originY = -(((0.5 - y / WORLD_METERS) * worldDp) % periodDp);
  const transform = `translate(${width / 2} ${
    height / 2
  }) rotate(${-camera.heading}) translate(${originX} ${originY}) scale(${periodDp / 4})`;
  const {land, block, road} = COLORS[mapType];
  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <svg width={width} height={height} data-testid="base-map">
        <pattern
          id="blocks"
          width={4}
          height={4}
          patternUnits="userSpaceOnUse"
          patternTransform={transform}
        >
          <rect width={4} height={4} fill={land} />
          <path d="M1 0h1v1H1zM2 2h2v1H2z" fill={block} />
          <path
            d="M0 0h4M0 1h4M0 2h4M0 3h4M0 4h4M0 0v4M1 0v4M2 0v4M3 0v4M4 0v4"
            stroke={road}
            strokeWidth={0.04}
          />
        </pattern>
        <rect width={width} height={height} fill="url(#blocks)" />
      </svg>
      <Text style={styles.logo}>Stand-in</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    position: 'absolute',
    left: 8,
    bottom: 7,
    fontSize: 14,
    fontWeight: '700',
    color: '#6b7280',
  },
});
