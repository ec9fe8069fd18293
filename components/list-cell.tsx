import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's container of one row. A layout event can arrive after a search has removed its row,
 * and FlashList's handler then throws "not enough layouts". So events go only to the handler of
 * the row that the cell holds now.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
