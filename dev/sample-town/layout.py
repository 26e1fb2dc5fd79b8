"""The geometry of the sample town, in metres from its central square."""

import math
import random
from dataclasses import dataclass

import numpy
from shapely import affinity
from shapely.geometry import LineString, Point, Polygon, box
from shapely.ops import linemerge, polygonize, unary_union

RING_RADII = (70, 200, 340)
RADIAL_COUNT = 8
RADIAL_OFFSET_DEGREES = 12
RIVER_HALF_WIDTH = 30
EMBANKMENT_DISTANCE = 95
STREET_HALF_WIDTHS = {"main": 11, "local": 7}
MIN_BLOCK_AREA = 2500


@dataclass
class Street:
    line: LineString
    category: str


def get_parts(geometry, geometry_type):
    parts = getattr(geometry, "geoms", [geometry])
    return [part for part in parts if part.geom_type == geometry_type and not part.is_empty]


def smooth_points(points, pass_count=4):
    """Applies Chaikin's corner cutting to an open line."""
    points = numpy.array(points, dtype=float)
    for _ in range(pass_count):
        near = 0.75 * points[:-1] + 0.25 * points[1:]
        far = 0.25 * points[:-1] + 0.75 * points[1:]
        points = numpy.vstack([points[0], numpy.hstack([near, far]).reshape(-1, 2), points[-1]])
    return points


def create_river_axis():
    control_points = [
        (-1700, 260), (-1380, 230), (-1120, -40), (-800, -190), (-590, -210), (-470, -450), (-170, -520),
        (130, -470), (380, -400), (560, -560), (720, -780), (1050, -860), (1330, -760), (1700, -960),
    ]
    return LineString(smooth_points(control_points))


def create_river(axis):
    distances = numpy.arange(0, axis.length, 12)
    widths = RIVER_HALF_WIDTH + 7 * numpy.sin(distances / 130) + 4 * numpy.sin(distances / 57)
    discs = [axis.interpolate(distance).buffer(width) for distance, width in zip(distances, widths)]
    return unary_union(discs).buffer(20).buffer(-20).simplify(0.4)


def create_pond(center, radius):
    angles = numpy.linspace(0, 2 * math.pi, 48, endpoint=False)
    radii = radius * (1 + 0.22 * numpy.sin(2 * angles + 1) + 0.12 * numpy.sin(3 * angles))
    return Polygon(zip(center.x + radii * numpy.cos(angles), center.y + radii * numpy.sin(angles)))


def warp_point(x, y):
    """Bends and rotates the street grid."""
    x, y = x + 38 * math.sin(y / 330 + 0.6), y + 30 * math.sin(x / 290 + 2.2)
    angle = math.radians(RADIAL_OFFSET_DEGREES)
    return x * math.cos(angle) - y * math.sin(angle), x * math.sin(angle) + y * math.cos(angle)


def create_grid_line(start, end):
    fractions = numpy.linspace(0, 1, 60)
    return LineString([
        warp_point(start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction)
        for fraction in fractions
    ])


def create_grid_streets():
    columns = [(-620, -760, 640), (-420, -980, 880), (-210, -1140, 1060), (0, -1400, 1400),
               (210, -1140, 1060), (420, -1140, 880), (620, -980, 640)]
    rows = [(-1140, -210, 420), (-980, -420, 620), (-760, -620, 620), (-250, -620, 620),
            (0, -620, 1100), (240, -620, 620), (470, -620, 620), (640, -620, 620),
            (880, -420, 420), (1060, -210, 210)]
    # Each line runs 2 m past its last crossing, so that the blocks close.
    return [
        Street(create_grid_line((x, start - 2), (x, end + 2)), "main" if x in (0, -420) else "local")
        for x, start, end in columns
    ] + [
        Street(create_grid_line((start - 2, y), (end + 2, y)), "main" if y in (0, 640, -760) else "local")
        for y, start, end in rows
    ]


def create_old_town_streets(avenues):
    rings = [
        Street(LineString(Point(0, 0).buffer(radius, 24).exterior.coords), category)
        for radius, category in zip(RING_RADII, ("local", "local", "main"))
    ]
    radials = []
    for index in range(1, RADIAL_COUNT, 2):
        radial = LineString([(RING_RADII[0] - 1, 0), (RING_RADII[-1] + 1, 0)])
        angle = RADIAL_OFFSET_DEGREES + index * 360 / RADIAL_COUNT
        radials.append(Street(affinity.rotate(radial, angle, origin=(0, 0)), "local"))
    return rings + radials + avenues


def create_streets(river_axis):
    old_town = Point(0, 0).buffer(RING_RADII[-1] - 1, 24)
    square = Point(0, 0).buffer(RING_RADII[0] - 1, 24)
    flood_plain = river_axis.buffer(EMBANKMENT_DISTANCE - 1)
    grid = create_grid_streets()
    town = unary_union(list(polygonize(unary_union([street.line for street in grid]))))

    streets = []
    for street in grid:
        is_avenue = street.line.distance(Point(0, 0)) < RING_RADII[0]
        obstacles = [square if is_avenue else old_town]
        if street.category == "local":
            obstacles.append(flood_plain)
        remainder = street.line.difference(unary_union(obstacles))
        streets += [Street(line, street.category) for line in get_parts(remainder, "LineString")]
    banks = river_axis.buffer(EMBANKMENT_DISTANCE).exterior.intersection(town.buffer(2))
    streets += [Street(line, "local") for line in get_parts(linemerge(banks), "LineString")]
    return [street for street in create_old_town_streets(streets) if street.line.length > 25]


def create_faces(streets, river_axis):
    """Returns the areas enclosed by the streets' axes, without the flood plain."""
    flood_plain = river_axis.buffer(EMBANKMENT_DISTANCE - 3)
    faces = polygonize(unary_union([street.line for street in streets]))
    faces = [face for face in faces if not flood_plain.contains(face.representative_point())]
    return sorted(faces, key=lambda face: (-round(face.centroid.y), round(face.centroid.x)))


def create_carriageways(streets):
    return unary_union([street.line.buffer(STREET_HALF_WIDTHS[street.category], 4) for street in streets])


def get_long_axis_angle(polygon):
    corners = numpy.array(polygon.minimum_rotated_rectangle.exterior.coords)
    longest = max((corners[1] - corners[0], corners[2] - corners[1]), key=numpy.linalg.norm)
    return math.degrees(math.atan2(longest[1], longest[0]))


def split_block(polygon, target_area, generator: random.Random):
    """Halves the polygon across its long axis until each part is near `target_area`."""
    if polygon.area < target_area * generator.uniform(1.1, 1.7):
        return [polygon]
    angle = get_long_axis_angle(polygon)
    aligned = affinity.rotate(polygon, -angle, origin=(0, 0))
    min_x, min_y, max_x, max_y = aligned.bounds
    cut_x = min_x + (max_x - min_x) * generator.uniform(0.44, 0.56)
    halves = [box(min_x - 1, min_y - 1, cut_x, max_y + 1), box(cut_x, min_y - 1, max_x + 1, max_y + 1)]
    return [
        parcel
        for half in halves
        for part in get_parts(aligned.intersection(half), "Polygon")
        for parcel in split_block(affinity.rotate(part, angle, origin=(0, 0)), target_area, generator)
    ]


def create_building(parcel, coverage, generator: random.Random):
    """Returns a rectangle or an L that fits the parcel, or None."""
    angle = get_long_axis_angle(parcel)
    plot = affinity.rotate(parcel, -angle, origin=parcel.centroid)
    min_x, min_y, max_x, max_y = plot.bounds
    for scale in (1, 0.8, 0.6):
        half_width = (max_x - min_x) * coverage * scale * generator.uniform(0.42, 0.55)
        half_height = (max_y - min_y) * coverage * scale * generator.uniform(0.38, 0.52)
        footprint = box(-half_width, -half_height, half_width, half_height)
        if generator.random() < 0.35:
            footprint = footprint.difference(box(0, 0, half_width, half_height))
        footprint = affinity.rotate(footprint, angle + generator.choice((0, 180)), origin=(0, 0))
        footprint = affinity.translate(footprint, parcel.centroid.x, parcel.centroid.y)
        if parcel.buffer(-2).contains(footprint):
            return footprint
    return None
