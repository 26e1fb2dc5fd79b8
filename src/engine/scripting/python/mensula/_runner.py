"""Runs one user script and reports how it ended."""

import json
import linecache
import sys
import traceback

from . import _host

SCRIPT_FILE_NAME = "<script>"


def _describe_error(error):
    lines = [
        line
        for frame, line in traceback.walk_tb(error.__traceback__)
        if frame.f_code.co_filename == SCRIPT_FILE_NAME
    ]
    message = traceback.format_exception_only(error)[0].strip()
    if isinstance(error, SyntaxError):
        message = f"{type(error).__name__}: {error.msg}"
        if error.filename == SCRIPT_FILE_NAME:
            lines.append(error.lineno)
    return {
        "type": type(error).__name__,
        "line": lines[-1] if lines else None,
        "message": message,
        "cause": error._error if isinstance(error, _host.MensulaError) else None,
    }


def run_script(code, call_engine, set_engine_value, set_interruptible):
    """Returns JSON: null after success, else the error with its line in `code`."""
    _host.call_engine = call_engine
    _host.set_engine_value = set_engine_value
    linecache.cache[SCRIPT_FILE_NAME] = (len(code), None, code.splitlines(True), SCRIPT_FILE_NAME)
    sys.stdout, sys.stderr = sys.__stdout__, sys.__stderr__
    variables = {"__name__": "__main__"}
    failure = None
    try:
        try:
            set_interruptible(True)
            exec(compile(code, SCRIPT_FILE_NAME, "exec"), variables)
        finally:
            set_interruptible(False)
            # This frees the memory that describing a MemoryError needs.
            variables.clear()
    except BaseException as error:
        if not (isinstance(error, SystemExit) and error.code in (None, 0)):
            failure = _describe_error(error)
    sys.__stdout__.flush()
    sys.__stderr__.flush()
    return json.dumps(failure)
