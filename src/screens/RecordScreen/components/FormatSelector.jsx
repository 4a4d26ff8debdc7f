import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectPreferences, setPreferences } from '../../../store/preferences'
import { useStyles } from '../../../styles'
import { Text, Touchable, VERTICAL_HIT_SLOP } from '../../../ui'

export function FormatSelector({ disabled }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { lastFormat, supportsAdts } = useSelector(selectPreferences)
  const formats = supportsAdts ? ['AAC', 'WAV', 'M4A'] : ['WAV', 'M4A']

  return (
    <View
      role="radiogroup"
      aria-label={t('record.format')}
      style={[styles.root, disabled && styles.disabled]}
    >
      {formats.map(format => (
        <Touchable
          key={format}
          role="radio"
          aria-label={format}
          aria-checked={format === lastFormat}
          disabled={disabled}
          hitSlop={VERTICAL_HIT_SLOP}
          onPress={() => dispatch(setPreferences({ lastFormat: format }))}
          style={[styles.option, format === lastFormat && styles.selected]}
        >
          <Text
            variant="control"
            color={format === lastFormat ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.5}
          >
            {format}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: {
      flexDirection: 'row',
      padding: spacing(0.5),
      borderRadius: radii.pill,
      backgroundColor: colors.surface
    },
    disabled: { opacity: 0.5 },
    option: {
      flex: 1,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill
    },
    selected: { backgroundColor: colors.primaryContainer }
  }
}
