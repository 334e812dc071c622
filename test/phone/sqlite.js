const { Database } = require('node-sqlite3-wasm');

/** The calls of expo-sqlite that the app makes, on a real SQLite in memory. */
exports.openDatabaseSync = () => {
  const database = new Database();
  return {
    execSync: (sql) => database.exec(sql),
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, ...values) => database.run(sql, values.flat()),
    getFirstAsync: async (sql, ...values) => database.get(sql, values.flat()),
    getAllAsync: async (sql, ...values) => database.all(sql, values.flat()),
  };
};
