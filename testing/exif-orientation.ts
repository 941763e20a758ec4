/** Inserts an EXIF segment, whose only tag is `orientation`, after the JPEG's start marker. */
export function addExifOrientation(jpegBytes, orientation) {
  const tiffHeader = '4d4d002a00000008';
  const directory = `0001011200030000000100${String(orientation).padStart(2, '0')}000000000000`;
  const segment = Buffer.from(`ffe10022457869660000${tiffHeader}${directory}`, 'hex');
  return new Uint8Array(Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)]));
}
