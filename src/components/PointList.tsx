import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';

interface PointListProps {
  points: readonly {icon: IconName; text: string}[];
  iconColor?: ColorName;
}

/** Short statements, each led by an icon. */
export function PointList({points, iconColor = 'primary'}: PointListProps) {
  return (
    <Stack gap="sm">
      {points.map(({icon, text}) => (
        <Row key={text} gap="md" style={styles.point}>
          <Icon name={icon} size={20} color={iconColor} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  point: {alignItems: 'flex-start'},
  text: {flex: 1},
});
