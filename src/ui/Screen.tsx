import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COLUMN_WIDTH, SPACING } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useWidthClass } from '../theme/useWidthClass';

const MAX_LANDSCAPE_PHONE_HEIGHT = 480;

interface ScreenProps {
  children?: ReactNode;
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Pinned above the content, below the title if there is one. */
  header?: ReactNode;
  /** Pinned above the keyboard if there is room. Otherwise it scrolls with the content. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a list does. */
  isScrollable?: boolean;
  width?: keyof typeof COLUMN_WIDTH;
  refreshControl?: ScrollViewProps['refreshControl'];
  stickyHeaderIndices?: number[];
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A centered content column that stays clear of the safe areas and the keyboard. */
export function Screen({
  children,
  title,
  subtitle,
  onBack,
  headerAction,
  header,
  footer,
  isScrollable = true,
  width = 'regular',
  refreshControl,
  stickyHeaderIndices,
  contentStyle,
  testID,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const safeAreaPadding = useSafeAreaPadding();
  const column = [styles.column, { maxWidth: COLUMN_WIDTH[width] }];
  const hasTitleBar = title !== undefined || onBack !== undefined;
  const isFooterPinned = useHasRoomForFooter() || !isScrollable;

  return (
    <View style={[styles.screen, safeAreaPadding]} testID={testID}>
      {/* Android draws edge to edge, so it needs the padding just as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {(hasTitleBar || Boolean(header)) && (
          <View style={[column, styles.header]}>
            {hasTitleBar && (
              <ScreenHeader
                title={title}
                subtitle={subtitle}
                onBack={onBack}
                action={headerAction}
              />
            )}
            {header}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            stickyHeaderIndices={stickyHeaderIndices}
            contentContainerStyle={[column, styles.scrollContent, contentStyle]}
            testID={testID && `${testID}.scroll`}
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, contentStyle]}>{children}</View>
        )}
        {isFooterPinned && Boolean(footer) && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** With large text, or on a phone in landscape, a pinned footer and the keyboard hide the form. */
function useHasRoomForFooter(): boolean {
  const { height } = useWindowDimensions();
  const isLandscapePhone = useWidthClass() !== 'compact' && height < MAX_LANDSCAPE_PHONE_HEIGHT;
  return !useIsLargeText() && !isLandscapePhone;
}

function useSafeAreaPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  footer: { paddingVertical: SPACING.md },
}));
