import { act, renderHook } from '@testing-library/react-native';

import { useTypedText } from '@/components/ui/useTypedText';

describe('a field whose value arrives late', () => {
  function typeTwoLetters() {
    const hook = renderHook(useTypedText, { initialProps: '' });
    const [, recordEdit] = hook.result.current;
    act(() => recordEdit('a'));
    act(() => recordEdit('ab'));
    return hook;
  }

  it('keeps the newest edit when an earlier one arrives', () => {
    const { result, rerender } = typeTwoLetters();
    rerender('a');
    expect(result.current[0]).toBe('ab');
  });

  it('shows a value that was not typed', () => {
    const { result, rerender } = typeTwoLetters();
    rerender('example');
    expect(result.current[0]).toBe('example');
  });
});
