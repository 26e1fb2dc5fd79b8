import {importGeoJson, openHeadlessApp} from '../../dev/headless';
import {attachPython} from '../../dev/headless/attachPython';
import {selectRows} from '../../src/model/protocol/sql';
import {PYTHON_REFERENCE} from '../../src/model/scripts/reference';
import {SCRIPT_TEMPLATES} from '../../src/model/scripts/templates';
import {mapViewStore} from '../../src/stores/map/mapViewStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {importSampleFiles, readExamples, runPython} from './scriptFixture';

const createWell = (x, name, depth) => ({
  geometry: {type: 'Point', coordinates: [x, 6e6]},
  properties: {Имя: name, depth},
});
const PREAMBLE = 'import mensula\nwells = mensula.get_layer("wells")\n';

let app;
let context;

const runCode = (code: string) => runPython(context, PREAMBLE + code);
const getWorkspace = () => context.getState(workspaceStore);
const queryRows = async sql => (await context.engine.call(selectRows, {sql, limit: 100})).rows;

async function undoAll(): Promise<void> {
  while (getWorkspace().canUndo) {
    await getWorkspace().undo();
  }
  context.getState(selectionStore).clear();
}

beforeAll(async () => {
  app = await openHeadlessApp();
  await attachPython(app.browser, app.context);
});

afterAll(() => app.close());

describe('the mensula module', () => {
  beforeAll(async () => {
    context = await app.createWorkspace();
    const wells = [
      createWell(500000, 'Первый', 10),
      createWell(501000, 'Второй', 20),
      createWell(502000, null, 30),
    ];
    await importGeoJson(context, 'wells', wells, 32637);
  });

  afterEach(undoAll);

  test('Run twice runs a script once', async () => {
    const code = 'for well in wells:\n    well["depth"] += 1\nmensula.commit()';

    await Promise.all([runCode(code), runCode(code)]);

    expect(await queryRows('SELECT depth FROM wells')).toEqual([[11], [21], [31]]);
  });

  test('assigning a value gives the same value or error as `update`', async () => {
    const {text} = await runCode(`
fields = {"c": str, "i": int, "f": float, "l": bool, "d": "date"}
values = [None, True, 7, 2**60, 0.5, 4.0, float("nan"), "", "я", str(2**60), "2020-02-29", []]
layer = mensula.create_layer("values", fields)

def describe_outcome(assign, name, value):
    feature = layer.get_feature(layer.add(None))
    try:
        assign(feature, name, value)
    except Exception as error:
        return repr(error)
    return repr([dict(item.properties) for item in (feature, layer.get_feature(feature.id))])

def update(feature, name, value):
    layer.update(feature, {name: value})

print([
    (name, value) for name in [*fields, "C", "missing"] for value in values
    if describe_outcome(mensula.Feature.__setitem__, name, value)
    != describe_outcome(update, name, value)
])`);

    expect(text).toBe('[]');
  });

  test.each([
    [
      'describes a layer',
      'print(len(wells), wells.epsg, wells.fields)',
      "3 32637 {'Имя': 'char', 'depth': 'int'}",
    ],
    ['reads fields', 'print([well["имя"] for well in wells])', "['Первый', 'Второй', None]"],
    [
      'filters with a parameter',
      'print([well.id for well in wells.filter("Имя LIKE ?", ["втор%"])])',
      '[2]',
    ],
    [
      'has __geo_interface__',
      'print(wells.__geo_interface__["features"][0]["geometry"]["coordinates"])',
      '[500000, 6000000]',
    ],
    [
      'keeps a parameter as text',
      `print(mensula.run_sql("SELECT :a AS a", {"a": "'; --"})[0]["a"])`,
      "'; --",
    ],
    [
      'sees its own edits in SQL',
      'wells.delete(1)\nwells.update(2, {"depth": 5})\nprint(mensula.run_sql("SELECT sum(depth) FROM wells"))',
      '[(35,)]',
    ],
    [
      'sees its own UPDATE',
      'mensula.run_sql("UPDATE wells SET depth = 1")\nprint(wells.get_feature(3)["depth"])',
      '1',
    ],
    [
      'keeps 64-bit integers',
      'wells.update(1, {"depth": 2**62 + 1})\nprint(wells.get_feature(1)["depth"] - 2**62)',
      '1',
    ],
    [
      'reads back an assigned 64-bit integer',
      'well = wells.get_feature(1)\nwell["depth"] = 2**62 + 1\nprint(well["depth"] - 2**62)',
      '1',
    ],
    [
      'stores a datetime',
      'from datetime import datetime\nwells.add_field("at", datetime)\nwells.update(1, {"at": datetime(2026, 5, 1, 9, 30, 5, 250999)})\nprint(wells.get_feature(1)["at"])',
      '2026-05-01T09:30:05.250999',
    ],
    [
      'reads a geometry that is too large for a page',
      `roads = mensula.create_layer("roads")
line = {"type": "LineString", "coordinates": [[0, 0], [1, 1]] * 250_001}
roads.add(line)
print(len(next(iter(roads)).geometry["coordinates"]))`,
      '500002',
    ],
    [
      'keeps the geometry of a deleted feature',
      'well = wells.get_feature(1)\nwells.delete(well)\nprint(well.geometry["type"])',
      'Point',
    ],
    [
      'reprojects a copied feature',
      'copy = mensula.create_layer("copy", projection=4326)\ncopy.add(wells.get_feature(1))\nprint(round(copy.bounds[0], 6))',
      '39',
    ],
    [
      'buffers features',
      'mensula.buffer(wells.filter("depth > 10"), 100, name="zones")\nprint(mensula.run_sql("SELECT round(ST_Area(geom) / 100) FROM zones"))',
      '[(314,), (314,)]',
    ],
  ])('%s', async (_title, code, text) => {
    expect(await runCode(code)).toMatchObject({error: null, text});
  });

  test.each([
    ['wells.update(9, {"depth": 1})', 'scriptFeatureNotFound'],
    ['wells.add(None, {"deep": 1})', 'fieldNotFound'],
    ['wells.add(None, {"depth": "deep"})', 'sqlValueMismatch'],
    ['wells.add({"type": "Circle", "coordinates": [1, 2]})', 'scriptInvalidGeometry'],
    ['mensula.run_sql("DROP TABLE wells")', 'sqlStatementRefused'],
  ])('%s fails on its own line with %s', async (code, expectedCode) => {
    expect((await runCode(code)).error).toMatchObject({line: 3, cause: {code: expectedCode}});
  });

  test('an error in a function names the line in that function', async () => {
    const {error} = await runCode('def divide():\n    return 1 / 0\ndivide()');
    expect(error).toEqual({line: 4, message: 'ZeroDivisionError: division by zero', cause: null});
  });

  test('a syntax error names its line', async () => {
    expect((await runCode('\nif wells\n    pass')).error).toMatchObject({
      line: 4,
      message: "SyntaxError: expected ':'",
    });
  });

  test('variables do not outlive their run', async () => {
    await runCode('total = 1');
    expect((await runCode('print(total)')).error.message).toMatch(/^NameError/);
  });

  test('without commit the workspace is unchanged', async () => {
    const {hasDroppedChanges} = await runCode(
      'wells.delete(1)\nwells.select([2])\nmensula.create_layer("new")',
    );

    expect(hasDroppedChanges).toBe(true);
    expect(getWorkspace().layers).toMatchObject([{featureCount: 3}]);
    expect(context.getState(selectionStore).selection).toEqual({});
  });

  test('changes after the last commit are dropped, and those before it survive an error', async () => {
    await runCode('wells.delete(1)\nmensula.commit()\nwells.delete(2)\nraise ValueError()');
    expect(await queryRows('SELECT fid FROM wells')).toEqual([[2], [3]]);
  });

  const MIXED_EDITS = `wells.add_field("ok", bool)
for well in wells:
    well["ok"] = well["depth"] > 10
mensula.commit()
copy = mensula.create_query_layer("copy", "SELECT * FROM wells WHERE ok")
copy.update(copy.add(None, {"depth": 1}), {"ok": False})
mensula.commit()`;

  test('committed fields, layers and features are saved', async () => {
    await runCode(MIXED_EDITS);
    expect(await queryRows('SELECT depth, ok, ST_X(geom) FROM copy')).toEqual([
      [20, true, 501000],
      [30, true, 502000],
      [1, false, null],
    ]);
  });

  test('all commits of a run are one undo step', async () => {
    await runCode(MIXED_EDITS);
    await getWorkspace().undo();
    expect(getWorkspace().layers.map(layer => layer.fields.length)).toEqual([2]);
  });

  /** 6 MB of rows, which is more than the app holds as text. */
  const LARGE_INSERT = `notes = mensula.create_layer("notes")
notes.add_field("body", str)
for index in range(60):
    notes.add({"type": "Point", "coordinates": [index, 1]}, {"body": "x" * 100_000})
`;

  test('a large insert is saved whole', async () => {
    await runCode(`${LARGE_INSERT}mensula.commit()`);
    expect(
      await queryRows('SELECT count(*), sum(length(body)), sum(ST_X(geom)) FROM notes'),
    ).toEqual([[60, 6_000_000, 1770]]);
  });

  test('a large insert gives its layer the bounds of all features', async () => {
    await runCode(`${LARGE_INSERT}mensula.commit()`);
    expect(getWorkspace().layers[0].bounds).toEqual([0, 1, 59, 1]);
  });

  test('of two large updates of a feature, the later one is saved', async () => {
    await runCode(`${LARGE_INSERT}for letter in "yz":
    for feature_id in range(1, 23):
        notes.update(feature_id, {"body": letter * 100_000})
mensula.commit()`);
    expect(await queryRows("SELECT count(*) FROM notes WHERE substr(body, 1, 1) = 'z'")).toEqual([
      [22],
    ]);
  });

  test('a large insert leaves no staging table', async () => {
    await runCode(`${LARGE_INSERT}mensula.commit()`);
    expect(
      await context.repository.database.execute(
        "SELECT name FROM sqlite_master WHERE name GLOB 'staging_*'",
      ),
    ).toEqual([]);
  });

  test('a committed selection is shared with the app', async () => {
    await runCode('wells.select(wells.filter("depth > 10"))\nmensula.commit()');
    expect(await queryRows('SELECT fid FROM Selection')).toEqual([[2], [3]]);
  });

  test('a committed view moves the map', async () => {
    await runCode('mensula.set_view(500100, 6000200, 2000)\nmensula.commit()');

    expect(context.getState(mapViewStore).view).toMatchObject({centerX: 500100, centerY: 6000200});
    expect((await runCode('print(round(mensula.get_view().scale))')).text).toBe('2000');
  });

  test('the in-app reference lists exactly the public names', async () => {
    const {text} = await runCode(`import json
list_public = lambda owner: sorted(name for name in dir(owner) if name[0].islower())
functions = sorted(name for name in mensula.__all__ if name[0].islower())
print(json.dumps([functions, list_public(mensula.Layer), list_public(mensula.Feature)]))`);
    expect(JSON.parse(text)).toEqual(
      Object.values(PYTHON_REFERENCE).map(entries => Object.keys(entries).sort()),
    );
  });
});

describe('in the sample town', () => {
  beforeAll(async () => {
    context = await app.createWorkspace();
    await importSampleFiles(context, ['parcels.shp', 'districts.tab', 'wells.shp']);
  });

  afterEach(undoAll);

  test.each(Object.keys(SCRIPT_TEMPLATES))('the template %s runs and prints', async name => {
    expect(await runPython(context, SCRIPT_TEMPLATES[name])).toMatchObject({
      error: null,
      text: expect.stringMatching(/./),
      hasDroppedChanges: false,
    });
  });

  test.each(readExamples('python.md', 'python'))('example %# of the manual runs', async code => {
    expect((await runPython(context, code)).error).toBeNull();
  });
});
