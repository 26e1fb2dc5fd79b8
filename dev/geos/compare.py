"""Compare the kernel's overlays, predicates, distances and buffers with those of GEOS."""

import argparse
import json
import logging
import math
import subprocess
import sys
from random import Random

from cases import create_pair, create_scribble, extract_dimension, get_dimension, list_parts
from shapely import geos, wkt
from shapely.geometry import LineString
from shapely.ops import unary_union

# Meters. Computed crossings differ by rounding, about 1e-9 at a UTM northing.
TOLERANCE = 1e-5
# Against the exact buffer: chords of up to 1.5 times the nominal 90/16 degrees cut inside it.
BUFFER_TOLERANCE = 0.004


def covers_within_tolerance(outer, inner) -> bool:
    """Ignore the slivers that rounding leaves along shared edges."""
    surroundings = [part.buffer(TOLERANCE) for part in list_parts(outer)]
    significant = [part.buffer(-TOLERANCE) if get_dimension(part) == 2 else part for part in list_parts(inner)]
    union = unary_union(surroundings)
    return all(part.is_empty or union.covers(part) for part in significant)


def are_same(actual, expected) -> bool:
    return actual.is_valid and covers_within_tolerance(actual, expected) and covers_within_tolerance(expected, actual)


def is_buffer(actual, source, distance: float) -> bool:
    if source.area:
        return actual.is_valid and math.isclose(actual.area, source.buffer(distance, 16).area, rel_tol=BUFFER_TOLERANCE)
    # GEOS simplifies a line before buffering it, so the reference buffers each segment alone.
    parts = list_parts(source)
    segments = [LineString(pair) for part in parts for pair in zip(part.coords, part.coords[1:])]
    inner, outer = (
        unary_union([piece.buffer(distance * factor, 32) for piece in segments or parts])
        for factor in (1 - BUFFER_TOLERANCE, 1 + BUFFER_TOLERANCE)
    )
    return actual.is_valid and actual.covers(inner) and outer.covers(actual)


def find_mismatches(first, second, scribble, buffer_distance, result):
    for name, answers in result["predicates"].items():
        if answers != [bool(getattr(first, name)(second))] * 2:
            yield f"{name}: plain and prepared gave {answers}"

    geometries = {name: wkt.loads(text) for name, text in result["geometries"].items()}
    dimensions = [get_dimension(geometry) for geometry in (first, second)]
    intersection = first.intersection(second)
    main_intersection = intersection if dimensions == [1, 1] else extract_dimension(intersection, min(dimensions))
    expected_geometries = {
        "difference": first.difference(second),
        "union": first.union(second),
        "merge": first.union(second),
        "preparedIntersection": main_intersection,
        "preparedDifference": first.difference(second),
    }
    for name, expected in expected_geometries.items():
        if not are_same(geometries[name], expected):
            yield f"{name}: got {geometries[name].wkt}"
    # Where polygons share area, the kernel leaves out the lines and points that they also share.
    if not any(are_same(geometries["intersection"], expected) for expected in (intersection, main_intersection)):
        yield f"intersection: got {geometries['intersection'].wkt}"

    if not math.isclose(result["distance"], first.distance(second), abs_tol=TOLERANCE):
        yield f"distance: got {result['distance']}"
    if not is_buffer(geometries["buffer"], first, buffer_distance):
        yield f"buffer by {buffer_distance}"
    if result["isScribbleValid"] != scribble.is_valid or not geometries["repair"].is_valid:
        yield f"validity or repair of {scribble.wkt}"


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--count", type=int, default=1000)
    arguments = parser.parse_args()
    # Shapely logs the reason for every invalid geometry.
    logging.disable(logging.WARNING)

    random = Random(arguments.seed)
    cases = [(*create_pair(random), create_scribble(random), random.uniform(1, 80)) for _ in range(arguments.count)]
    request = [
        {
            "first": first.__geo_interface__,
            "second": second.__geo_interface__,
            "scribble": scribble.__geo_interface__,
            "bufferDistance": buffer_distance,
        }
        for first, second, scribble, buffer_distance in cases
    ]
    command = ["npx", "tsx", "dev/geos/evaluate.ts"]
    output = subprocess.run(command, input=json.dumps(request), stdout=subprocess.PIPE, text=True, check=True).stdout

    failure_count = 0
    for index, (case, result) in enumerate(zip(cases, json.loads(output), strict=True)):
        mismatches = list(find_mismatches(*case, result))
        if mismatches:
            failure_count += 1
            print(f"Case {index}", *mismatches, f"first: {case[0].wkt}", f"second: {case[1].wkt}", sep="\n  ")
    print(f"{len(cases) - failure_count} of {len(cases)} cases agree with GEOS {geos.geos_version_string}")
    return 1 if failure_count else 0


if __name__ == "__main__":
    sys.exit(main())
