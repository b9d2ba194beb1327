import {t} from 'i18next';
import {View, type DimensionValue} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Card} from './Card';
import {Row, Stack} from './Stack';

export function Skeleton({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}) {
  const {colors, radii} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radii.control,
        backgroundColor: colors.neutralContainer,
      }}
    />
  );
}

/** The shape of a list of cards. */
export function SkeletonCards({count = 3}: {count?: number}) {
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <Row gap="lg">
            <Skeleton width={48} height={48} />
            <Stack fill gap="sm">
              <Skeleton width="55%" height={16} />
              <Skeleton width="85%" />
              <Skeleton width="35%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
