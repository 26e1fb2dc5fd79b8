import type {Crs} from './projections/crs';

export interface MapView {
  /** In the map CRS. */
  centerX: number;
  centerY: number;
  /** Map CRS units per dp along the Y axis. */
  scale: number;
}

/** The plane in which the map is drawn. It is set by the first layer. */
export interface MapProjection {
  crs: Crs;
  /** Screen length of one X unit over that of one Y unit: cos(latitude) if geographic, else 1. */
  aspect: number;
}

/** An entry of the workspace list. Times are milliseconds since the epoch. */
export interface WorkspaceSummary {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
  layerCount: number;
}
