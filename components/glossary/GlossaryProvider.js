import { useState } from 'react';
import { ScrollView } from 'react-native';
import { GlossaryContext } from '../../hooks/useGlossary';
import { Sheet } from '../ui/Sheet';
import { TermList } from './TermList';

export function GlossaryProvider({ children }) {
  const [termKeys, setTermKeys] = useState(null);
  return (
    <GlossaryContext value={setTermKeys}>
      {children}
      {termKeys && (
        <Sheet title="Glossary" onClose={() => setTermKeys(null)}>
          <ScrollView>
            <TermList termKeys={termKeys} />
          </ScrollView>
        </Sheet>
      )}
    </GlossaryContext>
  );
}
