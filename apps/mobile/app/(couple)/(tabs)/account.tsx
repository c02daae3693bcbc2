export default function AccountRoute() {
  return <AccountScreen kind="tab" />
}
