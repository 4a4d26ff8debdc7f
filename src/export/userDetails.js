import { z } from 'zod'

// The fields of the `userDetails` diary setting, in the order of the form. The PDF prints the first
// three on the left and the rest on the right. Labels are the `export.details.labels` strings.
export const USER_DETAIL_FIELDS = [
  'name',
  'address',
  'contact',
  'noiseSource',
  'caseReference',
  'recipient'
]

export const MAX_USER_DETAIL_LENGTH = 300

export const userDetailsSchema = z.object(
  Object.fromEntries(
    USER_DETAIL_FIELDS.map(field => [field, z.string().trim().max(MAX_USER_DETAIL_LENGTH)])
  )
)
