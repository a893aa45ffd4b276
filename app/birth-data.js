import { BirthForm } from '../components/birth/BirthForm';
import { TextButton } from '../components/ui/Button';
import { COLORS } from '../constants/theme';
import { useUserDataStore } from '../hooks/useStores';

export default function BirthDataScreen() {
  const pickBackup = useUserDataStore((state) => state.pickBackup);
  return (
    <BirthForm title="When and where did your sky begin?">
      <TextButton
        icon="download-outline"
        label="Restore from a file"
        color={COLORS.textMuted}
        onPress={pickBackup}
      />
    </BirthForm>
  );
}
