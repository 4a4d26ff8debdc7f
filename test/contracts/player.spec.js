import { createAdtsFile, createWavFile } from '../../dev/device/audioBytes'
import { createFakePlayer } from '../../dev/fakes/fakePlayer'
import { createPlayer } from '../../src/services/player'
import { describeContract } from './describeContract'

const PATH = '/app/documents/noise.wav'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describeContract('player', { createFake: createFakePlayer, createAdapter: createPlayer }, setUp => {
  let device, player, positions, onEnd

  beforeEach(() => {
    ;({ device, service: player } = setUp())
    device.disk.write(PATH, createWavFile({ durationMs: 2000 }))
    positions = []
    onEnd = jest.fn()
    player.addProgressListener(({ positionMs }) => positions.push(positionMs))
    player.addEndListener(onEnd)
  })

  it('reports progress from the requested position only', async () => {
    await player.play({ path: PATH, positionMs: 1000 })
    await jest.advanceTimersByTimeAsync(200)
    expect(positions).toEqual([1100, 1200])
  })

  it('continues from a seek', async () => {
    await player.play({ path: PATH, positionMs: 0 })
    await player.seek(1500)
    await jest.advanceTimersByTimeAsync(100)
    expect(positions).toEqual([1600])
  })

  it('reports the end once', async () => {
    await player.play({ path: PATH, positionMs: 0 })
    await jest.advanceTimersByTimeAsync(5000)
    expect(onEnd).toHaveBeenCalledTimes(1)
  })

  it('reports neither progress nor an end after a stop', async () => {
    await player.play({ path: PATH, positionMs: 0 })
    await player.stop()
    await jest.advanceTimersByTimeAsync(5000)
    expect(positions).toEqual([])
    expect(onEnd).not.toHaveBeenCalled()
  })

  it('stays silent when it is stopped while starting', async () => {
    await Promise.all([player.play({ path: PATH, positionMs: 0 }), player.stop()])
    expect(device.playback).toBeNull()
  })

  it('plays one file at a time', async () => {
    const otherPath = '/app/documents/noise.aac'
    device.disk.write(otherPath, createAdtsFile({ durationMs: 2000 }))
    await player.play({ path: PATH, positionMs: 1000 })
    await player.play({ path: otherPath, positionMs: 0 })
    await jest.advanceTimersByTimeAsync(100)
    expect([device.playback.path, positions]).toEqual([otherPath, [100]])
  })

  it('ignores a seek and a stop when idle', async () => {
    await player.seek(500)
    await player.stop()
    expect(device.playback).toBeNull()
  })

  it.each([
    ['an absent file', disk => disk.remove(PATH)],
    ['a file without audio', disk => disk.write(PATH, new Uint8Array(100))]
  ])('rejects %s', async (description, damageFile) => {
    damageFile(device.disk)
    await expect(player.play({ path: PATH, positionMs: 0 })).rejects.toMatchObject({
      code: 'playbackFailed'
    })
  })
})
