import {open} from 'react-native-nitro-sqlite';
import type {DatabaseService, SqlRow} from '../services/database';

export const database: DatabaseService = {
  async open(path) {
    // Connections are keyed by `name` alone, so it holds the whole relative path.
    const connection = open({name: path});
    let lastStatement: Promise<unknown> = Promise.resolve();
    return {
      async execute(sql, parameters) {
        const statement = connection.executeAsync<SqlRow>(sql, parameters);
        lastStatement = statement;
        return (await statement).rows._array;
      },
      async close() {
        // `close` throws while a statement is queued; its caller receives that statement's error.
        await Promise.allSettled([lastStatement]);
        connection.close();
      },
    };
  },
};
