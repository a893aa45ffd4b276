import { COLORS } from '../../constants/theme';
import { AppText } from '../ui/AppText';

export function RetrogradeMark() {
  return (
    <AppText variant="captionStrong" color={COLORS.rose} isDense aria-label="retrograde">
      R
    </AppText>
  );
}
