import { useEffect } from 'react';

import { type SheetController, useSheet } from '../../shared/ui/sheet/useSheet';
import { useToast } from '../../shared/ui/toast/useToast';

/** `useSheet` that also hides the toast, whose Undo would cover the sheet but affect another dose. */
export function useDoseSheet(): SheetController {
  const { hideToast } = useToast();
  useEffect(() => hideToast(), [hideToast]);
  return useSheet();
}
