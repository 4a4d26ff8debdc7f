import { createFakeSharer } from '../../dev/fakes/fakeSharer'
import { createSharer } from '../../src/services/sharer'
import { describeContract } from './describeContract'

describeContract('sharer', { createFake: createFakeSharer, createAdapter: createSharer }, setUp => {
  it.each([
    ['a file with text', { paths: ['/app/documents/a.m4a'], message: 'Bass', subject: 'Noise' }],
    ['several files', { paths: ['/app/cache/diary.pdf', '/app/documents/a.wav'] }],
    ['text alone', { paths: [], message: 'Bass' }],
    ['a file whose name needs URL encoding', { paths: ['/app/cache/100% #1 café?.pdf'] }]
  ])('opens the share sheet with %s', (description, request) => {
    const { device, service } = setUp()
    service.share(request)
    expect(device.shareRequests).toEqual([request])
  })

  it('shares a file when the message is empty', () => {
    const { device, service } = setUp()
    service.share({ paths: ['/app/documents/a.m4a'], message: '' })
    expect(device.shareRequests).toMatchObject([{ paths: ['/app/documents/a.m4a'] }])
  })

  it('does not reject when the user cancels', async () => {
    const onRejected = jest.fn()
    setUp().service.share({ message: 'Bass' }).catch(onRejected)
    await new Promise(resolve => setImmediate(resolve))
    expect(onRejected).not.toHaveBeenCalled()
  })

  it('rejects an empty request', async () => {
    await expect(setUp().service.share({})).rejects.toThrow('paths and message are both empty')
  })
})
