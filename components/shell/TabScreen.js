import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { Screen, ScrollContent } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { DeferredContent } from '../ui/Skeleton';

/** A scrolling tab. Pressing its tab again scrolls it to the top. */
export function TabScreen({ title, termKeys, skeletonLayout, children }) {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <TabHeader title={title} termKeys={termKeys} />
      <ScrollContent ref={scrollRef} hasTabBar>
        <DeferredContent layout={skeletonLayout}>{children}</DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
