import { BirthFormScreen } from '../components/birth/BirthFormScreen';
import { TextButton } from '../components/ui/Button';
import { COLORS } from '../constants/theme';
import { useUserDataStore } from '../hooks/useStores';

export default function BirthDataScreen() {
  const pickBackup = useUserDataStore((state) => state.pickBackup);
  return (
    <BirthFormScreen title="When and where did your sky begin?">
      <TextButton
        icon="download-outline"
        label="Restore from a file"
        color={COLORS.textMuted}
        onPress={pickBackup}
      />
    </BirthFormScreen>
  );
}
