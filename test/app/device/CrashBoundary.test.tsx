import { render, screen } from '@testing-library/react-native';
import CrashBoundary from '../../../src/components/shell/CrashBoundary';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));
jest.mock('../../../src/hooks/useStore', () => ({ useAppDispatch: jest.fn() }));
jest.mock('../../../src/store/api/api', () => ({}));
jest.mock('../../../src/components/kit/ActionButton', () => 'ActionButton');
jest.mock('../../../src/components/kit/Signpost', () => 'Signpost');

const renderError = new Error('render failed');

function ThrowingScreen() {
  throw renderError;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('passes a render error to onError once', () => {
  const onError = jest.fn();
  render(
    <CrashBoundary onError={onError}>
      <ThrowingScreen />
    </CrashBoundary>,
  );
  expect(onError.mock.calls).toEqual([[renderError]]);
});

it('renders the fallback when onError is absent', () => {
  render(
    <CrashBoundary>
      <ThrowingScreen />
    </CrashBoundary>,
  );
  expect(screen.root.props.title).toBe('common.crashTitle');
});
