import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Stack';
import {StatusChip} from '../../../components/StatusChip';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import type {ColorName} from '../../../theme';
import {formatDate, formatDayMonth} from '../../../utils/dates';
import type {PainScore} from './visits';

const MAX_POINT_COUNT = 10;
const CHART_HEIGHT = 150;

/** The latest scores. It renders nothing until two visits have one. */
export function PainChart({scores}: {scores: PainScore[]}) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const recentScores = scores.slice(-MAX_POINT_COUNT);
  if (recentScores.length < 2) {
    return null;
  }
  const hasAfterScores = recentScores.some(({after}) => after !== null);
  const points = recentScores
    .map(({visitStart, before}) =>
      t('clients.painChart.point', {
        date: formatDate(visitStart),
        score: before,
      }),
    )
    .join(', ');

  return (
    <Card
      title={t('clients.painChart.title')}
      accessory={
        <TrendChip
          first={recentScores[0].before}
          last={recentScores[recentScores.length - 1].before}
        />
      }>
      <View
        accessible
        role="img"
        aria-label={t('clients.painChart.description', {points})}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}>
        {width > 0 && <ScorePlot scores={recentScores} width={width} />}
      </View>
      {hasAfterScores && (
        <Row wrap gap="lg" style={styles.legend}>
          <LegendItem
            icon="circle-outline"
            color="primary"
            label={t('clients.painChart.before')}
          />
          <LegendItem
            icon="rhombus"
            color="success"
            label={t('clients.painChart.after')}
          />
        </Row>
      )}
    </Card>
  );
}

function ScorePlot({scores, width}: {scores: PainScore[]; width: number}) {
  const {colors, fonts, typography} = useTheme();
  return (
    <LineChart
      data={scores.map(score => ({...score}))}
      xKey="visitStart"
      series={[
        {
          yKey: 'before',
          color: colors.primary,
          strokeWidth: 2.5,
          area: true,
          areaFill: {fromOpacity: 0.2, toOpacity: 0.03},
          dot: {radius: 4, fill: colors.card, stroke: 'series', strokeWidth: 2},
        },
        {
          yKey: 'after',
          color: colors.success,
          strokeOpacity: 0,
          dot: {shape: 'diamond', radius: 4, fill: 'series', stroke: 'series'},
        },
      ]}
      width={width}
      height={CHART_HEIGHT}
      yDomain={[0, 10]}
      legend={false}
      showHorizontalGridLines
      labelStrategy="skip"
      formatXLabel={value => formatDayMonth(String(value))}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        axis: colors.border,
        text: colors.textSecondary,
        mutedText: colors.textSecondary,
        typography: {
          fontFamily: fonts.regular,
          axisLabelSize: typography.caption.fontSize,
        },
      }}
    />
  );
}

function TrendChip({first, last}: {first: number; last: number}) {
  const {t} = useTranslation();
  if (first === last) {
    return (
      <StatusChip
        tone="neutral"
        icon="trending-neutral"
        label={t('clients.painChart.steady', {last})}
      />
    );
  }
  const hasImproved = last < first;
  return (
    <StatusChip
      tone={hasImproved ? 'success' : 'warning'}
      icon={hasImproved ? 'trending-down' : 'trending-up'}
      label={t('clients.painChart.trend', {first, last})}
    />
  );
}

function LegendItem({
  icon,
  color,
  label,
}: {
  icon: IconName;
  color: ColorName;
  label: string;
}) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={12} color={color} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: {height: CHART_HEIGHT},
  legend: {justifyContent: 'center'},
});
