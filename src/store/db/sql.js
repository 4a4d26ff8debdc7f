/** Returns `?, ?, ?` with one placeholder for each of `values`. */
export const createPlaceholders = values => values.map(() => '?').join(', ')

/** Returns the properties of `row` named in `columns`, each read from `prefix + column`. */
export function pickColumns(row, columns, prefix = '') {
  const picked = {}
  for (const column of columns) picked[column] = row[prefix + column]
  return picked
}
