import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SectionTitle} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Footnote} from '../../components/Footnote';
import {Header} from '../../components/Header';
import type {IconName} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {useAppDispatch} from '../../store/hooks';
import {refreshPractice} from '../../store/sync/syncPractice';

interface CatalogScreenProps<Item> {
  kind: 'locations' | 'services';
  emptyIcon: IconName;
  items: Item[];
  renderItems(items: Item[]): ReactNode;
  onAdd(): void;
}

/** The practice's locations or services: the active ones, then the deactivated ones. */
export function CatalogScreen<Item extends {active: boolean}>({
  kind,
  emptyIcon,
  items,
  renderItems,
  onAdd,
}: CatalogScreenProps<Item>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const activeItems = items.filter(({active}) => active);
  const inactiveItems = items.filter(({active}) => !active);
  return (
    <Screen
      header={<Header title={t(`settings.${kind}.title`)} />}
      footer={
        <Button
          fill
          needsConnection
          icon="plus"
          label={t(`settings.${kind}.add`)}
          onPress={onAdd}
        />
      }
      onRefresh={() => dispatch(refreshPractice())}>
      {items.length === 0 && (
        <EmptyState
          icon={emptyIcon}
          title={t(`settings.${kind}.emptyTitle`)}
          message={t(`settings.${kind}.emptyMessage`)}
        />
      )}
      {activeItems.length > 0 && renderItems(activeItems)}
      {inactiveItems.length > 0 && (
        <>
          <SectionTitle>{t('settings.inactiveSection')}</SectionTitle>
          {renderItems(inactiveItems)}
          <Footnote>{t('settings.inactiveNote')}</Footnote>
        </>
      )}
    </Screen>
  );
}
