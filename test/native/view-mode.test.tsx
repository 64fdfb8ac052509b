import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useViewMode } from '../../app/src/features/wheel/view/view-mode';

async function renderUnderScreenReader() {
  jest
    .spyOn(AccessibilityInfo, 'isScreenReaderEnabled')
    .mockResolvedValue(true);
  const { result } = renderHook(useViewMode);
  await act(() => Promise.resolve());
  return result;
}

test('the list is the default view under a screen reader', async () => {
  const result = await renderUnderScreenReader();

  await waitFor(() => expect(result.current[0]).toBe('list'));
});

test('a screen reader user can still choose the wheel', async () => {
  const result = await renderUnderScreenReader();
  const [, setMode] = result.current;

  act(() => setMode('wheel'));

  expect(result.current[0]).toBe('wheel');
});
