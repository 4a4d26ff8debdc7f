import { readLocale } from '../../src/services/locale'
import { createTestDevice } from '../support/testDevice'
import { describeContract } from './describeContract'

const IMPLEMENTATIONS = { createFake: device => device.locale, createAdapter: readLocale }

describeContract('locale', IMPLEMENTATIONS, setUp => {
  it("gives the phone's language, country and clock", () => {
    const locale = { languageTag: 'en-US', countryCode: 'CA', uses24HourClock: false }
    const device = Object.assign(createTestDevice(), { locale })
    expect(setUp(device).service).toEqual(locale)
  })
})
