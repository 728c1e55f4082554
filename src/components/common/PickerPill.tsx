import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNativeViews } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import Pill from './Pill';

interface Props {
  mode: 'date' | 'time';
  label: string;
  text: string;
  value: Date;
  onChange(value: Date): void;
}

/** Opens the phone's own picker. */
const PickerPill = ({ mode, label, text, value, onChange }: Props) => {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { DatePicker } = useNativeViews();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        icon={mode === 'date' ? 'calendar-days' : 'clock'}
        label={text}
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          mode={mode}
          value={value}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          dark={dark}
          onConfirm={picked => {
            setOpen(false);
            onChange(picked);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default PickerPill;
