// To save room, a record is stored as a row: an array of its fields, without their names. Its
// columns are an object that lists the fields in their stored order. Each column is a function that
// returns the field from what was stored, or undefined if that is not a possible value.
// Columns are not zod schemas, because a zod check for every field of every row slows the launch.
import { z } from 'zod/v3';

const LATEST_DATE_MS = 8.64e15;

export const text = (value) => (typeof value === 'string' && value !== '' ? value : undefined);
export const oneOf = (choices) => (value) => (choices.includes(value) ? value : undefined);
export const upTo = (most) => (value) =>
  Number.isInteger(value) && value >= 0 && value <= most ? value : undefined;
export const count = upTo(Number.MAX_SAFE_INTEGER);
export const moment = upTo(LATEST_DATE_MS);
export const flag = (value) => (value === 0 || value === 1 ? value === 1 : undefined);

/** Also reads a row that was stored before this column was added. */
export const orNull = (column) => (value) => ((value ?? null) === null ? null : column(value));

/** Throws if the record has a field with no column, which would otherwise be lost in silence. */
export function packRow(columns, record) {
  for (const name in record) {
    if (!(name in columns)) throw new Error(`"${name}" has no column, so it cannot be stored`);
  }
  return Object.keys(columns).map((name) => {
    const value = record[name] ?? null;
    return typeof value === 'boolean' ? Number(value) : value;
  });
}

/** Returns undefined if the row is damaged, so the caller can skip it and keep the others. */
export function unpackRow(columns, row) {
  if (!Array.isArray(row)) return undefined;
  const record = {};
  let position = 0;
  for (const name in columns) {
    record[name] = columns[name](row[position++]);
    if (record[name] === undefined) return undefined;
  }
  return record;
}

/** A zod schema that gives what `unpack` returns, and fails if that is undefined. */
export const unpackedBy = (unpack) =>
  z
    .unknown()
    .transform((value) => unpack(value))
    .refine((unpacked) => unpacked !== undefined);

/** A zod schema that turns a list of rows into records, and fails if any row is damaged. */
export const rowsOf = (columns) =>
  unpackedBy((rows) => {
    const records = Array.isArray(rows) ? rows.map((row) => unpackRow(columns, row)) : undefined;
    return records?.every(Boolean) ? records : undefined;
  });
