import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Path, Text } from 'react-native-svg'

import { FONTS, getLevelColor, useTheme } from '../../../styles'
import { MAX_LEVEL } from '../../../tools/levels'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const WIDTH = 300
const HEIGHT = 230
const CENTER = 150
const SWEEP_RADIANS = (240 * Math.PI) / 180
const LEVELS_PER_TICK = 2
const SCALE_LABELS = [0, 30, 60, 90, 120]

export const GAUGE_ASPECT_RATIO = WIDTH / HEIGHT

function getPoint(level, radius) {
  'worklet'
  const angle = (level / MAX_LEVEL - 0.5) * SWEEP_RADIANS
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) }
}

function createRadialPath(level, innerRadius, outerRadius) {
  'worklet'
  const inner = getPoint(level, innerRadius)
  const outer = getPoint(level, outerRadius)
  return `M${inner.x.toFixed(1)} ${inner.y.toFixed(1)}L${outer.x.toFixed(1)} ${outer.y.toFixed(1)}`
}

const TICK_PATHS = Array.from({ length: MAX_LEVEL / LEVELS_PER_TICK + 1 }, (_, index) =>
  createRadialPath(index * LEVELS_PER_TICK, 122, 142)
)

/** Every tick is drawn in its colour, and one animated grey path covers those above the level. */
export function Gauge({ level, heldLevel }) {
  const { colors } = useTheme()

  const unlitProps = useAnimatedProps(() => {
    const litTickCount = level.get() > 0 ? Math.floor(level.get() / LEVELS_PER_TICK) + 1 : 0
    return { d: `M0 0${TICK_PATHS.slice(litTickCount).join('')}` }
  })
  const peakProps = useAnimatedProps(() => ({ d: createRadialPath(heldLevel.get(), 117, 147) }))

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {TICK_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          stroke={getLevelColor(index * LEVELS_PER_TICK)}
          strokeWidth={4.4}
          strokeLinecap="round"
        />
      ))}
      <AnimatedPath
        animatedProps={unlitProps}
        stroke={colors.outline}
        strokeWidth={5.4}
        strokeLinecap="round"
      />
      <AnimatedPath
        animatedProps={peakProps}
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {SCALE_LABELS.map(labelLevel => (
        <Text
          key={labelLevel}
          {...getPoint(labelLevel, 101)}
          dy={4}
          textAnchor="middle"
          fontFamily={FONTS.regular}
          fontSize={12}
          fill={colors.secondaryText}
        >
          {labelLevel}
        </Text>
      ))}
    </Svg>
  )
}
