import { BirthForm } from '../components/birth/BirthForm';
import { Banner } from '../components/ui/Banner';
import { useProfile } from '../hooks/useStores';

export default function EditBirthDataScreen() {
  const profile = useProfile();
  const notice = (
    <Banner message="Past readings keep their old chart version. New ones will use these details." />
  );
  return <BirthForm title="Correct your birth data" profile={profile} notice={notice} />;
}
