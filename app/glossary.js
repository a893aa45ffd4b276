import { TermList } from '../components/glossary/TermList';
import { StackScreen } from '../components/shell/StackScreen';
import { Title } from '../components/ui/AppText';
import { ListCard } from '../components/ui/Card';

export default function GlossaryScreen() {
  return (
    <StackScreen title="Glossary">
      <Title>Astrology, in plain words</Title>
      <ListCard>
        <TermList />
      </ListCard>
    </StackScreen>
  );
}
