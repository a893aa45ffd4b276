import { COLORS } from '../../constants/theme';
import SKY_TEXT from '../../content/sky.json';
import { getElement } from '../../engine/zodiac';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getSignColor } from '../../utils/astrologyColors';
import { formatOwnHouse } from '../../utils/chartFormat';
import { formatSkyEventTitle } from '../../utils/skyFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { Caption } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { DateBlock } from '../ui/DateBlock';
import { Glyph } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { LUNATION_PHASES } from './lunationPhases';
import { MoonIcon } from './MoonIcon';

const SYMBOL_SIZE = 22;

const STATION_COLORS = { stationRetrograde: COLORS.rose, stationDirect: COLORS.green };
const HOUSE_TEXT_BY_TYPE = { newMoon: SKY_TEXT.newMoonHouses, fullMoon: SKY_TEXT.fullMoonHouses };

function EventSymbol({ event: { type, body, sign } }) {
  if (type in LUNATION_PHASES) {
    return <MoonIcon phase={LUNATION_PHASES[type]} size={SYMBOL_SIZE} />;
  }
  if (type === 'ingress') {
    return <Glyph name={sign} size={SYMBOL_SIZE} color={getSignColor(sign)} />;
  }
  return <Glyph name={body} size={SYMBOL_SIZE} color={STATION_COLORS[type]} />;
}

/** Stations and ingresses are slow, so their instants are less certain and get no clock time. */
function SkyEventRow({ event }) {
  const { formatInstantTime, getInstantDate } = useDateFormat();
  const { type, instantUtc, sign, house } = event;
  const meaning = HOUSE_TEXT_BY_TYPE[type]?.[house];
  const time = !(type in STATION_COLORS) && formatInstantTime(instantUtc);
  const details =
    type === 'ingress'
      ? `${getElement(sign)} sign`
      : joinDetails(time, sign, formatOwnHouse(house));
  return (
    <ListRow
      leading={<DateBlock date={getInstantDate(instantUtc)} labelStyle="monthShort" />}
      title={formatSkyEventTitle(event)}
      subtitle={capitalizeText(details)}
      trailing={<EventSymbol event={event} />}
    >
      {meaning && <Caption color={COLORS.textSecondary}>{meaning}</Caption>}
    </ListRow>
  );
}

export function SkyEventList({ events }) {
  return (
    <Section title="The next 30 days">
      <ListCard>
        {events.map((event) => (
          <SkyEventRow key={event.type + event.body + event.instantUtc} event={event} />
        ))}
      </ListCard>
    </Section>
  );
}
