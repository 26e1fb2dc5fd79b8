"""The elevation grid of the sample town: hills cut by the river's valley."""

import math

import numpy

LEFT, TOP, RIGHT, BOTTOM = -1600, 1600, 1600, -1600
CELL_SIZE = 10
RIVER_ELEVATION = 112
# Centre, radius and height of each hill.
HILLS = [(-60, 80, 420, 22), (520, 950, 480, 34), (-720, 760, 380, 26), (-300, -1150, 420, 20)]


def create_elevations(river_axis, generator):
    x, y = numpy.meshgrid(numpy.arange(LEFT, RIGHT, CELL_SIZE), numpy.arange(TOP, BOTTOM, -CELL_SIZE))
    heights = numpy.full(x.shape, 14.0)
    for center_x, center_y, radius, height in HILLS:
        heights += height * numpy.exp(-((x - center_x) ** 2 + (y - center_y) ** 2) / radius**2)
    for wavelength in numpy.geomspace(900, 70, 40):
        angle, phase = generator.uniform(0, 2 * math.pi), generator.uniform(0, 2 * math.pi)
        distances = x * math.cos(angle) + y * math.sin(angle)
        heights += (wavelength / 900) ** 1.25 * 1.5 * numpy.sin(2 * math.pi * distances / wavelength + phase)

    river_distances = numpy.full(x.shape, numpy.inf)
    for distance in numpy.arange(0, river_axis.length, CELL_SIZE):
        point = river_axis.interpolate(distance)
        river_distances = numpy.minimum(river_distances, numpy.hypot(x - point.x, y - point.y))
    valley = 1 - numpy.exp(-((numpy.maximum(river_distances - 25, 0) / 190) ** 2))
    # Multiples of 1/32 m compress well.
    return numpy.round((RIVER_ELEVATION + heights * valley) * 32) / 32
