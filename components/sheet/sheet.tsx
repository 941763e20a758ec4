import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { GAP } from '@/constants/theme';

import { SheetFrame, type SheetProps, useSheetContentPadding } from './sheet-frame';

/** A sheet that is as tall as its content, and scrolls if that exceeds the screen. */
export function Sheet({ children, ...frameProps }: SheetProps): ReactNode {
  const padding = useSheetContentPadding();
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...padding, gap: GAP }}
      >
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
