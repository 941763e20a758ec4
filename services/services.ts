import type { ArSession } from './ar-session';
import type { BillingService } from './billing-service';
import type { CameraPermission } from './camera-permission';
import type { Connectivity } from './connectivity';
import type { ContourService } from './contour-service';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './key-value-storage';
import type { Links } from './links';
import type { PdfFonts } from './pdf-fonts';
import type { PhotoPicker } from './photo-picker';
import type { Sharing } from './sharing';
import type { WakeLock } from './wake-lock';

/** Every device capability that the app uses. An entry point builds one and calls `startApp`. */
export interface Services {
  ar: ArSession;
  billing: BillingService;
  /** Exported and temporary files. The system may delete them. */
  cacheFiles: FileStore;
  cameraPermission: CameraPermission;
  connectivity: Connectivity;
  contours: ContourService;
  /** Piece images and thumbnails. */
  documentFiles: FileStore;
  filePicker: FilePicker;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  links: Links;
  pdfFonts: PdfFonts;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  wakeLock: WakeLock;
}
