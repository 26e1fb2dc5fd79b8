from ._host import call_host
from .features import encode_parameters
from .layers import Layer, check_name


class Row(tuple):
    """A row of a query. Index it by position or by column name."""

    __slots__ = ()
    _indexes = {}

    def keys(self):
        return list(self._indexes)

    def __getitem__(self, key):
        return super().__getitem__(self._indexes[key] if isinstance(key, str) else key)


def run_sql(sql, parameters=()):
    """Runs a SELECT and returns its rows, or an UPDATE and returns the number of updated rows."""
    reply = call_host("runSql", sql, encode_parameters(parameters))
    if "updatedCount" in reply:
        return reply["updatedCount"]
    indexes = {}
    for index, column in enumerate(reply["columns"]):
        indexes.setdefault(column["name"], index)
        if column["type"] == "int":
            for values in reply["rows"]:
                # An integer that JSON cannot hold exactly arrives as text.
                values[index] = values[index] and int(values[index])
    row_type = type("Row", (Row,), {"__slots__": (), "_indexes": indexes})
    return [row_type(values) for values in reply["rows"]]


def create_query_layer(name, sql, parameters=()):
    """Adds a layer of the rows of a SELECT."""
    return Layer(
        call_host("createQueryLayer", check_name(name), sql, encode_parameters(parameters))
    )
