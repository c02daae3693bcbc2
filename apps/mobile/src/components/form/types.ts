import type { Control, FieldValues, Path } from 'react-hook-form'

import type { FieldLabelProps } from './FieldFrame'

export interface FieldProps<Values extends FieldValues> extends FieldLabelProps {
  // The other two parameters are the form's context and parsed values, which a field never reads.
  control: Control<Values, any, any>
  name: Path<Values>
}
