"""Writes parcels.shp and imagery.tif, of 480 and 488 MB, into the directory argv[1]."""

import struct
import sys
from pathlib import Path

import numpy
from osgeo import gdal, osr

gdal.UseExceptions()

GRID_SIZE = 892
PARCEL_COUNT = GRID_SIZE**2
VERTEX_COUNT = 36
CELL_METERS = 40
IMAGE_PIXELS = 12_900
WEST, SOUTH = 400_000, 6_150_000
EXTENT_METERS = GRID_SIZE * CELL_METERS
SHAPE_HEADER_BYTES = 100
POLYGON_TYPE = 5
ID_WIDTH = 9

RECORD_TYPE = numpy.dtype(
    [
        ("number", ">i4"),
        ("word_count", ">i4"),
        ("shape_type", "<i4"),
        ("bounds", "<f8", 4),
        ("part_count", "<i4"),
        ("vertex_count", "<i4"),
        ("part_start", "<i4"),
        ("vertices", "<f8", (VERTEX_COUNT, 2)),
    ]
)
RECORD_WORD_COUNT = (RECORD_TYPE.itemsize - 8) // 2

random = numpy.random.default_rng(1)
crs = osr.SpatialReference()
crs.ImportFromEPSG(32637)


def encode_shape_header(record_bytes):
    word_count = (SHAPE_HEADER_BYTES + record_bytes * PARCEL_COUNT) // 2
    bounds = (WEST, SOUTH, WEST + EXTENT_METERS, SOUTH + EXTENT_METERS)
    return struct.pack(">i20xi", 9994, word_count) + struct.pack(
        "<ii4d32x", 1000, POLYGON_TYPE, *bounds
    )


def create_parcel_row(row):
    """Each parcel is a clockwise ring of uneven radius around the centre of its cell."""
    columns = numpy.arange(GRID_SIZE)
    angles = numpy.linspace(0, -2 * numpy.pi, VERTEX_COUNT)
    radii = random.uniform(0.4, 0.49, (GRID_SIZE, VERTEX_COUNT))
    x = WEST + (columns[:, None] + 0.5 + radii * numpy.cos(angles)) * CELL_METERS
    y = SOUTH + (row + 0.5 + radii * numpy.sin(angles)) * CELL_METERS
    vertices = numpy.stack([x, y], axis=2)
    vertices[:, -1] = vertices[:, 0]
    records = numpy.zeros(GRID_SIZE, RECORD_TYPE)
    records["number"] = row * GRID_SIZE + columns + 1
    records["word_count"] = RECORD_WORD_COUNT
    records["shape_type"] = POLYGON_TYPE
    records["bounds"] = numpy.hstack([vertices.min(axis=1), vertices.max(axis=1)])
    records["part_count"] = 1
    records["vertex_count"] = VERTEX_COUNT
    records["vertices"] = vertices
    return records


def write_parcels(directory):
    with open(directory / "parcels.shp", "wb") as file:
        file.write(encode_shape_header(RECORD_TYPE.itemsize))
        for row in range(GRID_SIZE):
            file.write(create_parcel_row(row).tobytes())
    offsets = (SHAPE_HEADER_BYTES + numpy.arange(PARCEL_COUNT) * RECORD_TYPE.itemsize) // 2
    index = numpy.column_stack([offsets, numpy.full(PARCEL_COUNT, RECORD_WORD_COUNT)])
    (directory / "parcels.shx").write_bytes(encode_shape_header(8) + index.astype(">i4").tobytes())
    table_header = struct.pack("<B3xIHH20x", 3, PARCEL_COUNT, 65, 1 + ID_WIDTH)
    field_header = struct.pack("<11sc4xBB14x", b"number", b"N", ID_WIDTH, 0)
    rows = "".join(f" {number + 1:{ID_WIDTH}}" for number in range(PARCEL_COUNT))
    (directory / "parcels.dbf").write_bytes(table_header + field_header + b"\r" + rows.encode())
    (directory / "parcels.prj").write_text(crs.ExportToWkt(["FORMAT=WKT1_ESRI"]))


def write_imagery(directory):
    """Every band is noise, but for the top left pixel, which is 7."""
    image = gdal.GetDriverByName("GTiff").Create(
        str(directory / "imagery.tif"), IMAGE_PIXELS, IMAGE_PIXELS, 3, options=["TILED=YES"]
    )
    pixel_meters = EXTENT_METERS / IMAGE_PIXELS
    image.SetGeoTransform([WEST, pixel_meters, 0, SOUTH + EXTENT_METERS, 0, -pixel_meters])
    image.SetSpatialRef(crs)
    for top in range(0, IMAGE_PIXELS, 256):
        strip = random.integers(96, 160, (3, min(256, IMAGE_PIXELS - top), IMAGE_PIXELS), numpy.uint8)
        if top == 0:
            strip[:, 0, 0] = 7
        image.WriteArray(strip, 0, top)
    image.FlushCache()


output_directory = Path(sys.argv[1])
write_parcels(output_directory)
write_imagery(output_directory)
