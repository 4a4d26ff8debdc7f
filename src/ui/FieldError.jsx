import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export function FieldError({ message }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="small" color="error">
      {message}
    </Text>
  )
}
