import GiftListScreen from '@/components/gifts/GiftListScreen'

export default function GiftsRoute() {
  return <GiftListScreen kind="tab" showsMoney />
}
