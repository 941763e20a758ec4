import type { ReactNode } from 'react';
import { G, Image } from 'react-native-svg';

import type { AffineMatrix } from '@/types/geometry';

import { formatSvgTransform } from './svg-transform';

interface CanvasImageProps {
  uri: string | null;
  widthPx: number;
  heightPx: number;
  /** Defaults to the identity, for a canvas whose unit is the image's pixel. */
  imageToContent?: AffineMatrix;
}

export function CanvasImage({
  uri,
  widthPx,
  heightPx,
  imageToContent,
}: CanvasImageProps): ReactNode {
  if (uri === null) return null;
  return (
    <G transform={imageToContent && formatSvgTransform(imageToContent)}>
      <Image href={uri} width={widthPx} height={heightPx} preserveAspectRatio="none" />
    </G>
  );
}
