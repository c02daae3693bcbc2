import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radii, spacing } from '@/theme'

import Column from './Column'
import IconButton from './IconButton'
import Row from './Row'
import Typography from './Typography'

interface SheetProps {
  title: string
  isOpen: boolean
  onClose(): void
}

function renderBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
}

/** For choices and filters; typing belongs on a FormScreen. The Modal brings Android's back button and traps focus. */
export default function Sheet({ title, isOpen, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + spacing.section}
          backdropComponent={renderBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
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
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  background: { backgroundColor: colors.background, borderRadius: radii.sheet },
  handle: { backgroundColor: colors.border, width: 40 },
  content: { paddingHorizontal: spacing.screenPadding },
})
