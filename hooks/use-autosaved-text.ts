import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createTextSaver, type SaveText } from '@/lib/text-saver';

export interface AutosavedText {
  /** Spread these onto the text field. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    onFocus: () => void;
    onBlur: () => void;
  };
  hasUnsavedText: boolean;
  error: unknown;
  /** Saves the pending text now. It throws if that fails. */
  flush: () => Promise<void>;
}

/** Text that saves as it is typed. It follows `storedText` except while the user is editing. */
export function useAutosavedText(storedText: string, save: SaveText): AutosavedText {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const [saver] = useState(() =>
    createTextSaver((saveError, isSaved) => {
      setError(saveError);
      setHasUnsavedText(!isSaved);
    }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saver.flushInBackground);
    return () => {
      subscription.remove();
      saver.flushInBackground();
    };
  }, [saver]);

  if (typedText !== null && !isFocused && !hasUnsavedText) setTypedText(null);
  const value = typedText ?? storedText;

  function handleChangeText(text: string): void {
    setTypedText(text);
    setHasUnsavedText(true);
    saver.change({ shownText: value, text, save });
  }

  function handleBlur(): void {
    setIsFocused(false);
    saver.flushInBackground();
  }

  return {
    fieldProps: {
      value,
      onChangeText: handleChangeText,
      onFocus: () => setIsFocused(true),
      onBlur: handleBlur,
    },
    hasUnsavedText,
    error,
    flush: saver.flush,
  };
}
