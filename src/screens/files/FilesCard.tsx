import type {ClientRecord} from '../../api/generated';

export function FilesCard(_props: {
  record: ClientRecord;
  appointmentId?: string;
}) {
  return null;
}
