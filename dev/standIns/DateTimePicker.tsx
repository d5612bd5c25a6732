import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '@/device/adapters';
import './DateTimePicker.css';

export function DateTimePicker({
  mode,
  value,
  labels,
  colorScheme,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [draftValue, setDraftValue] = useState(value);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="date-time-picker"
      style={{ colorScheme }}
      aria-label={labels.title}
      onCancel={onDismiss}
      onClick={(event) => {
        event.stopPropagation();
        const isBackdropClick = event.target === event.currentTarget;
        if (isBackdropClick) onDismiss();
      }}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm(draftValue);
        }}
      >
        <h2>{labels.title}</h2>
        <input
          type={mode}
          required
          max={mode === 'date' ? '9999-12-31' : undefined}
          aria-label={labels.title}
          value={draftValue}
          onChange={(event) => setDraftValue(event.target.value)}
        />
        <button type="button" onClick={onDismiss}>
          {labels.cancel}
        </button>
        <button type="submit">{labels.confirm}</button>
      </form>
    </dialog>
  );
}
