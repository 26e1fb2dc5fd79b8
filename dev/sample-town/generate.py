"""Regenerates dev/sample-data. It needs GDAL's Python bindings, NumPy and Shapely."""

import datetime
import random
from pathlib import Path

from shapely.geometry import Point
from shapely.ops import unary_union

import layout
import names
import relief
import writers

SEED = 37
OUTPUT_DIRECTORY = Path(__file__).resolve().parent.parent / "sample-data"
WELL_COUNT = 24
SCHOOL_COUNT = 6
STREET_STYLES = {"main": "PEN(c:#e9a23b,w:2px)", "local": "PEN(c:#cfc5b3,w:1px)"}
PARK_STYLE = "BRUSH(fc:#bfdfae);PEN(c:#a3cc90,w:1px)"
WATER_STYLE = "BRUSH(fc:#a5cdee);PEN(c:#7db2de,w:1px)"
# The share of a parcel's length and width that its building takes.
BUILDING_COVERAGE = {"apartments": 0.7, "commercial": 0.72, "public": 0.66, "houses": 0.46}


def create_named_record(name_pair, geometry, style, **fields):
    return {"name": name_pair[0], "name_en": name_pair[1], **fields, "geometry": geometry, "style": style}


def create_street_records(streets):
    remaining_names = {"main": iter(names.MAIN_STREETS), "local": iter(names.LOCAL_STREETS)}
    # Main streets come last, so that they are drawn on top.
    return [
        create_named_record(
            next(remaining_names[street.category]),
            street.line.simplify(0.2),
            STREET_STYLES[street.category],
            category=street.category,
            length_m=round(street.line.length),
        )
        for street in sorted(streets, key=lambda street: street.category == "main")
    ]


def find_district_index(face):
    if face.centroid.distance(Point(0, 0)) < layout.RING_RADII[-1]:
        return 0
    distances = [face.centroid.distance(Point(district[2])) for district in names.DISTRICTS[1:]]
    return 1 + distances.index(min(distances))


def find_park_names(block):
    if block.area < layout.MIN_BLOCK_AREA or block.buffer(-17).is_empty:
        return names.SMALL_PARK
    return next((park[:2] for park in names.PARKS if block.intersects(Point(park[2]))), None)


def choose_land_use(parcel, is_dense, generator):
    if not is_dense:
        return generator.choices(["houses", "vacant", "commercial"], [90, 7, 3])[0]
    is_central = parcel.centroid.distance(Point(0, 0)) < layout.RING_RADII[1]
    weights = [40, 40, 20] if is_central else [82, 11, 7]
    return generator.choices(["apartments", "commercial", "public"], weights)[0]


def create_parcel_record(parcel, cadastral_number, is_dense, street_records, generator):
    land_use = choose_land_use(parcel, is_dense, generator)
    center_distance = parcel.centroid.distance(Point(0, 0))
    density = (0.1 if land_use == "apartments" else 0.022) * 2 ** (1 - center_distance / 480)
    street = min(street_records, key=lambda record: record["geometry"].distance(parcel))
    house_number = 1 + round(street["geometry"].project(parcel.centroid) / 12)
    status = generator.choices(["done", "in progress", "planned"], [55, 20, 25])[0]
    survey_date = datetime.date(2024, 4, 1) + datetime.timedelta(days=generator.randrange(560))
    return {
        "cad_num": cadastral_number,
        "address": f"{house_number} {street['name_en']}",
        "land_use": land_use,
        "pop": 0 if land_use == "vacant" else round(parcel.area * density * generator.lognormvariate(0, 0.55)),
        "status": status,
        "area_m2": round(parcel.area, 1),
        "surveyed": survey_date.isoformat() if status == "done" else None,
        "geometry": parcel,
    }


def create_building_records(parcel_records, generator):
    records = []
    for parcel in parcel_records:
        coverage = BUILDING_COVERAGE.get(parcel["land_use"])
        footprint = coverage and layout.create_building(parcel["geometry"], coverage, generator)
        if footprint:
            floor_range = (3, 12) if parcel["land_use"] == "apartments" else (1, 3)
            records.append({
                "cad_num": parcel["cad_num"],
                "floors": generator.randint(*floor_range),
                "built": generator.randint(1890, 2022),
                "geometry": footprint,
            })
    return records


def create_district_records(faces, parcel_records):
    records = []
    for index, (russian_name, english_name, _, color) in enumerate(names.DISTRICTS):
        area = unary_union([face for face in faces if find_district_index(face) == index])
        population = sum(parcel["pop"] for parcel in parcel_records if area.contains(parcel["geometry"].centroid))
        style = f"BRUSH(fc:{color});PEN(c:#a58bb8,w:1px)"
        records.append(create_named_record((russian_name, english_name), area, style, pop=population))
    return records


def select_spread_parcels(parcel_records, count):
    """Selects parcels that are far from each other."""
    selected = [parcel_records[len(parcel_records) // 2]]
    while len(selected) < count:
        selected.append(max(
            parcel_records,
            key=lambda parcel: min(parcel["geometry"].distance(other["geometry"]) for other in selected),
        ))
    return selected


def create_well_records(parcel_records, generator):
    return [
        {
            "name": f"W-{index + 1:02}",
            "depth_m": round(generator.uniform(18, 95), 1),
            "yield_m3h": round(generator.uniform(1.5, 24), 1),
            "status": generator.choices(["active", "reserve", "sealed"], [70, 20, 10])[0],
            "geometry": parcel["geometry"].representative_point(),
        }
        for index, parcel in enumerate(select_spread_parcels(parcel_records, WELL_COUNT))
    ]


def create_school_records(parcel_records, generator):
    public_parcels = [parcel for parcel in parcel_records if parcel["land_use"] == "public"]
    return [
        {
            "name": f"Школа № {index + 1}",
            "name_en": f"School {index + 1}",
            "pupils": generator.randint(240, 1150),
            "geometry": parcel["geometry"].representative_point(),
        }
        for index, parcel in enumerate(select_spread_parcels(public_parcels, SCHOOL_COUNT))
    ]


def divide_faces(faces, carriageways, street_records, generator):
    """Returns the parcel records and the park records of the town's blocks."""
    parcel_records, park_records = [], []
    for face_index, face in enumerate(faces):
        for block in layout.get_parts(face.difference(carriageways).simplify(0.3), "Polygon"):
            park_names = find_park_names(block)
            if park_names:
                park_records.append(create_named_record(park_names, block, PARK_STYLE))
                continue
            is_dense = block.centroid.distance(Point(0, 0)) < generator.uniform(380, 760)
            quarter = f"50:57:{find_district_index(face) + 1:03}{face_index + 1:04}"
            for parcel in layout.split_block(block, 2700 if is_dense else 1500, generator):
                cadastral_number = f"{quarter}:{len(parcel_records) + 1}"
                parcel_records.append(
                    create_parcel_record(parcel, cadastral_number, is_dense, street_records, generator)
                )
    return parcel_records, park_records


def create_water_records(river, park_records):
    largest_parks = sorted(park_records, key=lambda park: -park["geometry"].area)
    return [create_named_record(names.RIVER, river, WATER_STYLE)] + [
        create_named_record(pond_names, layout.create_pond(park["geometry"].centroid, 42), WATER_STYLE)
        for pond_names, park in zip(names.PONDS, largest_parks)
    ]


def generate_town():
    generator = random.Random(SEED)
    river_axis = layout.create_river_axis()
    river = layout.create_river(river_axis)
    streets = layout.create_streets(river_axis)
    carriageways = layout.create_carriageways(streets)
    faces = layout.create_faces(streets, river_axis)
    street_records = create_street_records(streets)
    parcel_records, park_records = divide_faces(faces, carriageways, street_records, generator)
    water_records = create_water_records(river, park_records)
    banks = river_axis.buffer(layout.EMBANKMENT_DISTANCE - 7).difference(river).difference(carriageways)
    park_records.append(create_named_record(names.RIVERSIDE_PARK, banks.simplify(0.3), PARK_STYLE))

    for file_path in OUTPUT_DIRECTORY.iterdir():
        if file_path.suffix != ".md":
            file_path.unlink()
    writers.write_shapefile(OUTPUT_DIRECTORY / "parcels.shp", parcel_records)
    writers.write_shapefile(OUTPUT_DIRECTORY / "buildings.shp", create_building_records(parcel_records, generator))
    writers.write_shapefile(OUTPUT_DIRECTORY / "wells.shp", create_well_records(parcel_records, generator))
    writers.write_mapinfo_table(OUTPUT_DIRECTORY / "districts.tab", create_district_records(faces, parcel_records))
    writers.write_mapinfo_table(OUTPUT_DIRECTORY / "streets.tab", street_records)
    writers.write_mapinfo_table(OUTPUT_DIRECTORY / "parks.tab", park_records)
    writers.write_mapinfo_table(OUTPUT_DIRECTORY / "river.tab", water_records)
    writers.write_csv(OUTPUT_DIRECTORY / "schools.csv", create_school_records(parcel_records, generator))
    elevations = relief.create_elevations(river_axis, generator)
    writers.write_geotiff(OUTPUT_DIRECTORY / "relief.tif", elevations, relief.LEFT, relief.TOP, relief.CELL_SIZE)


if __name__ == "__main__":
    generate_town()
