import { type ReactNode, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import ScreenFrame from '@/components/screen/ScreenFrame'
import Typography from '@/components/ui/Typography'
import type { TicketMessage } from '@/lib/api/support'
import { spacing } from '@/theme'

import MessageBubble from './MessageBubble'
import MessageComposer from './MessageComposer'

interface ThreadScreenProps {
  subject: string
  messages: TicketMessage[]
  /** Whose messages sit on the right. */
  ownSender: TicketMessage['sender']
  header: ReactNode
  /** Follows the last message. */
  notice?: ReactNode
  actions?: ReactNode
  placeholder: string
  onSend(text: string): Promise<unknown>
}

/** A ticket's conversation, which stays scrolled to its last message. */
export default function ThreadScreen({
  subject,
  messages,
  ownSender,
  header,
  notice,
  actions,
  placeholder,
  onSend,
}: ThreadScreenProps) {
  const scrollViewRef = useRef<ScrollView>(null)

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false })
  }

  return (
    <ScreenFrame
      title={subject}
      actions={actions}
      footer={<MessageComposer placeholder={placeholder} onSend={onSend} />}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
      >
        <Typography variant="figure" role="heading">
          {subject}
        </Typography>
        {header}
        {messages.map((message) => (
          <MessageBubble key={message.id} message={message} isOwn={message.sender === ownSender} />
        ))}
        {notice}
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.cardPadding },
})
