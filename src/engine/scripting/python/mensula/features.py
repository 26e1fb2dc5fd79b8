from types import MappingProxyType

from ._host import call_host, encode_value, try_set_value

PAGE_SIZE = 2000


class _Page:
    """Features that were read together. Their geometries are read when one is first needed."""

    def __init__(self, layer, feature_ids):
        self.layer = layer
        self.feature_ids = feature_ids
        self.geometries = None

    def get_geometry(self, feature_id):
        if self.geometries is None:
            self.geometries = dict(call_host("readGeometries", self.layer._id, self.feature_ids))
        if feature_id not in self.geometries:
            self.geometries[feature_id] = call_host("readGeometry", self.layer._id, feature_id)
        return self.geometries[feature_id]


class Feature:
    """One row of a layer. `feature["name"]` reads a field, and assigning to it changes the field."""

    __slots__ = ("_id", "_properties", "_page")

    def __init__(self, feature_id, properties, page):
        self._id = feature_id
        self._properties = properties
        self._page = page

    @property
    def id(self):
        """The permanent number of the feature, `fid` in SQL."""
        return self._id

    @property
    def properties(self):
        """The field values by name, read-only."""
        return MappingProxyType(self._properties)

    @property
    def geometry(self):
        """A GeoJSON geometry in the projection of the layer, or None. It can be assigned."""
        return self._page.get_geometry(self._id)

    @geometry.setter
    def geometry(self, geometry):
        self._page.layer.update(self, geometry=geometry)

    @property
    def __geo_interface__(self):
        return {
            "type": "Feature",
            "id": self._id,
            "geometry": self.geometry,
            "properties": dict(self._properties),
        }

    def __getitem__(self, field_name):
        if field_name in self._properties:
            return self._properties[field_name]
        for name, value in self._properties.items():
            if name.lower() == str(field_name).lower():
                return value
        raise KeyError(field_name)

    def __setitem__(self, field_name, value):
        layer = self._page.layer
        if try_set_value(layer._id, self._id, field_name, value):
            self._properties[field_name] = value
        else:
            layer.update(self, {field_name: value})

    def __iter__(self):
        return iter(self._properties)

    def __contains__(self, field_name):
        return any(name.lower() == str(field_name).lower() for name in self._properties)

    def __repr__(self):
        return f"<Feature {self._id} {self._properties}>"


def read_features(layer, feature_ids):
    """Yields the existing features among `feature_ids`, a page at a time."""
    for start in range(0, len(feature_ids), PAGE_SIZE):
        reply = call_host("readProperties", layer._id, feature_ids[start : start + PAGE_SIZE])
        page = _Page(layer, reply["ids"])
        for feature_id, properties in zip(reply["ids"], reply["properties"]):
            for name in reply["largeIntegerFields"]:
                if properties[name] is not None:
                    properties[name] = int(properties[name])
            yield Feature(feature_id, properties, page)


def encode_geometry(value):
    """Takes a feature, a GeoJSON mapping, an object with `__geo_interface__`, or None."""
    if isinstance(value, Feature):
        return {"geometry": value.geometry, "layerId": value._page.layer._id}
    mapping = getattr(value, "__geo_interface__", value)
    if isinstance(mapping, dict) and mapping.get("type") == "Feature":
        mapping = mapping["geometry"]
    return {"geometry": mapping, "layerId": None}


def encode_properties(properties):
    return {name: encode_value(value) for name, value in (properties or {}).items()}


def encode_parameters(parameters):
    """Encodes the values for `?` or `:name` in SQL. A feature stands for its geometry."""

    def encode(value):
        is_geometry = isinstance(value, dict) or hasattr(value, "__geo_interface__")
        return encode_geometry(value) if is_geometry else encode_value(value)

    if isinstance(parameters, dict):
        return {name: encode(value) for name, value in parameters.items()}
    if isinstance(parameters, str):
        raise TypeError("parameters must be a list or a dict, not a string")
    return [encode(value) for value in parameters]
