import { PortalProvider } from '@gorhom/portal';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { settingsChanged, settingsSlice } from '../../store/settingsSlice';
import { toastShown, toastsSlice } from '../../store/toastsSlice';
import { ToastHost } from './ToastHost';

// The icon font loads asynchronously, outside `act`.
jest.mock('../Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

function renderToastHost() {
  const store = configureStore({ reducer: combineSlices(settingsSlice, toastsSlice) });
  render(
    <Provider store={store}>
      <PortalProvider>
        <ToastHost />
      </PortalProvider>
    </Provider>,
  );
  return store;
}

function showUndoToast(store, message) {
  act(() => store.dispatch(toastShown({ message, undoAction: settingsChanged({ clickVol: 1 }) })));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function listVisibleMessages() {
  return screen.queryAllByText(/^[A-D]$/).map((text) => text.props.children);
}

test('each toast expires 5 seconds after it was shown', () => {
  const store = renderToastHost();
  showUndoToast(store, 'A');
  advanceTime(3000);
  showUndoToast(store, 'B');

  advanceTime(1999);
  expect(listVisibleMessages()).toEqual(['A', 'B']);
  advanceTime(1);
  expect(listVisibleMessages()).toEqual(['B']);
  advanceTime(3000);
  expect(listVisibleMessages()).toEqual([]);
});

test('a fourth toast hides the oldest until there is room', () => {
  const store = renderToastHost();
  ['A', 'B', 'C', 'D'].forEach((message) => showUndoToast(store, message));
  expect(listVisibleMessages()).toEqual(['B', 'C', 'D']);

  fireEvent.press(screen.getByRole('button', { name: 'Undo: D' }));

  expect(listVisibleMessages()).toEqual(['A', 'B', 'C']);
});

test.each([
  ['Undo', 1],
  ['Dismiss', 60],
])('%s closes the toast and leaves clickVol at %i', (buttonTitle, expectedVolume) => {
  const store = renderToastHost();
  showUndoToast(store, 'A');

  fireEvent.press(screen.getByRole('button', { name: `${buttonTitle}: A` }));

  expect(store.getState()).toMatchObject({ toasts: [], settings: { clickVol: expectedVolume } });
});
