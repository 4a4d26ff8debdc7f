import { createInstance } from 'i18next'

import backup from './resources/en/backup.json'
import calendar from './resources/en/calendar.json'
import capture from './resources/en/capture.json'
import choices from './resources/en/choices.json'
import detail from './resources/en/detail.json'
import exportScreen from './resources/en/export.json'
import general from './resources/en/general.json'
import note from './resources/en/note.json'
import patterns from './resources/en/patterns.json'
import pdf from './resources/en/pdf.json'
import record from './resources/en/record.json'
import settings from './resources/en/settings.json'

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  initAsync: false,
  // No output is HTML, and user text must never be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
  resources: {
    en: {
      translation: {
        backup,
        calendar,
        capture,
        choices,
        detail,
        export: exportScreen,
        general,
        note,
        patterns,
        pdf,
        record,
        settings
      }
    }
  }
})
