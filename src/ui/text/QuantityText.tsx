import { Fragment } from 'react';

import { MISSING_VALUE_TEXT, type Quantity } from '../../domain/format/formatNumber';
import { AppText } from './AppText';

const UNIT_VARIANTS = { display: 'body', value: 'caption', heading: 'caption' } as const;

interface QuantityTextProps {
  quantities: readonly Quantity[];
  variant?: keyof typeof UNIT_VARIANTS;
  /** Follows the last unit: "avg". */
  suffix?: string;
  isTabular?: boolean;
}

/** Large numbers with small units: "7 h 32 min". */
export function QuantityText({
  quantities,
  variant = 'value',
  suffix = '',
  isTabular,
}: QuantityTextProps) {
  if (quantities[0]?.value === MISSING_VALUE_TEXT) {
    return (
      <AppText variant={variant} weight="regular" color="secondary">
        {MISSING_VALUE_TEXT}
      </AppText>
    );
  }
  return (
    <AppText variant={variant} isTabular={isTabular}>
      {quantities.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {value}
          <AppText variant={UNIT_VARIANTS[variant]} weight="medium" color="secondary">
            {index < quantities.length - 1 ? ` ${unit}  ` : ` ${`${unit} ${suffix}`.trim()}`}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
