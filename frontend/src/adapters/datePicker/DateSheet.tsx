import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { DatePickerProps } from './types';

interface DateSheetProps extends DatePickerProps {
  /** Its `onSelect` changes only the draft, which the Done button confirms. */
  renderCalendar: (props: DatePickerProps) => ReactElement;
}

export function DateSheet({ renderCalendar, ...props }: DateSheetProps): ReactElement {
  const [draftDate, setDraftDate] = useState(props.value);
  return (
    <BottomSheet
      isVisible
      title="Date of the run"
      onClose={props.onDismiss}
      footer={<Button label="Done" onPress={() => props.onSelect(draftDate)} />}
    >
      {renderCalendar({ ...props, value: draftDate, onSelect: setDraftDate })}
    </BottomSheet>
  );
}
