"""Writes parcels.shp, zipped.zip, points.shp and imagery.tif into the directory argv[1]."""

import struct
import sys
import zipfile
from pathlib import Path

import numpy
from osgeo import gdal, osr

gdal.UseExceptions()

GRID_SIZE = 892
POINT_GRID_SIZE = 1000
VERTEX_COUNT = 36
CELL_METERS = 40
IMAGE_PIXELS = 12_900
WEST, SOUTH = 400_000, 6_150_000
EXTENT_METERS = GRID_SIZE * CELL_METERS
SHAPE_HEADER_BYTES = 100
INDEX_RECORD_BYTES = 8
POINT_TYPE = 1
POLYGON_TYPE = 5
ID_WIDTH = 9

RECORD_START = [("number", ">i4"), ("word_count", ">i4"), ("shape_type", "<i4")]
POINT_RECORD = numpy.dtype([*RECORD_START, ("x", "<f8"), ("y", "<f8")])
PARCEL_RECORD = numpy.dtype(
    [
        *RECORD_START,
        ("bounds", "<f8", 4),
        ("part_count", "<i4"),
        ("vertex_count", "<i4"),
        ("part_start", "<i4"),
        ("vertices", "<f8", (VERTEX_COUNT, 2)),
    ]
)

random = numpy.random.default_rng(1)
crs = osr.SpatialReference()
crs.ImportFromEPSG(32637)


def encode_shape_header(shape_type, content_bytes):
    word_count = (SHAPE_HEADER_BYTES + content_bytes) // 2
    bounds = (WEST, SOUTH, WEST + EXTENT_METERS, SOUTH + EXTENT_METERS)
    return struct.pack(">i20xi", 9994, word_count) + struct.pack(
        "<ii4d32x", 1000, shape_type, *bounds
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
    records = numpy.zeros(GRID_SIZE, PARCEL_RECORD)
    records["bounds"] = numpy.hstack([vertices.min(axis=1), vertices.max(axis=1)])
    records["part_count"] = 1
    records["vertex_count"] = VERTEX_COUNT
    records["vertices"] = vertices
    return records


def create_point_row(row):
    """Each point is at the centre of its cell."""
    cell_meters = EXTENT_METERS / POINT_GRID_SIZE
    records = numpy.zeros(POINT_GRID_SIZE, POINT_RECORD)
    records["x"] = WEST + (numpy.arange(POINT_GRID_SIZE) + 0.5) * cell_meters
    records["y"] = SOUTH + (row + 0.5) * cell_meters
    return records


def write_shapefile(path, shape_type, record_type, grid_size, create_row):
    count = grid_size**2
    word_count = (record_type.itemsize - 8) // 2
    with open(path, "wb") as file:
        file.write(encode_shape_header(shape_type, count * record_type.itemsize))
        for row in range(grid_size):
            records = create_row(row)
            records["number"] = row * grid_size + numpy.arange(grid_size) + 1
            records["word_count"] = word_count
            records["shape_type"] = shape_type
            file.write(records.tobytes())
    offsets = (SHAPE_HEADER_BYTES + numpy.arange(count) * record_type.itemsize) // 2
    index = numpy.column_stack([offsets, numpy.full(count, word_count)]).astype(">i4")
    index_header = encode_shape_header(shape_type, count * INDEX_RECORD_BYTES)
    path.with_suffix(".shx").write_bytes(index_header + index.tobytes())
    table_header = struct.pack("<B3xIHH20x", 3, count, 65, 1 + ID_WIDTH)
    field_header = struct.pack("<11sc4xBB14x", b"number", b"N", ID_WIDTH, 0)
    rows = "".join(f" {number + 1:{ID_WIDTH}}" for number in range(count))
    path.with_suffix(".dbf").write_bytes(table_header + field_header + b"\r" + rows.encode())
    path.with_suffix(".prj").write_text(crs.ExportToWkt(["FORMAT=WKT1_ESRI"]))


def write_zip(path, member_paths):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for member_path in member_paths:
            archive.write(member_path, member_path.name)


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
write_shapefile(
    output_directory / "parcels.shp", POLYGON_TYPE, PARCEL_RECORD, GRID_SIZE, create_parcel_row
)
write_shapefile(
    output_directory / "points.shp", POINT_TYPE, POINT_RECORD, POINT_GRID_SIZE, create_point_row
)
write_zip(output_directory / "zipped.zip", sorted(output_directory.glob("parcels.*")))
write_imagery(output_directory)
