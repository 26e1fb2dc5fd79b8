"""The operations of the Analysis screen. Each takes a layer or features and returns a new layer."""

import sys

from ._host import call_host
from .layers import Layer, check_name, encode_subset

OVERLAY_METHODS = ("intersect", "union", "difference", "clip")
ISSUE_TEXTS = {
    "repaired": "invalid geometry was repaired",
    "noGeometry": "left out for lack of a usable geometry",
    "outsideProjection": "left out as outside the projection",
}


def _list_fields(names):
    return [names] if isinstance(names, str) else list(names)


def _analyze(name, suffix, operation, source, other=None):
    subset = encode_subset(source)
    layer_name = f"{Layer(subset['layerId']).name}_{suffix}" if name is None else check_name(name)
    other_subset = None if other is None else encode_subset(other)
    reply = call_host("analyze", layer_name, operation, subset, other_subset)
    for issue in reply["issues"]:
        feature_ids = ", ".join(map(str, issue["featureIds"]))
        print(f"{issue['layerName']}: {ISSUE_TEXTS[issue['kind']]}: {feature_ids}", file=sys.stderr)
    return Layer(reply["layerId"])


def buffer(source, meters, segments=16, dissolve=False, name=None):
    """Builds buffer zones, with `segments` per quarter circle."""
    operation = {
        "type": "buffer",
        "distanceMeters": meters,
        "segments": segments,
        "dissolve": bool(dissolve),
    }
    return _analyze(name, "buffer", operation, source)


def overlay(source, other, method="intersect", split_fields=(), name=None):
    """Overlays `source` with `other`. `split_fields` of `source` are shared by area."""
    if method not in OVERLAY_METHODS:
        raise ValueError(f"method must be one of {', '.join(OVERLAY_METHODS)}, got {method!r}")
    operation = {
        "type": "overlay",
        "method": method,
        "proportionalFields": _list_fields(split_fields),
        "otherProportionalFields": [],
    }
    return _analyze(name, method, operation, source, other)


def dissolve(source, field=None, sum_fields=(), name=None):
    """Merges the features that have the same value of `field`, or all of them."""
    operation = {"type": "dissolve", "field": field, "sumFields": _list_fields(sum_fields)}
    return _analyze(name, "dissolve", operation, source)
