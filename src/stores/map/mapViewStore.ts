import type {FeatureIds} from '../../model/featureIds';
import type {Bounds, Position} from '../../model/geometry';
import {getLayer, type Layer} from '../../model/layer';
import {
  getMapBounds,
  listFramedLayers,
  mergeAllBounds,
  spansHalfTheWorld,
} from '../../model/mapBounds';
import {WGS84, type Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import {getDisplayBounds} from '../../model/protocol/map';
import {fitBounds, type Size} from '../../model/viewport';
import type {MapProjection, MapView} from '../../model/workspace';
import {defineWorkspaceStore} from '../context';

const DOCUMENT_KIND = 'mapView';
/** Stands in for the size of a map that has not been laid out yet. */
const TYPICAL_PHONE_SIZE: Size = {width: 390, height: 600};
/** Leaves a zoomed-to feature among its neighbors, clear of the controls over the map. */
export const FEATURE_PADDING_DP = 88;
/** The screen spans about a town. */
const TOWN_METERS_PER_DP = 10;
/** From here on the screen spans a continent. */
const WORLD_VIEW_METERS_PER_DP = 10_000;
const MOSCOW: Position = [37.6175, 55.752];

interface StoredView {
  crsId: string;
  view: MapView | null;
  readoutCrs: Crs | null;
}

interface MapViewState {
  /** Null while the workspace has no layer. During a gesture it follows a few times a second. */
  view: MapView | null;
  /** Of the map on the screen; null until it is laid out. */
  size: Size | null;
  /** The CRS of shown and typed coordinates; null for the map's. */
  readoutCrs: Crs | null;
  /** Resolves when the stored view has been read. */
  restored: Promise<void>;
  /** A view that `isMoving` is not stored. */
  setView(view: MapView, isMoving?: boolean): void;
  setSize(size: Size): void;
  /** Throws `incompatibleCrs` when exactly one of `crs` and the map's is NonEarth. */
  setReadoutCrs(crs: Crs): void;
  /** Without `crs`, coordinates are in the map CRS. Nothing happens outside the map's domain. */
  zoomToBounds(bounds: Bounds, crs?: Crs, paddingDp?: number): void;
  panTo(position: Position, crs?: Crs): void;
  /** Pans, and zooms in if the map shows more than a town. */
  zoomToPosition(position: Position, crs: Crs): void;
  /** These report their own failures, and do nothing where there is no geometry. */
  zoomToLayer(layerId: string): Promise<void>;
  zoomToAll(): Promise<void>;
  zoomToFeatures(layerId: string, featureIds: FeatureIds): Promise<void>;
  panToFeatures(layerId: string, featureIds: FeatureIds): Promise<void>;
}

function createEmptyMapView({crs}: MapProjection): MapView {
  const [x, y] =
    crs.kind === 'nonEarth'
      ? [0, 0]
      : createTransformer(WGS84, crs).transformPoint(MOSCOW[0], MOSCOW[1]);
  return {centerX: x || 0, centerY: y || 0, scale: TOWN_METERS_PER_DP / crs.metersPerUnit};
}

export const mapViewStore = defineWorkspaceStore<MapViewState>((context, set, get) => {
  const {repository, documents, engine, reportError} = context;
  /** A fit made before the map had a size, to be repeated once it has. */
  let provisionalFit: {bounds: Bounds; paddingDp?: number} | null = null;
  /** True while the view shows no layer on purpose, so that the next one is zoomed to. */
  let isUnframed = false;

  function saveView(): void {
    const crsId = repository.state.mapProjection?.crs.id ?? '';
    const stored: StoredView = {
      crsId,
      view: isUnframed ? null : get().view,
      readoutCrs: get().readoutCrs,
    };
    documents.put(DOCUMENT_KIND, '', stored).catch(reportError);
  }

  function fitView(bounds: Bounds | null, paddingDp?: number): void {
    const {mapProjection} = repository.state;
    if (bounds && mapProjection) {
      const {size, setView} = get();
      setView(fitBounds(bounds, size ?? TYPICAL_PHONE_SIZE, mapProjection, paddingDp));
      provisionalFit = size ? null : {bounds, paddingDp};
    }
  }

  function toMapBounds(bounds: Bounds | null, crs: Crs | undefined): Bounds | null {
    const mapCrs = repository.state.mapProjection?.crs;
    return bounds && mapCrs ? getMapBounds(bounds, crs ?? mapCrs, mapCrs) : null;
  }

  async function findBounds(
    layerId: string,
    featureIds: FeatureIds | null,
  ): Promise<Bounds | null> {
    const layer = getLayer(repository.state.layers, layerId);
    if (layer.kind === 'thematic') {
      return findBounds(layer.baseLayerId, featureIds);
    }
    const isAmbiguous =
      layer.crs.kind === 'geographic' && layer.bounds && spansHalfTheWorld(layer.bounds);
    const needsFeatures = layer.kind === 'vector' && (featureIds || isAmbiguous);
    const bounds = needsFeatures
      ? await engine.call(getDisplayBounds, {layerId, featureIds})
      : layer.bounds;
    return toMapBounds(bounds, layer.crs);
  }

  async function fitLayers(layers: Layer[]): Promise<void> {
    fitView(mergeAllBounds(await Promise.all(layers.map(layer => findBounds(layer.id, null)))));
  }

  /** Gives a map whose projection is new its first view. */
  async function frameNewMap(): Promise<void> {
    const {mapProjection, layers} = repository.state;
    isUnframed = true;
    await fitLayers(listFramedLayers(layers)).catch(reportError);
    if (isUnframed) {
      set({view: mapProjection && createEmptyMapView(mapProjection)});
    }
  }

  /** Tiles cover the world, so the first view of a map that has nothing else shows no place. */
  function isWorldOfTiles(layers: Layer[]): boolean {
    const metersPerUnit = repository.state.mapProjection?.crs.metersPerUnit ?? 1;
    const metersPerDp = (get().view?.scale ?? 0) * metersPerUnit;
    return layers.every(layer => layer.kind === 'tiles') && metersPerDp > WORLD_VIEW_METERS_PER_DP;
  }

  async function restoreView(): Promise<void> {
    const stored = await documents.get<StoredView>(DOCUMENT_KIND, '');
    const isCurrent = stored !== null && stored.crsId === repository.state.mapProjection?.crs.id;
    if (isCurrent) {
      set({view: get().view ?? stored.view, readoutCrs: stored.readoutCrs});
    }
  }

  repository.subscribe(({mapProjection, layers}, previous) => {
    if (mapProjection?.crs.id !== previous.mapProjection?.crs.id) {
      set({view: null, readoutCrs: null});
      frameNewMap().then(saveView);
    } else if (
      layers.length > previous.layers.length &&
      (isUnframed || isWorldOfTiles(previous.layers))
    ) {
      get().zoomToAll();
    }
  });

  return {
    view: null,
    size: null,
    readoutCrs: null,
    restored: restoreView()
      .catch(reportError)
      .then(() => (get().view ? undefined : frameNewMap())),

    setView(view, isMoving = false) {
      provisionalFit = null;
      isUnframed = false;
      set({view});
      if (!isMoving) {
        saveView();
      }
    },

    setSize(size) {
      set({size});
      if (provisionalFit) {
        fitView(provisionalFit.bounds, provisionalFit.paddingDp);
      }
    },

    setReadoutCrs(crs) {
      const mapCrs = repository.state.mapProjection?.crs ?? crs;
      set({readoutCrs: createTransformer(mapCrs, crs).isIdentity ? null : crs});
      saveView();
    },

    zoomToBounds: (bounds, crs, paddingDp) => fitView(toMapBounds(bounds, crs), paddingDp),

    panTo([x, y], crs) {
      const {view, setView} = get();
      const bounds = toMapBounds([x, y, x, y], crs);
      if (view && bounds) {
        setView({centerX: bounds[0], centerY: bounds[1], scale: view.scale});
      }
    },

    zoomToPosition([x, y], crs) {
      const {view, setView} = get();
      const {mapProjection} = repository.state;
      const bounds = toMapBounds([x, y, x, y], crs);
      if (view && bounds && mapProjection) {
        const scale = Math.min(view.scale, TOWN_METERS_PER_DP / mapProjection.crs.metersPerUnit);
        setView({centerX: bounds[0], centerY: bounds[1], scale});
      }
    },

    zoomToLayer: layerId => findBounds(layerId, null).then(fitView).catch(reportError),

    zoomToAll: () => fitLayers(listFramedLayers(repository.state.layers)).catch(reportError),

    zoomToFeatures: (layerId, featureIds) =>
      findBounds(layerId, featureIds)
        .then(bounds => fitView(bounds, FEATURE_PADDING_DP))
        .catch(reportError),

    panToFeatures: (layerId, featureIds) =>
      findBounds(layerId, featureIds)
        .then(bounds => {
          if (bounds) {
            get().panTo([(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2]);
          }
        })
        .catch(reportError),
  };
});
