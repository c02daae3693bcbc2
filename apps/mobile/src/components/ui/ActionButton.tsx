import { useState } from 'react'

import { confirmAction, showErrorToast } from '@/lib/feedback'

import Button, { type ButtonProps } from './Button'

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading' | 'needsConnection'> {
  /** Asked before the action runs. */
  confirmation?: Parameters<typeof confirmAction>[0]
  onAction(): Promise<unknown>
}

/** A button for a write that has no form. It spins until the write ends, and reports a failure. */
export default function ActionButton({ confirmation, onAction, ...button }: ActionButtonProps) {
  const [isRunning, setIsRunning] = useState(false)

  async function runAction(): Promise<void> {
    if (confirmation && !(await confirmAction(confirmation))) return
    setIsRunning(true)
    await onAction().catch(showErrorToast)
    setIsRunning(false)
  }

  return <Button {...button} isLoading={isRunning} needsConnection onPress={runAction} />
}
