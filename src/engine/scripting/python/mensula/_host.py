"""Calls into the app's engine, whose functions are in hostCalls.ts."""

import datetime
import json

MAX_SAFE_INTEGER = 2**53 - 1

# Set by the runner for each script.
call_engine = None
set_engine_value = None

_encoder = json.JSONEncoder(allow_nan=False, check_circular=False)


class MensulaError(Exception):
    """The app refused a call. `code` names the reason, such as `sqlUnknownField`."""

    def __init__(self, error):
        super().__init__(error["message"])
        self.code = error["code"]
        self._error = error


def call_host(function_name, *arguments):
    reply = json.loads(call_engine(function_name, _encoder.encode(arguments)))
    if "error" in reply:
        raise MensulaError(reply["error"])
    return reply["result"]


def try_set_value(layer_id, feature_id, field_name, value):
    """The fast path of valueSetter.ts, for a value that JSON would give back as it is."""
    value_type = type(value)
    is_plain = (
        value is None
        or value_type in (str, bool)
        or (value_type is int and abs(value) <= MAX_SAFE_INTEGER)
        or (value_type is float and not value.is_integer())
    )
    return (
        is_plain
        and type(field_name) is str
        and set_engine_value(layer_id, feature_id, field_name, value)
    )


def encode_value(value):
    """Returns the JSON form of an attribute value."""
    if isinstance(value, int):
        return value if abs(value) <= MAX_SAFE_INTEGER else str(value)
    if value is None or isinstance(value, (str, float)):
        return value
    if isinstance(value, (datetime.date, datetime.time)):
        return value.isoformat()
    raise TypeError(f"A field cannot hold a value of type {type(value).__name__}")
