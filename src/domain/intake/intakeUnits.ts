import { formatNumber, joinQuantities, type Quantity } from '../format/formatNumber';
import { roundToTenth } from '../math/numbers';
import type { WaterUnits } from '../settings/settings';
import { type IntakeKind, MAX_INTAKE_AMOUNT } from './intakeLog';

export const ML_PER_US_FLUID_OUNCE = 29.5735295625;

export type IntakeUnit = WaterUnits | 'mg';

export function getIntakeUnit(kind: IntakeKind, waterUnits: WaterUnits): IntakeUnit {
  return kind === 'water' ? waterUnits : 'mg';
}

/** Converts stored milliliters or milligrams to `unit`, at the precision that screens show. */
export function convertToDisplayAmount(storedAmount: number, unit: IntakeUnit): number {
  return unit === 'oz'
    ? roundToTenth(storedAmount / ML_PER_US_FLUID_OUNCE)
    : Math.round(storedAmount);
}

export function convertToStoredAmount(displayAmount: number, unit: IntakeUnit): number {
  return Math.round(unit === 'oz' ? displayAmount * ML_PER_US_FLUID_OUNCE : displayAmount);
}

export function getIntakeQuantity(storedAmount: number, unit: IntakeUnit): Quantity {
  const displayAmount = convertToDisplayAmount(storedAmount, unit);
  return { value: formatNumber(displayAmount, Number.isInteger(displayAmount) ? 0 : 1), unit };
}

/** "250 ml", "8.5 oz" or "80 mg" */
export function formatIntakeAmount(storedAmount: number, unit: IntakeUnit): string {
  return joinQuantities([getIntakeQuantity(storedAmount, unit)]);
}

/**
 * Adds `displayStep`, in `unit`, to `storedAmount`, up to the limit. A decrement stops at one step,
 * and leaves a smaller amount unchanged. A `storedAmount` of 0 is an empty field.
 */
export function stepIntakeAmount(
  storedAmount: number,
  displayStep: number,
  kind: IntakeKind,
  unit: IntakeUnit,
): number {
  const currentAmount = convertToDisplayAmount(storedAmount, unit);
  if (storedAmount > 0 && currentAmount < -displayStep) {
    return storedAmount;
  }
  const displayAmount = Math.max(Math.abs(displayStep), currentAmount + displayStep);
  return Math.min(convertToStoredAmount(displayAmount, unit), MAX_INTAKE_AMOUNT[kind]);
}
