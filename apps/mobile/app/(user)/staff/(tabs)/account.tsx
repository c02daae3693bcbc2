import AccountScreen from '@/components/account/AccountScreen'

export default function StaffAccountRoute() {
  return <AccountScreen kind="tab" />
}
