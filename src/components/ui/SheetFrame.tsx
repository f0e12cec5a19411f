import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { BlurView } from 'expo-blur';
import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';
import { IsInSheetContext } from './BaseInput';
import { BrandHeading, BrandSurface } from './BrandSurface';
import { CircleButton } from './CircleButton';

export const CLOSE_DURATION_MS = 200;
const OPEN_ANIMATION = { duration: 260 };

export type SheetProps = PropsWithChildren<{
  title: string;
  overline?: string;
  /** Scrolls to the end when the keyboard opens, which keeps a field there and its button in view. */
  hasFieldAtEnd?: boolean;
  onClose: () => void;
}>;

export interface SheetFrameHandle {
  animateOut(): void;
}

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
  const { scrim } = usePalette();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    >
      <BlurView intensity={16} tint="dark" style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

export function SheetFrame({
  title,
  overline,
  hasFieldAtEnd = false,
  onClose,
  children,
  ref,
}: SheetProps & { ref: Ref<SheetFrameHandle> }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (!hasFieldAtEnd) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, [hasFieldAtEnd]);

  useImperativeHandle(
    ref,
    () => ({
      animateOut() {
        setIsClosing(true);
        Keyboard.dismiss();
        sheetRef.current?.forceClose({ duration: CLOSE_DURATION_MS });
      },
    }),
    [],
  );

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Android calls the newest listener first, so Back closes the top sheet before it leaves the screen.
  useEffect(() => {
    if (isClosing) return undefined;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isClosing]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      aria-hidden={isClosing}
      style={[StyleSheet.absoluteFill, { pointerEvents: isClosing ? 'box-only' : 'auto' }]}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its controls from VoiceOver.
        accessible={false}
        enablePanDownToClose
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={insets.top + PAGE_MARGIN}
        animationConfigs={OPEN_ANIMATION}
        handleComponent={null}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: palette.background, borderRadius: 30 }}
        onClose={isClosing ? undefined : onClose}
      >
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" bounces={false}>
          <BrandSurface className="rounded-t-[28px] pb-7">
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-onBrand opacity-60" />
            <View className="flex-row items-center py-2.5 pl-5 pr-2">
              <BrandHeading overline={overline} title={title} />
              <CircleButton label="Close" icon="close" color="onBrand" onPress={onClose} />
            </View>
          </BrandSurface>
          <View
            className="-mt-6 gap-4 rounded-t-3xl bg-background px-4 pt-5"
            style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
          >
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
