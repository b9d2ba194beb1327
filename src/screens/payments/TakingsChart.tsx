import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import type {TakingsBucket, TakingsPeriod} from '../../api/generated';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useTheme} from '../../context/ThemeContext';
import {
  formatDayOfMonth,
  formatMonthAndYear,
  formatShortDay,
  formatShortMonth,
  formatShortWeekday,
} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

const CHART_HEIGHT = 190;
const DATE_FORMATTERS = {
  week: {formatTick: formatShortWeekday, formatName: formatShortDay},
  month: {formatTick: formatDayOfMonth, formatName: formatShortDay},
  tax_year: {formatTick: formatShortMonth, formatName: formatMonthAndYear},
};

export function TakingsChart({
  period,
  buckets,
}: {
  period: TakingsPeriod;
  buckets: TakingsBucket[];
}) {
  const {t} = useTranslation();
  const {colors, fonts, typography} = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const {formatTick, formatName} = DATE_FORMATTERS[period];
  const describeBucket = ({firstDate, netPence}: TakingsBucket) =>
    `${formatName(firstDate)}: ${formatMoney(netPence)}`;

  return (
    <Stack gap="xs">
      <View
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={buckets}
            xKey="firstDate"
            yKey="netPence"
            width={width}
            height={CHART_HEIGHT}
            barRadius={4}
            yTickCount={4}
            legend={false}
            tooltip={false}
            formatXLabel={firstDate => formatTick(String(firstDate))}
            formatYLabel={formatMoney}
            interaction={{
              mode: 'tap',
              onSelect: ({dataIndex}) => setSelectedIndex(dataIndex),
              onDeselect: () => setSelectedIndex(undefined),
            }}
            accessibilityLabel={buckets
              .filter(({netPence}) => netPence !== 0)
              .map(describeBucket)
              .join(', ')}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.border,
              axis: colors.border,
              text: colors.text,
              mutedText: colors.textSecondary,
              series: [colors.accent],
              typography: {
                fontFamily: fonts.regular,
                axisLabelSize: typography.caption.fontSize,
              },
            }}
          />
        )}
      </View>
      <Text
        aria-live="polite"
        variant="label"
        align="center"
        color={selectedIndex === undefined ? 'textSecondary' : 'text'}>
        {selectedIndex === undefined
          ? t('payments.takings.chartHint')
          : describeBucket(buckets[selectedIndex])}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({chart: {height: CHART_HEIGHT}});
