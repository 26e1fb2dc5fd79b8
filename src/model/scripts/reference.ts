/** The public names of the `mensula` module, with the parameters of those that are called. */
export const PYTHON_REFERENCE = {
  mensula: {
    get_layers: '',
    get_layer: 'name',
    create_layer: 'name, fields=None, projection=None',
    commit: '',
    run_sql: 'sql, parameters=()',
    create_query_layer: 'name, sql, parameters=()',
    buffer: 'source, meters, segments=16, dissolve=False, name=None',
    overlay: "source, other, method='intersect', split_fields=(), name=None",
    dissolve: 'source, field=None, sum_fields=(), name=None',
    get_view: '',
    set_view: 'x=None, y=None, scale=None',
    zoom_to: 'source',
  },
  layer: {
    name: null,
    fields: null,
    kinds: null,
    epsg: null,
    bounds: null,
    selection: null,
    filter: 'condition, parameters=()',
    get_feature: 'feature_id',
    add: 'geometry, properties=None',
    update: 'feature, properties=None, geometry=…',
    delete: 'features',
    select: 'features',
    add_field: 'name, field_type',
  },
  feature: {
    id: null,
    properties: null,
    geometry: null,
  },
} as const;

export type ReferenceOwner = keyof typeof PYTHON_REFERENCE;

export type ReferenceName = {
  [Owner in ReferenceOwner]: keyof (typeof PYTHON_REFERENCE)[Owner];
}[ReferenceOwner];

export interface ReferenceEntry {
  name: ReferenceName;
  /** Null for a property. */
  parameters: string | null;
}

export function listReferenceEntries(owner: ReferenceOwner): ReferenceEntry[] {
  return Object.entries(PYTHON_REFERENCE[owner]).map(([name, parameters]) => ({
    name: name as ReferenceName,
    parameters,
  }));
}
