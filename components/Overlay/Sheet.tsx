import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button/IconButton';
import { AppText } from '@/components/Text/AppText';
import { CONTENT_WIDTHS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useAndroidBack } from '@/hooks/useAndroidBack';

type SheetProps = {
  readonly title: string;
  /** Must unmount the sheet. */
  readonly onClose: () => void;
  /** Set for a sheet with a text input, so that the input is clear of the keyboard. */
  readonly isFullHeight?: boolean;
  /** False leaves the screen behind the sheet visible and touchable. */
  readonly isModal?: boolean;
  readonly children: ReactNode;
};

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet, open while it is mounted. Its content renders at the app's root, outside the
 * screen's navigation context.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight,
  isModal = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const closeSheet = (): void => sheetRef.current?.dismiss();

  useAndroidBack(closeSheet);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // An unmounted sheet reports its dismissal after its animation, when another may be open.
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + TOUCH_TARGET}
      backdropComponent={isModal ? SheetBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, width - CONTENT_WIDTHS.regular) / 2 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View
          role="dialog"
          aria-modal={isModal}
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('close')} onPress={closeSheet} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
}));
