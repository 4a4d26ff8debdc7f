import { useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, VERTICAL_HIT_SLOP } from './Touchable'

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error' }
}

/** Unlike Paper's Button, the label wraps at large text sizes. `isLarge` is a screen's main action. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLarge,
  isCompact,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { background, foreground } = VARIANT_COLORS[variant]
  const color = disabled ? 'secondaryText' : foreground
  const backgroundColor = background && colors[disabled ? 'raisedSurface' : background]

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={isCompact ? VERTICAL_HIT_SLOP : undefined}
      style={[styles.root, { backgroundColor }, style]}
      contentStyle={[
        styles.content,
        background && styles.filled,
        isLarge && styles.large,
        isCompact && styles.compact
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isLarge ? 'strong' : 'control'}
        color={color}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

function createStyles({ spacing, touchTargetSize }) {
  return {
    root: { borderRadius: 28, maxWidth: '100%' },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing(0.75),
      minWidth: touchTargetSize,
      minHeight: touchTargetSize,
      paddingHorizontal: spacing(1.5),
      paddingVertical: spacing(1)
    },
    filled: { paddingHorizontal: spacing(2.5) },
    compact: { minHeight: 40, paddingHorizontal: spacing(1.75) },
    large: { minHeight: 52 },
    label: { flexShrink: 1 }
  }
}
