import type { Units } from '@/api/generated';
import { formatNumber, METRES_PER_FOOT, METRES_PER_MILE } from '@/utils/units';

const SCALE_UNITS = {
  metric: { small: { symbol: 'm', sizeM: 1 }, large: { symbol: 'km', sizeM: 1000 } },
  imperial: {
    small: { symbol: 'ft', sizeM: METRES_PER_FOOT },
    large: { symbol: 'mi', sizeM: METRES_PER_MILE },
  },
};

/** The longest round length (1, 2 or 5 times a power of ten) that is at most `maxLengthM`. */
export function selectScaleBar(
  maxLengthM: number,
  units: Units,
): { lengthM: number; label: string } {
  const { small, large } = SCALE_UNITS[units];
  const { symbol, sizeM } = maxLengthM >= large.sizeM ? large : small;
  const maxCount = maxLengthM / sizeM;
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const count = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxCount) ?? 1);
  return { lengthM: count * sizeM, label: `${formatNumber(count)} ${symbol}` };
}
