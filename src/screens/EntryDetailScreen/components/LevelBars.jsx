import { useMemo } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { useTheme } from '../../../styles'
import { MAX_LEVEL, downsampleLevels } from '../../../tools/levels'

const BAR_PITCH = 6
const BAR_WIDTH = 3.6
const BASELINE_Y = 74
const THUMB_RADIUS = 7

export const LEVEL_BARS_HEIGHT = BASELINE_Y + 2 * THUMB_RADIUS

/** One path for each bar that fits `width`. A short history repeats its levels to fill it. */
function createBarPaths(levels, width) {
  const barCount = Math.floor(width / BAR_PITCH)
  const maxima = downsampleLevels(levels, barCount)
  return Array.from({ length: barCount }, (_, index) => {
    const level = maxima[Math.floor((index * maxima.length) / barCount)] ?? 0
    const length = Math.max(1, (level / MAX_LEVEL) ** 1.5 * (BASELINE_Y - BAR_WIDTH))
    return `M${((index + 0.5) * width) / barCount} ${BASELINE_Y}v${-length}`
  })
}

/** `progress`, from 0 to 1, positions the playhead. */
export function LevelBars({ levels, width, progress }) {
  const { colors } = useTheme()
  const barPaths = useMemo(() => createBarPaths(levels, width), [levels, width])
  const playedCount = Math.round(progress * barPaths.length)
  const playheadX = Math.min(width - THUMB_RADIUS, Math.max(THUMB_RADIUS, progress * width))
  const barProps = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' }

  return (
    <Svg width={width} height={LEVEL_BARS_HEIGHT}>
      <Path d={barPaths.slice(0, playedCount).join('')} stroke={colors.primary} {...barProps} />
      <Path
        d={barPaths.slice(playedCount).join('')}
        stroke={colors.secondaryText}
        strokeOpacity={0.4}
        {...barProps}
      />
      <Path d={`M${playheadX} 0V${BASELINE_Y}`} stroke={colors.text} strokeWidth={2} />
      <Circle
        cx={playheadX}
        cy={BASELINE_Y + THUMB_RADIUS - 1}
        r={THUMB_RADIUS}
        fill={colors.text}
      />
    </Svg>
  )
}
