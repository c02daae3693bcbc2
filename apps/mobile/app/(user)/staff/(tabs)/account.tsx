export default function StaffAccountRoute() {
  return <AccountScreen kind="tab" />
}
