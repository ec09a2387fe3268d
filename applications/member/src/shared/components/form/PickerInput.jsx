import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatCalendarDate, formatTimeOfDay } from '../../utils/format';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

// The picker deals in instants. Noon, and a day on which no clocks change, keep both from shifting.
const MODES = {
  date: {
    icon: 'calendar-month-outline',
    display: 'inline',
    show: formatCalendarDate,
    toInstant: (date) => dayjs(`${date}T12:00`),
    pattern: 'YYYY-MM-DD',
  },
  time: {
    icon: 'clock-outline',
    display: 'spinner',
    show: formatTimeOfDay,
    toInstant: (time) => dayjs(`2025-01-15T${time}`),
    pattern: 'HH:mm',
  },
};

/** A box that opens the system's picker: a dialog on Android, a sheet on iOS. */
export function PickerInput({ mode, label, placeholder = 'Not set', invalid, value, onChange }) {
  const { icon, display, show, toInstant, pattern } = MODES[mode];
  const [draft, setDraft] = useState(null);
  const shown = value ? show(value) : placeholder;
  const close = () => setDraft(null);

  function choose(instant) {
    close();
    onChange(dayjs(instant).format(pattern));
  }

  function open() {
    Keyboard.dismiss();
    const start = toInstant(value || dayjs().format(pattern)).toDate();
    if (Platform.OS === 'ios') return setDraft(start);
    // As a component, Android's dialog would go back to `start` whenever the form is redrawn.
    return DateTimePickerAndroid.open({
      mode,
      value: start,
      onValueChange: (_, instant) => choose(instant),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        className={`min-h-[52px] flex-1 flex-row items-center gap-2 rounded-xl border bg-white px-4 active:opacity-70 ${invalid ? 'border-red-deep' : 'border-outline'}`}
      >
        <Text tone={value ? 'text' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name={icon} />
      </Pressable>
      {draft && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            testID="picker"
            mode={mode}
            display={display}
            themeVariant="light"
            value={draft}
            onValueChange={(_, instant) => setDraft(instant)}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}
