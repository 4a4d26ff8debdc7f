import { useEffect, useRef, useState } from 'react'

import { Chip } from './Chip'
import { ChipRow } from './ChipRow'

// Leaves part of the preceding chip visible, to show that the row has scrolled.
const REVEAL_MARGIN = 96

/**
 * A ChipRow of `options`, each `{ value, label }`. `role` is 'radio' or 'checkbox'. A selection that
 * the user did not just tap is scrolled into view.
 */
export function ChoiceChips({ label, options, selectedValues, role = 'radio', onPress }) {
  const rowRef = useRef(null)
  const wasTappedRef = useRef(false)
  const [rowWidth, setRowWidth] = useState(0)
  const [layouts, setLayouts] = useState({})
  const { x = 0, width = 0 } = layouts[selectedValues[0]] ?? {}

  // Zero until the selection is out of view, so the first layout never moves the row under a finger.
  const scrollX = rowWidth > 0 && x + width > rowWidth ? x - REVEAL_MARGIN : 0

  useEffect(() => {
    if (!wasTappedRef.current) rowRef.current.scrollTo({ x: scrollX, animated: false })
  }, [scrollX])

  function handlePress(value) {
    wasTappedRef.current = true
    onPress(value)
  }

  return (
    <ChipRow
      ref={rowRef}
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role={role}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => handlePress(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts(previous => ({ ...previous, [option.value]: layout }))
          }
        />
      ))}
    </ChipRow>
  )
}
