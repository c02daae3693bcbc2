import GiftListScreen from '@/components/gifts/GiftListScreen'

/** The gift list as staff open it under assisted setup. */
export default function AssistedGiftListRoute() {
  return <GiftListScreen kind="pushed" showsMoney={false} />
}
