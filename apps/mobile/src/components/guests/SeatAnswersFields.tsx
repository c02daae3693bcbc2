import { useWatch } from 'react-hook-form'

import SeatAnswerCard, { type SeatAnswersControl } from './SeatAnswerCard'

/** The answer, name and dietary note of each seat, for a form built on `seatAnswersFormSchema`. */
export default function SeatAnswersFields({ control, guestName }: { control: SeatAnswersControl; guestName: string }) {
  const seats = useWatch({ control, name: 'seat_answers' })
  return seats.map((seat, index) => (
    <SeatAnswerCard key={index} control={control} index={index} name={seat.name || (index === 0 ? guestName : '')} />
  ))
}
