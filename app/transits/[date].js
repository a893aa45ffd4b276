import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { RouteDay } from '../../components/reading/RouteDay';
import { StackScreen } from '../../components/shell/StackScreen';
import { TransitList } from '../../components/transits/TransitList';
import { SCREEN_TERMS } from '../../constants/screenTerms';

export default function TransitsScreen() {
  const selectedRank = Math.max(1, parseInt(useLocalSearchParams().rank, 10) || 1);
  const scrollRef = useRef(null);
  return (
    <StackScreen title="Transits" termKeys={SCREEN_TERMS.transits} scrollRef={scrollRef}>
      <RouteDay>
        {(day) => <TransitList day={day} selectedRank={selectedRank} scrollRef={scrollRef} />}
      </RouteDay>
    </StackScreen>
  );
}
