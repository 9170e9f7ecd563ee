import { createContext, type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** The views of the enclosing `FormScreen` that show an error. */
export const InvalidViewsContext = createContext<Set<View> | null>(null);

/** Marks a field to which `FormScreen` scrolls while it is invalid. */
export function ErrorAnchor({ isInvalid, children }: PropsWithChildren<{ isInvalid: boolean }>) {
  const invalidViews = useContext(InvalidViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) {
      return undefined;
    }
    invalidViews?.add(view);
    return () => {
      invalidViews?.delete(view);
    };
  }, [invalidViews, isInvalid]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
