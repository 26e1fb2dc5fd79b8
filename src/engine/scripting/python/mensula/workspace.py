from collections import namedtuple

from ._host import call_host
from .layers import encode_subset

View = namedtuple("View", "x y scale")
View.__doc__ = "The centre of the map in its projection, and N of the scale 1:N."


def get_view():
    """Returns the map view, or None while the workspace has no layer."""
    view = call_host("getView")
    return view and View(**view)


def set_view(x=None, y=None, scale=None):
    """Moves the map. Arguments that are left out keep their value."""
    view = call_host("getView") or {}
    for name, value in {"x": x, "y": y, "scale": scale}.items():
        if value is not None:
            view[name] = float(value)
    if len(view) < len(View._fields) or view["scale"] <= 0:
        raise ValueError(f"A view needs x, y and a scale above 0, got {view}")
    call_host("changeView", {"type": "view", "view": view})


def zoom_to(source):
    """Fits the map to a layer, a feature or features."""
    call_host("changeView", {"type": "zoom", **encode_subset(source)})


def commit():
    """Keeps the changes so far. All commits of one run are saved together, as one undo step."""
    call_host("commit")
