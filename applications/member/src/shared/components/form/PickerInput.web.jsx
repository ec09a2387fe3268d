export function PickerInput({ mode, label, invalid, value, onChange }) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      className={`min-h-[52px] min-w-0 flex-1 rounded-xl border bg-white px-4 font-regular text-body text-text ${invalid ? 'border-red-deep' : 'border-outline'}`}
    />
  );
}
