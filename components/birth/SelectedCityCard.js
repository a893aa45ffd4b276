import { COLORS } from '../../constants/theme';
import { formatCoordinates, formatUtcOffset, splitPlaceName } from '../../utils/birthFormat';
import { Badge } from '../ui/Badge';
import { TextButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

function describeOffset({ value, zoneStatus }) {
  if (value !== undefined) {
    return `${formatUtcOffset(value)} at your birth`;
  }
  return zoneStatus === 'pending' ? 'UTC offset follows the date and time' : 'UTC offset needed';
}

export function SelectedCityCard({ placeName, validation, onChangeCity, onChangeOffset }) {
  const { latitude, longitude, offset } = validation;
  const { cityName, areaName } = splitPlaceName(placeName);
  return (
    <ListCard isHero>
      <ListRow
        leading={<Badge icon="location-outline" />}
        title={cityName}
        titleVariant="bodyStrong"
        subtitle={areaName}
        trailing={
          <TextButton label="Change" spokenLabel="Change birthplace" onPress={onChangeCity} />
        }
      />
      <ListRow
        leading={<Badge icon="time-outline" color={COLORS.violet} />}
        title={describeOffset(offset)}
        subtitle={formatCoordinates({ latitude: latitude.value, longitude: longitude.value })}
        trailing={
          onChangeOffset && (
            <TextButton label="Change" spokenLabel="Change UTC offset" onPress={onChangeOffset} />
          )
        }
      />
    </ListCard>
  );
}
