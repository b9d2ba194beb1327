import type {ClientRecord} from '../../api/generated';

export function ClientNotesTab(_props: {record: ClientRecord}) {
  return null;
}
