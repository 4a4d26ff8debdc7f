import './setUpUiLibraries'
import '../mocks/registerMocks'
