import {useTranslation} from 'react-i18next';
import type {ServiceResponse} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import type {ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {formatMoney} from '../../utils/money';
import {CatalogScreen} from './CatalogScreen';

export function ServicesScreen({navigation}: ScreenProps<'Services'>) {
  const {t} = useTranslation();
  const renderServices = (services: ServiceResponse[]) => (
    <ListCard>
      {services.map(({id, name, durationMin, pricePence, active}) => (
        <ListRow
          key={id}
          leading={
            <IconCircle
              icon="spa-outline"
              tone={active ? 'primary' : 'neutral'}
            />
          }
          title={name}
          subtitle={[
            t('common.minutes', {count: durationMin}),
            pricePence > 0
              ? formatMoney(pricePence)
              : t('settings.services.free'),
          ].join(' · ')}
          onPress={() => navigation.navigate('ServiceForm', {serviceId: id})}
        />
      ))}
    </ListCard>
  );
  return (
    <CatalogScreen
      kind="services"
      emptyIcon="spa-outline"
      items={usePractice().services}
      renderItems={renderServices}
      onAdd={() => navigation.navigate('ServiceForm')}
    />
  );
}
