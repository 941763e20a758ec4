import { transliterateText } from './encode-text';

/** A digitized pattern has one size, which becomes the base size for grading. */
export const SAMPLE_SIZE = 'BASE';

const DEFAULT_PIECE_NAME = 'Piece';
const MAX_BLOCK_NAME_LENGTH = 31;

/** Keeps `Piece Name:` and the name within one TEXT value. */
const MAX_PIECE_NAME_LENGTH = 120;

export interface AamaNames {
  pieceName: string;
  blockName: string;
}

/** Truncates each name to `maxLength`, and numbers those that then repeat, ignoring case. */
function makeNamesUnique(names: readonly string[], separator: string, maxLength: number): string[] {
  const usedNames = new Set<string>();
  return names.map((name) => {
    let uniqueName = name.slice(0, maxLength);
    for (let copyNumber = 2; usedNames.has(uniqueName.toUpperCase()); copyNumber++) {
      const suffix = `${separator}${copyNumber}`;
      uniqueName = name.slice(0, maxLength - suffix.length) + suffix;
    }
    usedNames.add(uniqueName.toUpperCase());
    return uniqueName;
  });
}

function createBlockStem(pieceName: string): string {
  return (pieceName.match(/[a-z\d-]+/gi) ?? [DEFAULT_PIECE_NAME]).join('_').toUpperCase();
}

/** Returns unique ASCII names: importers read pieces that share a name as sizes of one piece. */
export function createAamaNames(names: readonly string[]): AamaNames[] {
  const asciiNames = names.map((name) => transliterateText(name) || DEFAULT_PIECE_NAME);
  const pieceNames = makeNamesUnique(asciiNames, ' ', MAX_PIECE_NAME_LENGTH);
  const suffix = `_${SAMPLE_SIZE}`;
  const maxStemLength = MAX_BLOCK_NAME_LENGTH - suffix.length;
  const stems = makeNamesUnique(pieceNames.map(createBlockStem), '_', maxStemLength);
  return pieceNames.map((pieceName, index) => ({ pieceName, blockName: stems[index] + suffix }));
}
