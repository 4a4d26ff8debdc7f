import { Text } from './Text'

export function FieldError({ message }) {
  if (!message) return null
  return (
    <Text role="alert" variant="small" color="error">
      {message}
    </Text>
  )
}
