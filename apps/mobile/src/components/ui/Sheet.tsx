import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { useIsFocused } from 'expo-router'
import { type PropsWithChildren, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radii, spacing } from '@/theme'

import Column from './Column'
import IconButton from './IconButton'
import Row from './Row'
import ToastHost from './ToastHost'
import Typography from './Typography'

// A horizontal drag fails the sheet's pan gesture, which otherwise keeps a ChipRow from scrolling on Android.
const PAN_THRESHOLDS: [number, number] = [-8, 8]

interface SheetProps {
  title: string
  isOpen: boolean
  onClose(): void
}

// The library's backdrop, background and handle are stops for a screen reader, with English labels.
function renderBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
}

function renderBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />
}

function renderHandle(props: BottomSheetHandleProps) {
  return <BottomSheetHandle {...props} indicatorStyle={styles.handle} accessible={false} />
}

/** For choices and filters; typing belongs on a FormScreen. The Modal brings Android's back button and traps focus. */
export default function Sheet({ title, isOpen, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // A deep link or a notification can open another screen, which the Modal would cover.
  const isVisible = useIsFocused() && isOpen

  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + spacing.section}
          backdropComponent={renderBackdrop}
          backgroundComponent={renderBackground}
          handleComponent={renderHandle}
          activeOffsetY={PAN_THRESHOLDS}
          failOffsetX={PAN_THRESHOLDS}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column style={[styles.content, { paddingBottom: insets.bottom + spacing.section }]}>
              <Row>
                <Column isFlexible>
                  <Typography variant="heading">{title}</Typography>
                </Column>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
        {/* A Modal covers the root layout's host. */}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  background: { backgroundColor: colors.background, borderRadius: radii.sheet, pointerEvents: 'none' },
  handle: { backgroundColor: colors.border, width: 40 },
  content: { paddingHorizontal: spacing.screenPadding },
})
