/** The library calls these components as plain functions, so they use no hooks or fragments. */
import {
  FlexWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';
import type {ColorName, FontWeight, Theme} from '../../theme';
import {MAX_ROW_COUNT} from '../../widget/buildTimeline';
import type {WidgetEntry, WidgetRow} from '../widget';

const HEADER_HEIGHT = 38;
const MAX_ROW_HEIGHT = 56;
const TIME_WIDTH = 58;

interface AndroidWidgetViewProps {
  entry: WidgetEntry;
  /** In dp. */
  height: number;
  theme: Theme;
}

export function AndroidWidgetView({
  entry,
  height,
  theme,
}: AndroidWidgetViewProps) {
  const {heading, countLabel, rows, notice} = entry;
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    Math.floor((height - HEADER_HEIGHT) / MAX_ROW_COUNT),
  );
  const styles = createStyles(theme);
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[heading, countLabel, notice?.title, notice?.message]
        .filter(Boolean)
        .join(', ')}
      style={styles.card}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.fill}>
          <TextWidget text={heading} {...SINGLE_LINE} style={styles.heading} />
        </FlexWidget>
        <TextWidget
          text={countLabel ?? ''}
          {...SINGLE_LINE}
          style={styles.count}
        />
      </FlexWidget>
      {notice ? (
        <FlexWidget style={styles.notice}>
          <TextWidget text={notice.title} style={styles.noticeTitle} />
          <TextWidget text={notice.message} style={styles.noticeMessage} />
        </FlexWidget>
      ) : (
        rows.map(row => (
          <AppointmentRow
            key={row.url}
            row={row}
            height={rowHeight}
            theme={theme}
          />
        ))
      )}
    </FlexWidget>
  );
}

function AppointmentRow({
  row,
  height,
  theme,
}: {
  row: WidgetRow;
  height: number;
  theme: Theme;
}) {
  const {time, firstName, location, url} = row;
  const styles = createStyles(theme);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: url}}
      accessibilityLabel={`${time}, ${firstName}, ${location}`}
      style={{...styles.row, height}}>
      <TextWidget
        text={time}
        maxLines={1}
        allowFontScaling={false}
        style={styles.time}
      />
      <TextWidget text={firstName} {...SINGLE_LINE} style={styles.name} />
      <FlexWidget style={styles.locationCell}>
        <TextWidget text={location} {...SINGLE_LINE} style={styles.location} />
      </FlexWidget>
    </FlexWidget>
  );
}

const SINGLE_LINE = {maxLines: 1, truncate: 'END'} as const;

function createStyles({colors, fonts, radii, spacing}: Theme) {
  const getColor = (name: ColorName) => colors[name] as HexColor;
  const createText = (
    fontSize: number,
    weight: FontWeight,
    color: ColorName,
  ) => ({
    fontSize,
    fontFamily: fonts[weight],
    color: getColor(color),
  });
  const line = {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  } as const;
  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      borderRadius: radii.card,
      backgroundColor: getColor('card'),
    },
    header: {
      ...line,
      height: HEADER_HEIGHT,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: getColor('header'),
    },
    fill: {flex: 1},
    heading: createText(14, 'semibold', 'onHeader'),
    count: createText(12, 'regular', 'onHeader'),
    row: line,
    time: {...createText(15, 'semibold', 'primary'), width: TIME_WIDTH},
    name: {...createText(15, 'semibold', 'text'), marginRight: spacing.sm},
    locationCell: {flex: 1, alignItems: 'flex-end'},
    location: createText(13, 'regular', 'textSecondary'),
    notice: {
      flex: 1,
      width: 'match_parent',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
    noticeTitle: {...createText(17, 'semibold', 'text'), textAlign: 'center'},
    noticeMessage: {
      ...createText(13, 'regular', 'textSecondary'),
      textAlign: 'center',
      marginTop: 2,
    },
  } as const;
}
