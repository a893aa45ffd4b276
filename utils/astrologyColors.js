import { COLORS } from '../constants/theme';
import { ASPECTS, getPolarity } from '../engine/transits/aspects';
import { getElement } from '../engine/zodiac';

const ASPECT_GROUP_COLORS = {
  conjunction: COLORS.goldLight,
  harmonious: COLORS.teal,
  tense: COLORS.rose,
};

export function getSignColor(sign) {
  return COLORS[getElement(sign)];
}

export function getAspectColor(aspect) {
  return ASPECT_GROUP_COLORS[ASPECTS[aspect].group];
}

export function getTransitColor(transit) {
  return getPolarity(transit) > 0 ? COLORS.teal : COLORS.rose;
}
