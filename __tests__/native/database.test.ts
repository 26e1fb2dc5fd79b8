import {sqlite} from './libraryMocks';
import {database} from '../../src/native/database';

const connection = {executeAsync: jest.fn(), close: jest.fn()};

beforeEach(() => sqlite.open.mockReturnValue(connection));

test('names a connection by its whole path, so that equal file names do not collide', async () => {
  await database.open('workspaces/a/data.db');
  expect(sqlite.open).toHaveBeenCalledWith({name: 'workspaces/a/data.db'});
});

test('returns the rows of an asynchronous statement', async () => {
  connection.executeAsync.mockResolvedValue({rows: {_array: [{value: 7}]}});
  const rows = await (await database.open('a.db')).execute('SELECT ? AS value', [7]);
  expect(connection.executeAsync).toHaveBeenCalledWith('SELECT ? AS value', [7]);
  expect(rows).toEqual([{value: 7}]);
});

test('closes only after the queued statement has ended', async () => {
  const events: string[] = [];
  connection.executeAsync.mockImplementation(async () => {
    await new Promise(resolve => setImmediate(resolve));
    events.push('executed');
    return {rows: {_array: []}};
  });
  connection.close.mockImplementation(() => events.push('closed'));
  const openedConnection = await database.open('a.db');
  await Promise.all([openedConnection.execute('VACUUM'), openedConnection.close()]);
  expect(events).toEqual(['executed', 'closed']);
});
