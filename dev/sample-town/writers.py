"""Writes the town's datasets with GDAL."""

import csv

from osgeo import gdal, ogr, osr
from shapely import affinity

UTM_37N = 32637
WGS84 = 4326
# The central square, at 55.1 N 38.75 E.
ORIGIN = (484049, 6105949)
# A fixed date in the DBF header keeps the output reproducible.
DBF_DATE = "2025-01-01"
TAB_BOUNDS = "38,54,40,56"

gdal.UseExceptions()


def create_reference_system(epsg_code):
    reference_system = osr.SpatialReference()
    reference_system.ImportFromEPSG(epsg_code)
    reference_system.SetAxisMappingStrategy(osr.OAMS_TRADITIONAL_GIS_ORDER)
    return reference_system


def convert_geometry(town_geometry, epsg_code):
    geometry = ogr.CreateGeometryFromWkb(affinity.translate(town_geometry, *ORIGIN).wkb)
    geometry.AssignSpatialReference(create_reference_system(UTM_37N))
    geometry.TransformTo(create_reference_system(epsg_code))
    return geometry


def create_field(name, values):
    if name == "surveyed":
        return ogr.FieldDefn(name, ogr.OFTDate)
    if isinstance(values[0], str):
        field = ogr.FieldDefn(name, ogr.OFTString)
        field.SetWidth(max(len(value) for value in values) + 8)
    elif isinstance(values[0], float):
        field = ogr.FieldDefn(name, ogr.OFTReal)
        field.SetWidth(12)
        field.SetPrecision(1)
    else:
        field = ogr.FieldDefn(name, ogr.OFTInteger)
    return field


def write_layer(file_path, driver_name, epsg_code, options, records):
    """Writes `records`: dictionaries of field values, a `geometry` and an optional `style`."""
    dataset = ogr.GetDriverByName(driver_name).CreateDataSource(str(file_path))
    layer = dataset.CreateLayer(file_path.stem, create_reference_system(epsg_code), options=options)
    field_names = [name for name in records[0] if name not in ("geometry", "style")]
    for name in field_names:
        layer.CreateField(create_field(name, [record[name] for record in records]))
    for record in records:
        feature = ogr.Feature(layer.GetLayerDefn())
        for name in field_names:
            if record[name] is not None:
                feature.SetField(name, record[name])
        feature.SetGeometry(convert_geometry(record["geometry"], epsg_code))
        if "style" in record:
            feature.SetStyleString(record["style"])
        layer.CreateFeature(feature)


def write_shapefile(file_path, records):
    options = ["ENCODING=UTF-8", f"DBF_DATE_LAST_UPDATE={DBF_DATE}"]
    write_layer(file_path, "ESRI Shapefile", UTM_37N, options, records)


def write_mapinfo_table(file_path, records):
    write_layer(file_path, "MapInfo File", WGS84, ["ENCODING=CP1251", f"BOUNDS={TAB_BOUNDS}"], records)


def write_csv(file_path, records):
    field_names = [name for name in records[0] if name != "geometry"]
    with open(file_path, "w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(field_names + ["lon", "lat"])
        for record in records:
            point = convert_geometry(record["geometry"], WGS84)
            coordinates = [f"{point.GetX():.6f}", f"{point.GetY():.6f}"]
            writer.writerow([record[name] for name in field_names] + coordinates)


def write_geotiff(file_path, elevations, left, top, cell_size):
    row_count, column_count = elevations.shape
    options = ["COMPRESS=DEFLATE", "PREDICTOR=3"]
    dataset = gdal.GetDriverByName("GTiff").Create(
        str(file_path), column_count, row_count, 1, gdal.GDT_Float32, options
    )
    dataset.SetGeoTransform((ORIGIN[0] + left, cell_size, 0, ORIGIN[1] + top, 0, -cell_size))
    dataset.SetSpatialRef(create_reference_system(UTM_37N))
    dataset.GetRasterBand(1).WriteArray(elevations)
