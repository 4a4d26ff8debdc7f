import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import { getLevelColor, useTheme } from '../../../styles'
import { MAX_LEVEL } from '../../../tools/levels'
import { WAVEFORM_SAMPLE_COUNT } from './useMeterValues'

const AnimatedPath = Animated.createAnimatedComponent(Path)

// The bars of each colour share one path, so a sample animates geometry and never a colour.
const LEVELS_PER_COLOR = 15
const COLOR_INDEXES = Array.from({ length: MAX_LEVEL / LEVELS_PER_COLOR + 1 }, (_, index) => index)

/** The last 5 s of levels, scrolling to the left. It fills its parent. */
export function Waveform({ recentLevels, scrollFraction }) {
  const { colors } = useTheme()
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const barPitch = width / WAVEFORM_SAMPLE_COUNT

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollFraction.get() * barPitch }]
  }))

  return (
    <View aria-hidden style={styles.root} onLayout={event => setLayout(event.nativeEvent.layout)}>
      <Animated.View style={scrollStyle}>
        <Svg width={width} height={height}>
          {COLOR_INDEXES.map(colorIndex => (
            <BarsOfColor key={colorIndex} {...{ colorIndex, recentLevels, barPitch, height }} />
          ))}
        </Svg>
      </Animated.View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="waveformFade">
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0.9} />
            <Stop offset={0.3} stopColor={colors.surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#waveformFade)" />
      </Svg>
    </View>
  )
}

function BarsOfColor({ colorIndex, recentLevels, barPitch, height }) {
  const barWidth = barPitch * 0.6

  const animatedProps = useAnimatedProps(() => {
    let d = 'M0 0'
    recentLevels.get().forEach((level, index) => {
      if (Math.round(level / LEVELS_PER_COLOR) !== colorIndex) return
      // Squaring separates the loud levels, where a nuisance is, from the background.
      const length = Math.max(0.1, (level / MAX_LEVEL) ** 2 * (height - barWidth))
      d += `M${(index + 0.5) * barPitch} ${(height - length) / 2}v${length}`
    })
    return { d }
  })

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={getLevelColor(colorIndex * LEVELS_PER_COLOR)}
      strokeWidth={barWidth}
      strokeLinecap="round"
    />
  )
}

const styles = StyleSheet.create({ root: { ...StyleSheet.absoluteFill, overflow: 'hidden' } })
