import { formatFileSize } from '../../../i18n/formatters'
import { i18n } from '../../../i18n/i18n'

/** Returns the string key under `prefix` for an error of the backup slice, and its values. */
export function describeError(prefix, { code, details = {} }) {
  const { requiredBytes = 0, freeBytes = 0, maxBytes = 0, ...otherDetails } = details
  return {
    key: i18n.exists(`${prefix}.${code}`) ? `${prefix}.${code}` : `${prefix}.unknown`,
    values: {
      ...otherDetails,
      required: formatFileSize(requiredBytes),
      free: formatFileSize(freeBytes),
      max: formatFileSize(maxBytes)
    }
  }
}
