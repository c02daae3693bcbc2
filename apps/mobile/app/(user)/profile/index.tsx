import AccountScreen from '@/components/account/AccountScreen'
import { useUser } from '@/hooks/useUser'

/** The account of a user without a site. It is their first screen while its deletion is pending. */
export default function ProfileRoute() {
  return <AccountScreen kind={useUser().purge_at ? 'root' : 'pushed'} />
}
