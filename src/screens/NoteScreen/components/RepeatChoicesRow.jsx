import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { joinParts, listChoiceLabels, listEffectLabels } from '../../../i18n/entryText'
import { pickNoteChoices } from '../../../tools/noteValues'
import { Card, ListRow } from '../../../ui'

/** Copies the choices of `note`, and never its times or text. */
export function RepeatChoicesRow({ note }) {
  const { t } = useTranslation()
  const { setValue, trigger } = useFormContext()
  const description = joinParts([...listChoiceLabels(note), ...listEffectLabels(note)])

  function handlePress() {
    for (const [field, value] of Object.entries(pickNoteChoices(note))) setValue(field, value)
    trigger()
  }

  return (
    <Card isFlush>
      <ListRow
        aria-label={t('note.sameAsLastTime')}
        accessibilityHint={description}
        icon="history"
        iconColor="primary"
        title={t('note.sameAsLastTime')}
        titleVariant="control"
        titleColor="primary"
        description={description}
        trailing={null}
        onPress={handlePress}
      />
    </Card>
  )
}
