import dayjs from 'dayjs';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '../../../src/types/nativeViews';
import Sheet from './Sheet';

const DatePicker = ({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) => {
  const [parts, setParts] = useState({
    date: dayjs(value).format('YYYY-MM-DD'),
    time: dayjs(value).format('HH:mm'),
  });

  return createPortal(
    <Sheet title={title} cancelLabel={cancelLabel} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={({ target }) => setParts({ ...parts, [mode]: target.value })}
      />
      <button
        className="primary"
        disabled={!parts[mode]}
        onClick={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
      >
        {confirmLabel}
      </button>
    </Sheet>,
    document.body,
  );
};

export default DatePicker;
