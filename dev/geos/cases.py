"""Seeded pairs of valid geometries with holes, several parts and shared edges."""

import math
from random import Random

from shapely import affinity
from shapely.geometry import LineString, MultiLineString, MultiPoint, Point, Polygon, box
from shapely.ops import unary_union

GRID_SIZE = 8
UTM_ORIGIN = (413_000, 6_179_000)
UTM_SCALE = 25


def list_parts(geometry):
    if hasattr(geometry, "geoms"):
        return [part for member in geometry.geoms for part in list_parts(member)]
    return [] if geometry.is_empty else [geometry]


def get_dimension(geometry) -> int:
    return max(("Point", "LineString", "Polygon").index(part.geom_type) for part in list_parts(geometry))


def extract_dimension(geometry, dimension: int):
    return unary_union([part for part in list_parts(geometry) if get_dimension(part) == dimension])


def create_position(random: Random, on_grid: bool):
    draw = random.randint if on_grid else random.uniform
    return draw(0, GRID_SIZE), draw(0, GRID_SIZE)


def create_cells(random: Random):
    """Return a union of unit squares, whose holes and parts often touch at corners."""
    width, height = random.randint(1, 6), random.randint(1, 6)
    x, y = random.randint(0, GRID_SIZE - width), random.randint(0, GRID_SIZE - height)
    cells = [box(x + i, y + j, x + i + 1, y + j + 1) for i in range(width) for j in range(height)]
    return unary_union(random.sample(cells, math.ceil(len(cells) * random.uniform(0.6, 1))))


def create_star(random: Random, center, radius: float):
    count = random.randint(5, 30)
    angles = [math.tau * (index + random.uniform(0, 0.8)) / count for index in range(count)]
    radii = [radius * random.uniform(0.5, 1) for _ in angles]
    return Polygon([(center[0] + r * math.cos(a), center[1] + r * math.sin(a)) for a, r in zip(angles, radii)])


def create_polygon(random: Random, on_grid: bool):
    if on_grid:
        return create_cells(random)
    parts = []
    for _ in range(random.randint(1, 3)):
        center, radius = create_position(random, False), random.uniform(0.5, 6)
        star = create_star(random, center, radius)
        parts.append(star.difference(create_star(random, center, radius / 3)) if random.random() < 0.5 else star)
    return unary_union(parts)


def create_lines(random: Random, on_grid: bool):
    """On the grid, lines are parallel to the axes, so that all their crossings are exact."""

    def create_line():
        positions = [create_position(random, on_grid)]
        while len(set(positions)) < 2 or random.random() < 0.6:
            x, y = create_position(random, on_grid)
            steps = [(x, positions[-1][1]), (positions[-1][0], y)] if on_grid else [(x, y)]
            positions.append(random.choice(steps))
        return LineString(positions)

    return create_line() if random.random() < 0.6 else MultiLineString([create_line(), create_line()])


def create_points(random: Random, on_grid: bool):
    positions = [create_position(random, on_grid) for _ in range(random.choice([1, 1, 3]))]
    return Point(positions[0]) if len(positions) == 1 else MultiPoint(positions)


def move_to_utm(geometry):
    return affinity.affine_transform(geometry, [UTM_SCALE, 0, 0, UTM_SCALE, *UTM_ORIGIN])


def create_pair(random: Random):
    on_grid = random.random() < 0.5
    factories = [create_polygon] * 4 + [create_lines, create_points]
    first, second = (move_to_utm(random.choice(factories)(random, on_grid)) for _ in range(2))
    if not on_grid and first.area and second.area and random.random() < 0.4:
        # The result shares edges with `first`, up to the rounding of the crossings.
        derived = extract_dimension(random.choice([second.difference, second.intersection, second.union])(first), 2)
        second = second if derived.is_empty else derived
    return (first, second) if first.is_valid and second.is_valid else create_pair(random)


def create_scribble(random: Random):
    """Return a polygon through random positions; most are invalid."""
    on_grid = random.random() < 0.5
    rings = [[create_position(random, on_grid) for _ in range(random.randint(4, 6))] for _ in range(random.choice([1, 1, 2]))]
    return move_to_utm(Polygon(rings[0], rings[1:]))
