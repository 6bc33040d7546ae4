/** A value for a jsonb column. The driver would send an array as a PostgreSQL array. */
export const toJson = (value) => JSON.stringify(value);
