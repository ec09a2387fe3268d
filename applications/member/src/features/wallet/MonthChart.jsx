import { palette } from '@pharmacy-club/shared/palette';
import { Card, IconButton, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatMonth, locale } from '@shared/utils/format';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from './BarChart';

const HEIGHT = 128;
const GAP = 6;
const initials = new Intl.DateTimeFormat(locale, { month: 'narrow', timeZone: 'UTC' });

function Bars({ months, chosen, onChoose }) {
  const [width, setWidth] = useState(0);
  const heights = months.map(({ earned }) => Math.max(Number(earned), 0));
  return (
    <View
      aria-hidden
      testID="month-bars"
      style={{ height: HEIGHT + 16 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={heights.map((value, index) => ({
            value,
            frontColor: index === chosen ? palette.skyDeep : palette.sky,
            disablePress: true,
          }))}
          maxValue={Math.max(...heights) || 1}
          height={HEIGHT}
          width={width}
          barWidth={width / months.length - GAP}
          spacing={GAP}
          initialSpacing={GAP / 2}
          endSpacing={0}
          barBorderTopLeftRadius={6}
          barBorderTopRightRadius={6}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisColor={palette.line}
          xAxisLabelsHeight={0}
          hideYAxisText
          hideRules
          disableScroll
        />
      )}
      {/* The whole column can be tapped, since a month with little earned has hardly any bar. */}
      <View className="absolute inset-0 flex-row">
        {months.map(({ month }, index) => (
          <View
            key={month}
            className="flex-1"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onChoose(index)}
          />
        ))}
      </View>
    </View>
  );
}

/** The arrows step through the same figures for whoever cannot see or tap the bars. */
export function MonthChart({ months }) {
  const money = useMoney();
  const [chosen, setChosen] = useState(months.length - 1);
  const stepTo = (index) => ({
    disabled: !months[index],
    tone: months[index] ? 'blue' : 'muted',
    className: months[index] ? '' : 'opacity-40',
    onPress: () => setChosen(index),
  });
  return (
    <Card>
      <View className="-mx-2 mb-2 flex-row items-center">
        <IconButton icon="chevron-left" label="Earlier month" {...stepTo(chosen - 1)} />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <Text variant="title" role="none">
            {money(months[chosen].earned)}
          </Text>
          <Text variant="small" tone="muted" className="text-center">
            {formatMonth(months[chosen].month)}
          </Text>
        </View>
        <IconButton icon="chevron-right" label="Later month" {...stepTo(chosen + 1)} />
      </View>
      <Bars months={months} chosen={chosen} onChoose={setChosen} />
      <View aria-hidden className="flex-row">
        {months.map(({ month }, index) => (
          <Text
            key={month}
            variant="caption"
            {...(index === chosen && { weight: 'bold', tone: 'ink' })}
            className="flex-1 text-center"
          >
            {initials.format(new Date(`${month}-15`))}
          </Text>
        ))}
      </View>
    </Card>
  );
}
