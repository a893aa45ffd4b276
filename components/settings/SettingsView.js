import { router } from 'expo-router';
import { COLORS } from '../../constants/theme';
import { useProfile } from '../../hooks/useStores';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { DataSettings } from './DataSettings';
import { HouseSystemSettings } from './HouseSystemSettings';
import { ProfileCard } from './ProfileCard';
import { ReminderSettings } from './ReminderSettings';
import { SettingsGroup } from './SettingsGroup';

export function SettingsView() {
  const { timeUnknown } = useProfile();
  return (
    <FadeUpGroup>
      <ProfileCard />
      <ReminderSettings />
      {!timeUnknown && <HouseSystemSettings />}
      <DataSettings />
      <SettingsGroup title="Learn more">
        <ListCard>
          <ListRow
            leading={<Badge icon="book-outline" color={COLORS.violet} />}
            title="Glossary"
            onPress={() => router.navigate('/glossary')}
          />
          <ListRow
            leading={<Badge icon="information-circle-outline" color={COLORS.violet} />}
            title="About Ownsky"
            onPress={() => router.navigate('/about')}
          />
        </ListCard>
      </SettingsGroup>
    </FadeUpGroup>
  );
}
