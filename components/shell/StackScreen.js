import { Screen, ScrollContent } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';
import { DeferredContent } from '../ui/Skeleton';

/** A scrolling screen with a Back button. */
export function StackScreen({ title, termKeys, skeletonLayout, scrollRef, children }) {
  return (
    <Screen>
      <StackHeader title={title} termKeys={termKeys} />
      <ScrollContent ref={scrollRef}>
        <DeferredContent layout={skeletonLayout}>{children}</DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
