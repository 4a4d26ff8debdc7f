import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({ icon, label, color = 'text', iconSize, disabled, style, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.root, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  )
}

function createStyles({ radii, touchTargetSize }) {
  return {
    root: {
      width: touchTargetSize,
      height: touchTargetSize,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center'
    },
    disabled: { opacity: 0.38 }
  }
}
