import type {ClientRecord} from '../../api/generated';

export function ClientPaymentsTab(_props: {record: ClientRecord}) {
  return null;
}
