import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, VERTICAL_HIT_SLOP } from './Touchable'

/** A one-tap choice or, without `isSelected`, a one-tap action. */
export function Chip({ label, isSelected, role = 'checkbox', ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={VERTICAL_HIT_SLOP}
      style={[styles.root, isSelected && styles.selected]}
      contentStyle={styles.content}
      {...props}
    >
      {isSelected && <Icon name="check" size={16} />}
      <Text variant={isSelected ? 'control' : 'body'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

function createStyles({ colors, radii, spacing, touchTargetSize }) {
  return {
    root: { borderRadius: radii.chip, borderWidth: 1, borderColor: colors.outline },
    selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing(0.5),
      minWidth: touchTargetSize,
      minHeight: 38,
      paddingHorizontal: spacing(1.5),
      paddingVertical: spacing(0.5)
    },
    label: { fontSize: 14.5, lineHeight: 20 }
  }
}
