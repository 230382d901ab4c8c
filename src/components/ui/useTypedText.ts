import { useState } from 'react';

/**
 * The text for a controlled input, and a function that records each edit. A sheet's portal delivers
 * `value` one commit late, and until then React Native would revert the edit and move the cursor.
 */
export function useTypedText(value: string): [string, (text: string) => void] {
  // Edits that have not come back as `value` yet, oldest first.
  const [pendingTexts, setPendingTexts] = useState<readonly string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    const pendingIndex = pendingTexts.indexOf(value);
    setPendingTexts(pendingIndex === -1 ? [] : pendingTexts.slice(pendingIndex + 1));
    setPreviousValue(value);
  }

  function recordEdit(text: string): void {
    setPendingTexts((texts) => [...texts, text]);
  }

  return [pendingTexts.at(-1) ?? value, recordEdit];
}
