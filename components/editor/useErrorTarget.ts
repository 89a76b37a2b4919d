import { use, useEffect, useRef, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';

import { useEditorForm } from './EditorContext';
import { ScrollToViewContext } from './EditorLayout';

interface ErrorTarget {
  viewRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/** When a save is refused because of `path`, scrolls to `viewRef` and focuses `inputRef`. */
export function useErrorTarget(path: string): ErrorTarget {
  const { rejectedField } = useEditorForm();
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (rejectedField?.path !== path || !viewRef.current) return;
    inputRef.current?.focus();
    scrollToView(viewRef.current);
  }, [path, rejectedField, scrollToView]);

  return { viewRef, inputRef };
}
