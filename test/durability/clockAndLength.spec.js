import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'

import { listDaySummaries, listEntries } from '../../src/store/db/entriesView'
import { stopRecording, subscribeToLevels } from '../../src/store/capture'
import { HOUR_MS } from '../../src/tools/timestamps'
import { FORMATS, advanceTime, launchPhone } from './testPhone'

describe('time zones and the clock', () => {
  it.each(FORMATS)(
    'two %s recordings at 01:30:00 on 31 October 2027 in London give two files in order',
    async format => {
      setTimeZone('Europe/London')
      const phone = await launchPhone({ now: '2027-10-31T00:30:00Z' })
      await phone.record(format)
      jest.setSystemTime(new Date('2027-10-31T01:30:00Z'))
      await phone.record(format)

      const range = { fromDate: '2027-10-31', toDate: '2027-10-31' }
      const entries = await listEntries(phone.getServices().db, range)
      const extension = format.toLowerCase()
      expect(entries.map(({ recording }) => [recording.startedAt, recording.fileName])).toEqual([
        ['2027-10-31T01:30:00.000+01:00', `noise_2027-10-31_01-30-00.${extension}`],
        ['2027-10-31T01:30:00.000+00:00', `noise_2027-10-31_01-30-00_2.${extension}`]
      ])
      expect(phone.listFileNames()).toHaveLength(2)
    }
  )

  it('a recording at 00:30 on 10 July stays on 10 July after the zone changes', async () => {
    setTimeZone('Europe/London')
    const phone = await launchPhone({ now: '2027-07-09T23:30:00Z' })
    await phone.start('WAV')
    await advanceTime(2000)

    setTimeZone('America/Los_Angeles')
    await phone.launch()

    const range = { fromDate: '2027-07-01', toDate: '2027-07-31' }
    expect(await listDaySummaries(phone.getServices().db, range)).toEqual([
      { date: '2027-07-10', count: 1 }
    ])
    expect(phone.listRecordings()[0].endedAt).toBe('2027-07-10T00:30:02.000+01:00')
  })

  it.each([-HOUR_MS, HOUR_MS])(
    'a clock change of %i ms while recording does not alter the duration',
    async changeMs => {
      const phone = await launchPhone()
      await phone.start('WAV')
      await advanceTime(1000)
      jest.setSystemTime(Date.now() + changeMs)
      await advanceTime(1000)
      await phone.stop()

      expect(phone.listRecordings()).toMatchObject([
        { durationMs: 2000, endedAt: '2027-01-16T02:14:11.000+00:00' }
      ])
    }
  )
})

it.each(FORMATS)('a late 0 dBFS event during stop does not become the peak of %s', async format => {
  const phone = await launchPhone()
  await phone.start(format)
  await advanceTime(2000)

  phone.store.dispatch(stopRecording())
  phone.faults.emitEvent('recorder.addLevelListener', { dbfs: 0, elapsedMs: 2100 })
  await advanceTime()

  expect(phone.listRecordings()).toMatchObject([{ status: 'saved', peakLevel: 60 }])
})

describe('a long recording', () => {
  /** Emits the samples from `startMs` to `endMs` without writing their audio. */
  async function emitSilentSamples(phone, startMs, endMs) {
    for (let elapsedMs = startMs + 100; elapsedMs <= endMs; elapsedMs += 100) {
      phone.faults.emitEvent('recorder.addLevelListener', { dbfs: -160, elapsedMs })
    }
    await advanceTime()
  }

  function measureLiveHeapBytes() {
    setFlagsFromString('--expose-gc')
    const collectGarbage = runInNewContext('gc')
    collectGarbage()
    return process.memoryUsage().heapUsed
  }

  it.each([
    ['WAV', 6],
    ['AAC', 10],
    ['M4A', 10]
  ])('in %s saves itself at %i h', async (format, hours) => {
    const phone = await launchPhone()
    await phone.start(format)
    await advanceTime(2000)

    await emitSilentSamples(phone, hours * HOUR_MS - 200, hours * HOUR_MS - 100)
    expect(phone.getCapture().status).toBe('recording')
    await emitSilentSamples(phone, hours * HOUR_MS - 100, hours * HOUR_MS)

    expect(phone.listRecordings()).toMatchObject([{ interruptionReason: 'lengthLimit' }])
    expect(phone.store.getState().toasts[0].values.limit).toBe(`${hours} h`)
  })

  it('of 10 h uses constant memory', async () => {
    const phone = await launchPhone()
    phone.store.dispatch(subscribeToLevels(() => {}))
    await phone.start('AAC')
    await advanceTime(2000)

    const heapSizes = []
    for (let hour = 0; hour < 10; hour++) {
      await emitSilentSamples(phone, Math.max(2000, hour * HOUR_MS), (hour + 1) * HOUR_MS - 100)
      heapSizes.push(measureLiveHeapBytes())
    }

    // Keeping one number for each sample would add about 300 kB an hour.
    expect(heapSizes.at(-1) - Math.min(...heapSizes)).toBeLessThan(1_000_000)
    expect(phone.listRecordings()[0].levelHistory).toHaveLength(240)
  })
})
