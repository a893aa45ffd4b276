import { COLORS } from '../../constants/theme';
import { findNatalPoint } from '../../engine/chart/natalChart';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNatalChart, useProfile } from '../../hooks/useStores';
import { getSignColor } from '../../utils/astrologyColors';
import { formatBirthSummary } from '../../utils/birthFormat';
import { joinSpokenParts } from '../../utils/textFormat';
import { openBirthDataEditor } from '../shell/navigation';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ProfileCard() {
  const profile = useProfile();
  const { sign } = findNatalPoint(useNatalChart(), 'Sun');
  const summary = formatBirthSummary(profile, useDateFormat());
  return (
    <ListCard isHero>
      <ListRow
        label={joinSpokenParts('Edit birth data', profile.label, summary)}
        leading={<Badge glyph={sign} color={getSignColor(sign)} />}
        title={profile.label ?? 'Your birth data'}
        titleVariant="bodyStrong"
        subtitle={summary}
        trailing={
          <AppText variant="bodyStrong" color={COLORS.goldLight}>
            Edit
          </AppText>
        }
        onPress={openBirthDataEditor}
      />
    </ListCard>
  );
}
