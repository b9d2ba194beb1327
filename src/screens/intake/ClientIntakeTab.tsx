import type {ClientRecord} from '../../api/generated';

export function ClientIntakeTab(_props: {record: ClientRecord}) {
  return null;
}
