import { selectEntries } from './entriesView'
import { createPlaceholders } from './sql'

/** `instr` has no wildcards, so `%`, `_` and quotes in a term are literal. */
function createTermCondition({ text, choiceKeys: { effectTags, ...singleChoiceKeys } }) {
  const alternatives = [
    'instr(notes.searchText, ?)',
    ...effectTags.map(() => 'instr(notes.effectTags, ?)'),
    ...Object.entries(singleChoiceKeys).map(
      ([column, keys]) => `notes.${column} IN (${createPlaceholders(keys)})`
    )
  ]
  return {
    sql: `(${alternatives.join(' OR ')})`,
    parameters: [
      text,
      ...effectTags.map(key => JSON.stringify(key)),
      ...Object.values(singleChoiceKeys).flat()
    ]
  }
}

/**
 * Resolves to the newest `limit` entries that match every term. A term is `{ text, choiceKeys }`:
 * folded text, and for each choice field the keys whose label contains that text.
 */
export function selectMatchingEntries(db, terms, limit) {
  const conditions = terms.map(createTermCondition)
  return selectEntries(
    db,
    `WHERE NOT isInProgress AND ${conditions.map(({ sql }) => sql).join(' AND ')}
      ORDER BY entries.startedAtMs DESC LIMIT ?`,
    [...conditions.flatMap(({ parameters }) => parameters), limit]
  )
}
