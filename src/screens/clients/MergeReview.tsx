import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMergeClientsMutation, type ClientRecord} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RadioRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {SkeletonCards} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useClientRecord} from '../../store/queries';
import {formatDate} from '../../utils/dates';
import {formatPhone} from '../../utils/phones';
import {countVisits} from './detail/visits';
import {createResetToClientsAction} from './resetToClients';

interface MergeReviewProps {
  record: ClientRecord;
  otherClientId: string;
}

/** Shows both records, and merges them into the one that the therapist chooses. */
export function MergeReview({record, otherClientId}: MergeReviewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const otherQuery = useClientRecord(otherClientId);
  const [mergeClients] = useMergeClientsMutation();
  const [keptId, setKeptId] = useState(record.client.id);

  function describeRecord(candidate: ClientRecord) {
    const {phone, email, dob, createdAt} = candidate.client;
    const history = [
      t('clients.detail.visits', {count: countVisits(candidate)}),
      t('clients.merge.added', {date: formatDate(createdAt)}),
    ].join(' · ');
    const birth = dob && t('clients.merge.born', {date: formatDate(dob)});
    return [phone && formatPhone(phone), email, birth, history]
      .filter(Boolean)
      .join('\n');
  }

  async function mergeRecords() {
    const duplicateId =
      keptId === otherClientId ? record.client.id : otherClientId;
    await mergeClients({clientId: keptId, clientMerge: {duplicateId}}).unwrap();
    navigation.dispatch(createResetToClientsAction(keptId));
    showToast(t('clients.merge.merged'));
  }

  return (
    <QueryState query={otherQuery} skeleton={<SkeletonCards count={2} />}>
      {otherRecord => (
        <>
          <View role="radiogroup">
            {[record, otherRecord].map(candidate => (
              <RadioRow
                key={candidate.client.id}
                title={candidate.client.name}
                subtitle={describeRecord(candidate)}
                isSelected={candidate.client.id === keptId}
                onSelect={() => setKeptId(candidate.client.id)}
              />
            ))}
          </View>
          {haveDifferentBirthDates(record, otherRecord) && (
            <Banner tone="warning" message={t('clients.merge.differentDob')} />
          )}
          <Text variant="label" color="textSecondary">
            {t('clients.merge.explanation')}{' '}
            <Text variant="label" weight="semibold">
              {t('clients.merge.warning')}
            </Text>
          </Text>
          <Button
            needsConnection
            label={t('clients.merge.confirm')}
            onPress={mergeRecords}
          />
        </>
      )}
    </QueryState>
  );
}

function haveDifferentBirthDates(first: ClientRecord, second: ClientRecord) {
  const [firstDob, secondDob] = [first.client.dob, second.client.dob];
  return !!firstDob && !!secondDob && firstDob !== secondDob;
}
