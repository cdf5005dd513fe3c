import type { ChartSegment } from '../../domain/chartSegments';
import { sumBy } from '../../domain/money';

interface PositionedSegment {
  key: string;
  color: string;
  offset: number;
  length: number;
}

/** Divides `totalLength` among `segments` in proportion to their amounts. */
export function layOutSegments(
  segments: ChartSegment[],
  totalLength: number,
  othersColor: string,
): PositionedSegment[] {
  const totalMinor = sumBy(segments, segment => segment.amountMinor);
  let nextOffset = 0;
  return segments.map(({ seller, amountMinor }) => {
    const offset = nextOffset;
    const length = (amountMinor / totalMinor) * totalLength;
    nextOffset += length;
    return { key: seller?.id ?? 'others', color: seller?.color ?? othersColor, offset, length };
  });
}
