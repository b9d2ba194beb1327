import {ActivityIndicator} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Card} from './Card';
import {ProgressRing} from './ProgressRing';
import {Row, Stack} from './Stack';
import {Text} from './Text';

interface ProgressCardProps {
  title: string;
  message: string;
  /** From 0 to 100. Without it, the card shows a spinner. */
  percent?: number;
}

export function ProgressCard({title, message, percent}: ProgressCardProps) {
  const {colors} = useTheme();
  return (
    <Card>
      <Row
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="lg">
        <ProgressRing
          progress={(percent ?? 0) / 100}
          size={68}
          strokeWidth={7}
          color="accent"
          trackColor="primaryContainer">
          {percent === undefined ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Text
              variant="label"
              weight="bold"
              tabular
              maxFontSizeMultiplier={1.1}>
              {`${percent}%`}
            </Text>
          )}
        </ProgressRing>
        <Stack fill gap="none">
          <Text weight="semibold">{title}</Text>
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
