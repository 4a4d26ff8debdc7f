import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDuration } from '../../../i18n/formatters'
import { selectIsCapturing } from '../../../store/capture'
import { useStyles } from '../../../styles'
import { Card, IconButton, Text } from '../../../ui'
import { usePlayback } from '../usePlayback'
import { SeekBar } from './SeekBar'

const SKIP_MS = 10_000

export function PlayerCard({ recording }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCapturing = useSelector(selectIsCapturing)
  const { isPlaying, positionMs, seek, togglePlayback } = usePlayback(recording)
  const [dragPositionMs, setDragPositionMs] = useState(null)
  const shownPositionMs = dragPositionMs ?? positionMs

  return (
    <Card style={styles.root}>
      <SeekBar
        levels={recording.levelHistory}
        durationMs={recording.durationMs}
        positionMs={shownPositionMs}
        onDrag={setDragPositionMs}
        onSeek={seek}
      />
      <View style={styles.times}>
        <Text variant="small" color="secondaryText">
          {formatDuration(shownPositionMs)}
        </Text>
        <Text variant="small" color="secondaryText">
          {formatDuration(recording.durationMs)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="rewind-10"
          iconSize={30}
          label={t('detail.player.back')}
          onPress={() => seek(positionMs - SKIP_MS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={32}
          color="onPrimary"
          label={t(isPlaying ? 'detail.player.pause' : 'detail.player.play')}
          disabled={isCapturing}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        <IconButton
          icon="fast-forward-10"
          iconSize={30}
          label={t('detail.player.forward')}
          onPress={() => seek(positionMs + SKIP_MS)}
        />
      </View>
      {isCapturing && (
        <Text variant="small" color="secondaryText" align="center" style={styles.explanation}>
          {t('detail.player.whileRecording')}
        </Text>
      )}
    </Card>
  )
}

function createStyles({ colors, spacing }) {
  return {
    root: { gap: 0 },
    times: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing(0.5) },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing(3)
    },
    playButton: { width: 60, height: 60, backgroundColor: colors.primary },
    explanation: { paddingTop: spacing(1.5) }
  }
}
