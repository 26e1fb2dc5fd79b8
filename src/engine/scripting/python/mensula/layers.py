import datetime

from ._host import call_host
from .features import Feature, encode_geometry, encode_parameters, encode_properties, read_features

FIELD_TYPES = {str: "char", int: "int", float: "float", bool: "logical", datetime.date: "date"}
DATE_KINDS = {datetime.datetime: "dateTime", datetime.time: "time"}

_UNCHANGED = object()


class Layer:
    """A vector layer. Iterating gives its features, and `len` their number."""

    def __init__(self, layer_id):
        self._id = layer_id

    def _describe(self):
        return call_host("describeLayer", self._id)

    @property
    def name(self):
        return self._describe()["name"]

    @property
    def fields(self):
        """The type of each field by name: "char", "int", "float", "date" or "logical"."""
        return {field["name"]: field["type"] for field in self._describe()["fields"]}

    @property
    def kinds(self):
        """The kinds of geometry in the layer, of "point", "line" and "polygon"."""
        return self._describe()["geometryKinds"]

    @property
    def epsg(self):
        """The EPSG code of the projection, or None when it has none."""
        return self._describe()["epsg"]

    @property
    def bounds(self):
        """(min_x, min_y, max_x, max_y) in the projection of the layer, or None."""
        bounds = self._describe()["bounds"]
        return bounds and tuple(bounds)

    @property
    def selection(self):
        """The selected features."""
        return list(read_features(self, call_host("getSelection", self._id)))

    @property
    def __geo_interface__(self):
        features = [feature.__geo_interface__ for feature in self]
        return {"type": "FeatureCollection", "features": features}

    def filter(self, condition, parameters=()):
        """Returns the features for which the SQL `condition` is true."""
        return list(self._iterate(condition, parameters))

    def get_feature(self, feature_id):
        call_host("assertFeaturesExist", self._id, [feature_id])
        return next(read_features(self, [feature_id]))

    def add(self, geometry, properties=None):
        """Adds a feature and returns its id. The geometry of a feature is reprojected."""
        return call_host(
            "addFeature", self._id, encode_properties(properties), encode_geometry(geometry)
        )

    def update(self, feature, properties=None, geometry=_UNCHANGED):
        """Changes the given fields, and the geometry if given, of a feature or a feature id."""
        [feature_id] = self._get_ids([feature])
        encoded_geometry = None if geometry is _UNCHANGED else encode_geometry(geometry)
        stored = call_host(
            "updateFeature", self._id, feature_id, encode_properties(properties), encoded_geometry
        )
        if isinstance(feature, Feature):
            for name, value in stored["attributes"].items():
                # An integer that JSON cannot hold exactly arrives as text.
                is_large_integer = isinstance(value, str) and name in stored["integerFields"]
                feature._properties[name] = int(value) if is_large_integer else value
            if "geometry" in stored and feature._page.geometries is not None:
                feature._page.geometries[feature_id] = stored["geometry"]

    def delete(self, features):
        """Deletes a feature, a feature id, or any number of them."""
        features = _to_list(features)
        for feature in features:
            if isinstance(feature, Feature):
                # The script may still copy the feature to another layer.
                feature._page.get_geometry(feature.id)
        call_host("deleteFeatures", self._id, self._get_ids(features))

    def select(self, features):
        """Replaces the selection of this layer. An empty list clears it."""
        call_host("select", self._id, self._get_ids(features))

    def add_field(self, name, field_type):
        """Adds a field. `field_type` is str, int, float, bool, a datetime class or a name from `fields`."""
        if name.lower() in map(str.lower, self.fields):
            raise ValueError(f"Layer {self.name!r} already has a field {name!r}")
        call_host("addField", self._id, _encode_field(name, field_type))

    def _iterate(self, condition, parameters):
        feature_ids = call_host(
            "findFeatureIds", self._id, condition, encode_parameters(parameters)
        )
        return read_features(self, feature_ids)

    def _get_ids(self, features):
        features = _to_list(features)
        for feature in features:
            if isinstance(feature, Feature) and feature._page.layer != self:
                raise ValueError(f"Feature {feature.id} is not of layer {self.name!r}")
        return [feature.id if isinstance(feature, Feature) else feature for feature in features]

    def __iter__(self):
        return self._iterate("1", ())

    def __len__(self):
        return self._describe()["featureCount"]

    def __bool__(self):
        return True

    def __eq__(self, other):
        return isinstance(other, Layer) and other._id == self._id

    def __hash__(self):
        return hash(self._id)

    def __repr__(self):
        return f"<Layer {self.name!r}, {len(self)} features>"


def _to_list(features):
    return [features] if isinstance(features, (Feature, int)) else list(features)


def check_name(name):
    if not isinstance(name, str) or not name.strip():
        raise ValueError(f"A name must be text that is not empty, got {name!r}")
    return name.strip()


def _encode_field(name, field_type):
    if field_type in DATE_KINDS:
        return {**_encode_field(name, "date"), "dateKind": DATE_KINDS[field_type]}
    type_name = FIELD_TYPES.get(field_type, field_type)
    if type_name not in FIELD_TYPES.values():
        raise ValueError(f"Field {name!r} has an unknown type {field_type!r}")
    return {"name": check_name(name), "type": type_name, "width": None}


def get_layers():
    """Returns the vector layers, topmost first."""
    return [Layer(entry["id"]) for entry in call_host("listLayers")]


def get_layer(name):
    """Returns the vector layer of this name, in any letter case. Raises KeyError without one."""
    entries = call_host("listLayers")
    for entry in entries:
        if entry["name"].lower() == name.lower():
            return Layer(entry["id"])
    names = ", ".join(entry["name"] for entry in entries)
    raise KeyError(f"No layer is named {name}. The layers are: {names}")


def create_layer(name, fields=None, projection=None):
    """Adds an empty layer. A taken name gets a suffix.

    `projection` is an EPSG code or a layer to take it from. The default is that of the map.
    """
    definitions = [_encode_field(*field) for field in (fields or {}).items()]
    source = projection._id if isinstance(projection, Layer) else projection and int(projection)
    return Layer(call_host("createLayer", check_name(name), definitions, source))


def encode_subset(source):
    """Encodes a layer, a feature, or features of one layer."""
    if isinstance(source, Layer):
        return {"layerId": source._id, "featureIds": None}
    features = _to_list(source)
    if not features or not isinstance(features[0], Feature):
        raise ValueError("Expected a layer or at least one feature")
    layer = features[0]._page.layer
    return {"layerId": layer._id, "featureIds": layer._get_ids(features)}
