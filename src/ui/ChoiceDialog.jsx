import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { Dialog } from './Dialog'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** One of `options`, each `{ value, label }`. A tap calls `onSelect(value)` and then `onDismiss`. */
export function ChoiceDialog({ title, message, options, value, onSelect, onDismiss }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  function handlePress(selectedValue) {
    onSelect(selectedValue)
    onDismiss()
  }

  return (
    <Dialog
      title={title}
      message={message}
      actions={[{ label: t('general.cancel'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(option => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={
              option.value === value ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" color="secondaryText" />
              )
            }
            onPress={() => handlePress(option.value)}
          />
        ))}
      </View>
    </Dialog>
  )
}

function createStyles({ spacing }) {
  return { options: { marginHorizontal: -spacing(2) } }
}
