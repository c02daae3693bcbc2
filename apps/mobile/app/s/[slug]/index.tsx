export { default } from '@/components/guestSite/GuestHome'
