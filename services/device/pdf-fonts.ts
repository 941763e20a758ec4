import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { PdfFonts } from '@/services/pdf-fonts';

export const pdfFonts: PdfFonts = {
  loadFontBytes: async () => {
    // A release build takes the asset from the app's package, without a network request.
    const { localUri, name } = await Asset.fromModule(NotoSans_400Regular).downloadAsync();
    if (localUri === null) throw new Error(`Font asset "${name}" has no localUri`);
    return new File(localUri).bytes();
  },
};
