import type { ReactNode } from 'react';

import { OptionCheckbox, OptionSelect, ScaleErrorSlider } from './option-controls';

const SCENE_CHOICES = {
  cm_mat: 'Five pieces, cm mat',
  inch_mat: 'Skirt panel, inch mat',
  tissue: 'Tissue, cm mat',
  dark_table: 'Bodice, dark table',
  dark_fabric: 'Fabric, light table',
  rectangle: '200 × 300 mm card',
  a4_sheet: 'Pieces and A4 sheet',
  empty: 'Empty table',
  cut_off: 'Cut-off piece',
};
const AR_CHOICES = {
  supported: 'Supported',
  unsupported: 'Unsupported',
  never_starts: 'Never starts',
  no_plane: 'Finds no table',
  no_still: 'Still fails',
};
const TRACKING_CHOICES = {
  normal: 'Normal',
  excessive_motion: 'Moving too fast',
  few_features: 'Few features',
  low_light: 'Low light',
  unavailable: 'Unavailable',
};
const PERMISSION_CHOICES = { granted: 'Granted', denied: 'Denied', undetermined: 'Not yet asked' };
const STORAGE_CHOICES = { ok: 'Available', files_full: 'No room for files', full: 'Full' };
const BILLING_CHOICES = {
  ok: 'Succeeds',
  cancel: 'Cancelled',
  slow: 'Slow (20 s)',
  offline: 'Offline',
  expired: 'Expired',
  unavailable: 'Unavailable',
};

function reloadAfter(operation: Promise<void>): void {
  operation.then(() => location.assign('/'), alert);
}

export function DevPanel(): ReactNode {
  return (
    <aside className="panel" aria-label="Simulator">
      <h2>Simulator</h2>
      <p>Drag the camera view to move the phone. Scroll or pinch to raise and lower it.</p>
      <section>
        <OptionSelect name="scene" label="Scene" choices={SCENE_CHOICES} />
        <OptionSelect name="arMode" label="AR" choices={AR_CHOICES} />
        <OptionSelect name="trackingState" label="Tracking" choices={TRACKING_CHOICES} />
        <ScaleErrorSlider />
        <OptionCheckbox name="hasDepthSensor" label="Depth sensor" />
      </section>
      <section>
        <OptionSelect name="permission" label="Camera access" choices={PERMISSION_CHOICES} />
        <OptionSelect name="storageMode" label="Storage" choices={STORAGE_CHOICES} />
        <OptionSelect name="billingMode" label="Billing" choices={BILLING_CHOICES} />
        <OptionCheckbox name="isOnline" label="Online" />
        <OptionCheckbox name="hasSupportUrl" label="Support URL" />
      </section>
      <footer>
        <button onClick={() => reloadAfter(window.oaktagDev.addSampleProjects())}>
          Add samples
        </button>
        <button
          onClick={() => {
            if (confirm('Erase all projects and settings?')) {
              reloadAfter(window.oaktagDev.eraseEverything());
            }
          }}
        >
          Erase everything
        </button>
      </footer>
    </aside>
  );
}
