export default function StaffLayout() {
  if (useUser().role !== 'staff') return <Redirect href="/" />
  return <Stack screenOptions={stackOptions} />
}
