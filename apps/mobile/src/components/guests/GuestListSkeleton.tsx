import ListSkeleton from '@/components/screen/ListSkeleton'
import Skeleton from '@/components/screen/Skeleton'
import Row from '@/components/ui/Row'
import { radii, sizes } from '@/theme'

export default function GuestListSkeleton() {
  return (
    <>
      <Skeleton height={48} radius={radii.pill} />
      <Row gap="small">
        {[96, 76, 76].map((width, index) => (
          <Skeleton key={index} width={width} height={sizes.touchTarget} />
        ))}
      </Row>
      <ListSkeleton rowCount={7} />
    </>
  )
}
