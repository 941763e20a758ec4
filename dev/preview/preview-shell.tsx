import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DevPanel } from './dev-panel';
import { usePreviewOptions } from './preview-options';

const MIN_FRAMED_WINDOW_WIDTH = 820;
const PHONE_FRAME_INSETS = { top: 54, bottom: 34 };

/** The safe-area library measures an element that is padded by `env(safe-area-inset-*)`. */
function SafeAreaOverride({ top, bottom }: typeof PHONE_FRAME_INSETS): ReactNode {
  return (
    <style>{`body > [style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important; }`}</style>
  );
}

/** Shows the app in a phone frame beside the panel, or alone in a phone-sized window. */
export function PreviewShell({ children }: PropsWithChildren): ReactNode {
  const { isPanelHidden, safeAreaInsets } = usePreviewOptions();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const insets = safeAreaInsets ?? (isFramed ? PHONE_FRAME_INSETS : null);

  return (
    <div className={isFramed ? 'preview framed' : 'preview full-window'}>
      {insets && <SafeAreaOverride {...insets} />}
      <div className="phone">{children}</div>
      {!isPanelHidden && (
        <div className="drawer">
          {!isFramed && (
            <button
              className="drawer-tab"
              aria-label="Simulator"
              aria-expanded={isDrawerOpen}
              onClick={() => setIsDrawerOpen(!isDrawerOpen)}
            />
          )}
          {(isFramed || isDrawerOpen) && <DevPanel />}
        </div>
      )}
    </div>
  );
}
