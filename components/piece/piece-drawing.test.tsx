import { render, screen } from '@testing-library/react-native';
import { ClipPath, Path, Svg, Text } from 'react-native-svg';

import { ServicesContext } from '@/context/services-context';
import { formatPathData } from '@/lib/geometry/path-data';
import { addSeamAllowance } from '@/lib/piece/edits/seam-allowance';
import { createPiece, createRectangle } from '@/testing/pieces';

import { PieceDrawing } from './piece-drawing';

function renderPiece(props) {
  render(
    <ServicesContext value={{ documentFiles: { getUri: (path) => `file:///${path}` } }}>
      <Svg>
        <PieceDrawing scale={0.54} showImage {...props} />
      </Svg>
    </ServicesContext>,
  );
}

test('a photo is clipped by the cut line and by the traced line', () => {
  const image = {
    previewPath: 'preview.jpg',
    widthPx: 250,
    heightPx: 350,
    imageToPiece: [1, 0, 0, 1, -125, -175],
    clipPolygon: null,
  };
  const piece = createPiece({ image });
  const shape = addSeamAllowance(piece, 15);
  renderPiece({ shape });
  const clipData = screen
    .UNSAFE_getAllByType(ClipPath)
    .map((clip) => clip.findByType(Path).props.d);
  expect(clipData).toEqual([shape, piece].map(({ outline }) => formatPathData(outline, true)));
});

test('a name that is too long for its piece is truncated', () => {
  renderPiece({ shape: createPiece({ outline: createRectangle(60, 60) }), name: 'Sleeve, view B' });
  expect(screen.UNSAFE_getByType(Text).props.children).toBe('Sleeve…');
});
