import { TermList } from '../components/glossary/TermList';
import { StackScreen } from '../components/shell/StackScreen';
import { Heading } from '../components/ui/AppText';
import { ListCard } from '../components/ui/Card';

export default function GlossaryScreen() {
  return (
    <StackScreen title="Glossary">
      <Heading variant="title">Astrology, in plain words</Heading>
      <ListCard>
        <TermList />
      </ListCard>
    </StackScreen>
  );
}
