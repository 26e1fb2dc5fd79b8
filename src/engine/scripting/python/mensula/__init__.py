"""The open workspace: its layers, features, selection and map view.

A script works on a private copy. Nothing changes in the app until it calls `commit()`.
"""

from ._host import MensulaError
from .analysis import buffer, dissolve, overlay
from .features import Feature
from .layers import Layer, create_layer, get_layer, get_layers
from .sql import Row, create_query_layer, run_sql
from .workspace import View, commit, get_view, set_view, zoom_to

__all__ = [
    "Feature",
    "Layer",
    "MensulaError",
    "Row",
    "View",
    "buffer",
    "commit",
    "create_layer",
    "create_query_layer",
    "dissolve",
    "get_layer",
    "get_layers",
    "get_view",
    "overlay",
    "run_sql",
    "set_view",
    "zoom_to",
]
