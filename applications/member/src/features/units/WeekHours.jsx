import { View } from 'react-native';
import { DAY_NAMES, MS_PER_MINUTE, shortDate } from '@pharmacy-club/shared/hours/calendar';
import { lastNightsClosing } from '@pharmacy-club/shared/hours/opening-state';
import { comingDays } from '@pharmacy-club/shared/hours/schedule';
import { zoneClock } from '@pharmacy-club/shared/hours/zone-clock';
import { Card, Section, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { formatTimeOfDay } from '@shared/utils/format';
import { formatSpans } from './unit-text';

/** After midnight, today's hours begin with what is left of last night's. */
function linesOf(spans, openUntil) {
  if (!openUntil) return spans ? formatSpans(spans) : ['Not listed'];
  return [`Until ${formatTimeOfDay(openUntil)}`, ...(spans?.length ? formatSpans(spans) : [])];
}

function Day({ title, day: { spans, special }, isToday, openUntil }) {
  const stacked = useLargeText();
  const weight = isToday ? 'semibold' : 'regular';
  const tone = isToday ? 'ink' : 'text';
  return (
    <View accessible className={`rounded-xl px-3 py-2 ${isToday ? 'bg-sky-tint' : ''}`}>
      <View className={stacked ? '' : 'flex-row justify-between gap-3'}>
        <Text weight={stacked ? 'semibold' : weight} tone={tone} className="shrink">
          {title}
        </Text>
        <Text
          weight={weight}
          tone={spans?.length || openUntil ? tone : 'muted'}
          className={stacked ? '' : 'text-right'}
        >
          {linesOf(spans, openUntil).join('\n')}
        </Text>
      </View>
      {special && (
        <Text variant="small" weight="medium" tone="amber">
          {special.note ? `Special hours: ${special.note}` : 'Special hours'}
        </Text>
      )}
    </View>
  );
}

/** A line for a member whose phone shows another time than the unit's door. */
function ZoneNote({ unit, now }) {
  const wall = zoneClock(unit.timeZone, now).wall;
  const phoneWall = now / MS_PER_MINUTE - new Date(now).getTimezoneOffset();
  if (wall === phoneWall) return null;
  return (
    <Text variant="small" tone="muted">
      {`These are local times in ${unit.city}.`}
    </Text>
  );
}

/** The next seven days as they will really be, then special dates further ahead. */
export function WeekHours({ unit }) {
  const now = useCurrentMinute();
  const { week, later } = comingDays(unit, now);
  return (
    <>
      <Section title="Opening hours">
        {week.some(({ spans }) => spans) ? (
          <>
            <Card padded={false} className="p-2">
              {week.map((day, ahead) => (
                <Day
                  key={day.date}
                  day={day}
                  isToday={ahead === 0}
                  openUntil={ahead === 0 && lastNightsClosing(unit, now)}
                  title={ahead === 0 ? 'Today' : DAY_NAMES[day.day]}
                />
              ))}
            </Card>
            <ZoneNote unit={unit} now={now} />
          </>
        ) : (
          <Card>
            <Text>{`This unit has not listed its hours.${unit.phone ? ' Call before you go.' : ''}`}</Text>
          </Card>
        )}
      </Section>
      {later.length > 0 && (
        <Section title="Coming up">
          <Card padded={false} className="p-2">
            {later.map((day) => (
              <Day
                key={day.date}
                day={day}
                title={`${DAY_NAMES[day.day]} ${shortDate(day.date)}`}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
