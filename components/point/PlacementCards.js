import HOUSE_TEXT from '../../content/natal/houses.json';
import SIGN_TEXT from '../../content/natal/signs.json';
import { FOCUS_AREAS } from '../../engine/reading/focusAreas';
import { getElement } from '../../engine/zodiac';
import { getSignColor } from '../../utils/astrologyColors';
import { formatOwnHouse } from '../../utils/chartFormat';
import { capitalizeText } from '../../utils/textFormat';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { TextCard } from '../ui/TextCard';

/** What `point` means in each of its possible `signs`, and in its house. */
export function PlacementCards({ point: { body, house }, signs }) {
  return (
    <>
      {signs.length > 1 && (
        <Banner message="The Moon changed sign on the day you were born. Read both, and see which sounds like you." />
      )}
      {signs.map((sign) => (
        <TextCard
          key={sign}
          isHero
          leading={<Badge glyph={sign} color={getSignColor(sign)} />}
          title={`In ${sign}`}
          subtitle={`${capitalizeText(getElement(sign))} sign`}
          text={SIGN_TEXT[body][sign]}
        />
      ))}
      {house !== null && body in HOUSE_TEXT && (
        <TextCard
          leading={<Badge icon="pie-chart-outline" />}
          title={`In ${formatOwnHouse(house)}`}
          subtitle={capitalizeText(FOCUS_AREAS[house - 1])}
          text={HOUSE_TEXT[body][house]}
        />
      )}
    </>
  );
}
