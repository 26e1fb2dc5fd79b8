/** Starting points for new scripts. Each runs in any workspace that has a suitable layer. */
export const SCRIPT_TEMPLATES = {
  countFeatures: `import mensula

for layer in mensula.get_layers():
    print(layer.name, len(layer))
`,

  fieldStatistics: `import mensula

layer = mensula.get_layers()[0]
print(layer.name)

for name, kind in layer.fields.items():
    if kind not in ("int", "float"):
        continue
    values = [
        f[name] for f in layer
        if f[name] is not None
    ]
    if values:
        mean = sum(values) / len(values)
        print(name)
        print("  min", min(values))
        print("  max", max(values))
        print("  avg", round(mean, 2))
`,

  calculateArea: `import mensula

layer = [
    x for x in mensula.get_layers()
    if "polygon" in x.kinds
][0]
if "area_ha" not in layer.fields:
    layer.add_field("area_ha", float)

count = mensula.run_sql(f"""
    UPDATE "{layer.name}"
    SET area_ha = Area(geom, 'hectare')
""")
mensula.commit()
print(layer.name, count)
`,

  selectLargest: `import mensula

layer = [
    x for x in mensula.get_layers()
    if "polygon" in x.kinds
][0]
features = layer.filter(f"""fid IN (
    SELECT fid FROM "{layer.name}"
    ORDER BY ST_Area(geom) DESC
    LIMIT 10
)""")

layer.select(features)
mensula.zoom_to(features)
mensula.commit()
print(layer.name, len(features))
`,

  bufferZones: `import mensula

layer = mensula.get_layers()[0]

for meters in (100, 300):
    zones = mensula.buffer(
        layer.selection or layer,
        meters,
        dissolve=True,
        name=f"{layer.name}_{meters}",
    )
    print(zones.name)

mensula.commit()
`,

  pointGrid: `import mensula

SIZE = 10

layer = mensula.get_layers()[0]
x0, y0, x1, y1 = layer.bounds
grid = mensula.create_layer(
    "grid", {"code": str}, projection=layer
)

for row in range(SIZE):
    for column in range(SIZE):
        x = x0 + (x1 - x0) * (column + 0.5) / SIZE
        y = y1 - (y1 - y0) * (row + 0.5) / SIZE
        grid.add(
            {"type": "Point", "coordinates": [x, y]},
            {"code": f"{row + 1}-{column + 1}"},
        )

mensula.commit()
print(grid.name, len(grid))
`,
};

export type ScriptTemplateName = keyof typeof SCRIPT_TEMPLATES;

export const EMPTY_SCRIPT = 'import mensula\n\n';
