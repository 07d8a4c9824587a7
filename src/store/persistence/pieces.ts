import { nanoid } from 'nanoid/non-secure';

const PIECE_PREFIX = 'longwick/piece/';

/** At three bytes of UTF-8 for each unit, a piece stays under 500 kB. Android cannot read back a value of about 2 MB. */
const PIECE_LENGTH = 160_000;
const LAST_SINGLE_UNIT = 0xffff;

export interface Piece {
  key: string;
  text: string;
}

export function isPieceKey(key: string): boolean {
  return key.startsWith(PIECE_PREFIX);
}

/** Cuts text under fresh keys, never between the halves of an emoji, which UTF-8 could not store apart. */
export function cutIntoPieces(text: string): Piece[] {
  const pieces: Piece[] = [];
  for (let start = 0; start < text.length; ) {
    const limit = start + PIECE_LENGTH;
    const splitsPair = (text.codePointAt(limit - 1) ?? 0) > LAST_SINGLE_UNIT;
    const end = splitsPair ? limit - 1 : limit;
    pieces.push({ key: PIECE_PREFIX + nanoid(), text: text.slice(start, end) });
    start = end;
  }
  return pieces;
}
