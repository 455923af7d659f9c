import { RECORD_SCHEMAS } from '@leeward/domain/records/recordSchemas';

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function describeTable(collection, schema) {
  const columns = Object.keys(schema.shape).map((fieldName) => ({
    fieldName,
    columnName: toSnakeCase(fieldName),
    isInstant: fieldName.endsWith('At'),
  }));
  return { tableName: toSnakeCase(collection), columns };
}

/** The table of each collection. Its name and its columns are those of the schema in snake_case. */
export const RECORD_TABLES = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([collection, schema]) => [
    collection,
    describeTable(collection, schema),
  ]),
);

export function toRow(collection, record) {
  const row = {};
  for (const { fieldName, columnName } of RECORD_TABLES[collection].columns) {
    row[columnName] = record[fieldName];
  }
  return row;
}

/** Converts a row from `to_json`, which formats an instant with an offset in place of "Z". */
export function toRecord(collection, row) {
  const record = {};
  for (const { fieldName, columnName, isInstant } of RECORD_TABLES[collection].columns) {
    const value = row[columnName];
    record[fieldName] = isInstant && value !== null ? new Date(value).toISOString() : value;
  }
  return record;
}
