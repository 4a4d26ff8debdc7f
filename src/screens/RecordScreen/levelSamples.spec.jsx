import {
  advanceTime,
  launchOnDevice,
  prepareDevice,
  pressControls,
  setAppState
} from '../../../test/support/renderApp'

// React calls the DevTools hook after each commit. It must exist before the renderer loads.
jest.mock('react-test-renderer', () => {
  global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => global.onReactCommit?.(root),
    onCommitFiberUnmount() {}
  }
  return jest.requireActual('react-test-renderer')
})

/** The names of the components whose own state or subscriptions made them render in a commit. */
function listRenderRoots(fiber) {
  const previousFiber = fiber.alternate
  const performedWorkFlag = 1
  if (fiber.flags & performedWorkFlag) return [fiber.type.name]
  if (previousFiber?.child === fiber.child) return []
  const names = []
  for (let child = fiber.child; child; child = child.sibling) names.push(...listRenderRoots(child))
  return names
}

afterEach(() => {
  delete global.onReactCommit
})

/** Starts a recording whose level varies below its peak, and stops just after a timer tick. */
async function startVaryingRecording() {
  const device = await prepareDevice()
  device.microphone.getDbfs = index => -20 - index
  const app = await launchOnDevice(device)
  await pressControls('Start recording')
  await advanceTime(1100)
  return app
}

it('renders only the reading of the meter for a level sample', async () => {
  await startVaryingRecording()
  const componentNames = new Set()
  global.onReactCommit = root =>
    listRenderRoots(root.current).forEach(name => componentNames.add(name))

  await advanceTime(500)

  expect([...componentNames]).toEqual(['MeterReading'])
})

it('renders nothing while recording in the background', async () => {
  await startVaryingRecording()
  await setAppState('background')
  global.onReactCommit = jest.fn()

  await advanceTime(3000)

  expect(global.onReactCommit).not.toHaveBeenCalled()
})

it('dispatches no Redux action for a level sample', async () => {
  const { store } = await startVaryingRecording()
  const onAction = jest.fn()
  store.subscribe(onAction)

  await advanceTime(500)

  expect(onAction).not.toHaveBeenCalled()
})
