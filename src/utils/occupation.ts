import type { TFunction } from 'i18next';
import { OCCUPATION_PRESETS, type OccupationPreset } from '../constants/enums';

function isOccupationPreset(occupation: string): occupation is OccupationPreset {
  return (OCCUPATION_PRESETS as readonly string[]).includes(occupation);
}

/** Translates a preset key and returns free text unchanged. */
export function formatOccupation(occupation: string, t: TFunction): string {
  return isOccupationPreset(occupation) ? t(`terms.occupation.${occupation}`) : occupation;
}
