import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LocationResponse} from '../../api/generated';
import {LOCATION_ICONS} from '../../components/AppointmentChips';
import {Card, Divider} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {CatalogScreen} from './CatalogScreen';
import {summarizeHours} from './hours/openingHours';

export function LocationsScreen({navigation}: ScreenProps<'Locations'>) {
  const renderLocations = (locations: LocationResponse[]) =>
    locations.map(location => (
      <Touchable
        key={location.id}
        onPress={() =>
          navigation.navigate('LocationForm', {locationId: location.id})
        }>
        <LocationCard location={location} />
      </Touchable>
    ));
  return (
    <CatalogScreen
      kind="locations"
      emptyIcon="map-marker-outline"
      items={usePractice().locations}
      renderItems={renderLocations}
      onAdd={() => navigation.navigate('LocationForm')}
    />
  );
}

function LocationCard({location}: {location: LocationResponse}) {
  const {t} = useTranslation();
  const {name, type, address, travelBufferMin, openingHours, active} = location;
  const detail =
    type === 'clinic'
      ? address || t('common.locationTypes.clinic')
      : t('settings.locations.travel', {count: travelBufferMin});
  return (
    <Card>
      <Row gap="md">
        <IconCircle
          icon={LOCATION_ICONS[type]}
          tone={active ? 'primary' : 'neutral'}
        />
        <Stack fill gap="none">
          <Text weight="semibold">{name}</Text>
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
      <Divider />
      <Stack gap="xs">
        {summarizeHours(openingHours).map(({days, times}) => (
          <Row key={days} style={styles.hours}>
            <Text variant="label" color="textSecondary">
              {days}
            </Text>
            <Text variant="label" align="right" tabular style={styles.times}>
              {times}
            </Text>
          </Row>
        ))}
        {openingHours.length === 0 && (
          <Row>
            <StatusChip
              tone="warning"
              icon="clock-outline"
              label={t('settings.hours.none')}
            />
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  hours: {alignItems: 'flex-start'},
  times: {flex: 1},
});
