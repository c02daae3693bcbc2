import Skeleton from '@/components/screen/Skeleton'
import Card from '@/components/ui/Card'
import Column from '@/components/ui/Column'
import Row from '@/components/ui/Row'
import { sizes } from '@/theme'

export default function MessageSkeleton() {
  return (
    <Card>
      <Row>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
        <Column isFlexible gap="small">
          <Skeleton width="55%" height={14} />
          <Skeleton width="35%" height={10} />
        </Column>
      </Row>
      <Skeleton height={12} />
      <Skeleton width="70%" height={12} />
      <Skeleton height={sizes.touchTarget} />
    </Card>
  )
}
