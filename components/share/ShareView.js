import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useServices } from '../../hooks/useServices';
import { useLockStore } from '../../hooks/useStores';
import { Caption } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SHARE_CARD_SIZE, ShareCard } from './ShareCard';

const IMAGE_PIXEL_SIZE = { width: 1080, height: 1920 };

/** The height in dp of the header, the caption and the button. The preview takes the rest. */
const RESERVED_HEIGHT = 172;

/** Shows the picture of `reading`, and opens the share sheet once it is drawn. */
export function ShareView({ reading }) {
  const { files } = useServices();
  const { height } = useWindowDimensions();
  const { contentWidth, topPadding, bottomPadding } = useContentLayout();
  // Drawing the card opens the share sheet, which a link must not achieve behind the app lock.
  const isLocked = useLockStore((state) => state.isLocked);
  const cardRef = useRef(null);
  const [status, setStatus] = useState('drawing');

  const freeHeight = height - topPadding - bottomPadding - RESERVED_HEIGHT;
  const scale = Math.min(
    1,
    contentWidth / SHARE_CARD_SIZE.width,
    freeHeight / SHARE_CARD_SIZE.height,
  );
  const frameSize = {
    width: SHARE_CARD_SIZE.width * scale,
    height: SHARE_CARD_SIZE.height * scale,
  };

  async function shareImage() {
    setStatus('sharing');
    try {
      await files.shareImage(await files.captureImage(cardRef, IMAGE_PIXEL_SIZE));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && (
        <Banner variant="error" message="Could not share the image. Try again." />
      )}
      <View style={styles.stage}>
        <View style={[styles.frame, frameSize]}>
          <View style={{ transform: [{ scale }] }}>
            {!isLocked && (
              <ShareCard
                ref={cardRef}
                reading={reading}
                onReady={status === 'drawing' ? shareImage : undefined}
              />
            )}
          </View>
        </View>
      </View>
      <Caption isCentered>It shows no name, birth data or placement.</Caption>
      <Button
        label="Share image"
        icon="share-outline"
        disabled={status === 'sharing'}
        onPress={shareImage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
  },
});
