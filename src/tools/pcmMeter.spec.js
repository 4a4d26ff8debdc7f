import fc from 'fast-check'

import { createPcmMeter } from './pcmMeter'

const WINDOW_SAMPLE_COUNT = 4410

function createBytes(sampleCount, getSample) {
  const samples = Int16Array.from({ length: sampleCount }, (_, index) => getSample(index))
  return new Uint8Array(samples.buffer)
}

function measureChunks(statistic, chunks) {
  const values = []
  const meter = createPcmMeter({ statistic, onSample: dbfs => values.push(dbfs) })
  chunks.forEach(meter.pushBytes)
  return values
}

const halfScaleSine = createBytes(WINDOW_SAMPLE_COUNT, index =>
  Math.round(16384 * Math.sin((2 * Math.PI * index) / 98))
)

it('reads the peak of a half-scale sine as -6 dBFS', () => {
  expect(measureChunks('peak', [halfScaleSine])).toEqual([expect.closeTo(-6.02, 1)])
})

it('reads the RMS of a half-scale sine as -9 dBFS', () => {
  expect(measureChunks('rms', [halfScaleSine])).toEqual([expect.closeTo(-9.03, 1)])
})

it('reads the most negative sample as full scale', () => {
  const bytes = createBytes(WINDOW_SAMPLE_COUNT, index => (index === 7 ? -32768 : 0))
  expect(measureChunks('peak', [bytes])).toEqual([0])
})

it('rejects an unknown statistic', () => {
  expect(() => measureChunks('mean', [])).toThrow('statistic must be peak or rms, not mean')
})

describe.each(['peak', 'rms'])('%s', statistic => {
  const silence = new Uint8Array(WINDOW_SAMPLE_COUNT * 2)

  it('reads digital silence after a loud window as -160', () => {
    expect(measureChunks(statistic, [halfScaleSine, silence])[1]).toBe(-160)
  })

  it('emits nothing for an incomplete window', () => {
    expect(measureChunks(statistic, [silence.subarray(1)])).toEqual([])
  })

  it('gives the same values wherever the chunks are split', () => {
    const bytes = createBytes(WINDOW_SAMPLE_COUNT * 3, index => (index * 7919) % (index + 1))
    const expectedValues = measureChunks(statistic, [bytes])

    fc.assert(
      fc.property(fc.array(fc.nat(bytes.length)), splitOffsets => {
        const starts = [0, ...splitOffsets].sort((first, second) => first - second)
        const chunks = starts.map((start, index) => bytes.subarray(start, starts[index + 1]))
        expect(measureChunks(statistic, chunks)).toEqual(expectedValues)
      }),
      { seed: 1 }
    )
  })
})
