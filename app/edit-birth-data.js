import { BirthFormScreen } from '../components/birth/BirthFormScreen';
import { Banner } from '../components/ui/Banner';
import { useProfile } from '../hooks/useStores';

export default function EditBirthDataScreen() {
  const profile = useProfile();
  const notice = (
    <Banner message="Past readings keep their old chart version. New ones will use these details." />
  );
  return <BirthFormScreen title="Correct your birth data" profile={profile} notice={notice} />;
}
