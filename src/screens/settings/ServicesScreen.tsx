import type {ServiceResponse} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import type {ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {CatalogScreen} from './CatalogScreen';
import {summarizeService} from './summaries';

export function ServicesScreen({navigation}: ScreenProps<'Services'>) {
  const renderServices = (services: ServiceResponse[]) => (
    <ListCard>
      {services.map(({id, name, active, ...terms}) => (
        <ListRow
          key={id}
          leading={
            <IconCircle
              icon="spa-outline"
              tone={active ? 'primary' : 'neutral'}
            />
          }
          title={name}
          subtitle={summarizeService(terms)}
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
