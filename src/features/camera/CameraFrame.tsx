import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCameraFeed } from './useCameraFeed';
import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { LiveRegion } from '../../ui/LiveRegion';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';

const VIEWPORT_ASPECT_RATIO = 16 / 9;
const MIN_PANORAMA_ASPECT_RATIO = 2;
const CROSS_FADE_MS = 200;

/** The picture keeps the viewport's height, so a buoy's panorama scrolls sideways. */
export function CameraFrame({ launchId, name }: { launchId: string; name: string }): ReactElement {
  const styles = useStyles();
  const { status, source, restart, handleLoad, handleError } = useCameraFeed(launchId);
  const [height, setHeight] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(VIEWPORT_ASPECT_RATIO);
  const isPanorama = status === 'live' && aspectRatio >= MIN_PANORAMA_ASPECT_RATIO;

  return (
    <View style={styles.viewport} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        horizontal
        tabIndex={isPanorama ? 0 : -1}
        aria-hidden={status !== 'live'}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
      >
        <Image
          source={source}
          cachePolicy="none"
          transition={CROSS_FADE_MS}
          accessible
          accessibilityLabel={translate('camera.imageLabel', { name })}
          onLoad={(event) => {
            setAspectRatio(event.source.width / event.source.height);
            handleLoad();
          }}
          onError={handleError}
          style={{ width: height * aspectRatio, height }}
          testID="camera.frame"
        />
      </ScrollView>
      {isPanorama && (
        <View style={styles.hint}>
          <Text variant="captionStrong">{translate('camera.panoramaHint')}</Text>
        </View>
      )}
      {status !== 'live' && (
        <View style={styles.cover}>
          {status === 'loading' ? (
            <LoadingState label={translate('camera.loading')} />
          ) : (
            <>
              <Icon name="camera-off" size={36} color="muted" />
              <LiveRegion role="status" announcement={translate('camera.offline')}>
                <Text variant="section">{translate('camera.offline')}</Text>
              </LiveRegion>
              <Button variant="ghost" label={translate('common.retry')} onPress={restart} />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { aspectRatio: VIEWPORT_ASPECT_RATIO, backgroundColor: colors.unknownFill },
  content: { flexGrow: 1, justifyContent: 'center' },
  hint: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    backgroundColor: colors.unknownFill,
  },
}));
