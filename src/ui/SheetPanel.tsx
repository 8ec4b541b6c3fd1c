import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { translate } from '../i18n/translate';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COLUMN_WIDTH, RADIUS, SPACING } from '../theme/tokens';

const MAX_HEIGHT_FRACTION = 0.88;

export interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  /** The accessible name. */
  label: string;
  title?: string;
  closeDurationMs: number;
  children: ReactNode;
  testID?: string;
}

export function SheetPanel({
  isOpen,
  onClose,
  label,
  title,
  closeDurationMs,
  children,
  testID,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close({ duration: closeDurationMs });
  }, [isOpen, closeDurationMs]);

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one adjustable element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        containerStyle={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH.regular) / 2) }}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView focusable>
          <View
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
            testID={testID}
          >
            {title !== undefined && (
              <Text variant="sheetTitle" role="heading">
                {title}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={translate('common.close')}
      accessibilityHint=""
      style={[props.style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SPACING.xs },
}));
