import type {
  ChangesPage,
  ClientRecord,
  ClientResponse,
  NewSoapNote,
  Schedule,
  SoapNoteUpdate,
  Today,
} from '../src/api/generated';
import {
  applyPendingActions,
  type QueuedAction,
} from '../src/store/slices/queue';
import {buildDirectoryEntry, buildNote, NOW} from './factories';
import type {InMemoryServer} from './InMemoryServer';
import {ServerError} from './ServerError';

/** The routes that every session uses. A test adds the others with `addRoute`. */
export function addDefaultRoutes(server: InMemoryServer): void {
  server.addRoute('POST /auth/sign-in', () => ({
    token: `token-${server.requests.length}`,
  }));
  server.addRoute('POST /auth/sign-out', () => null);
  server.addRoute('POST /calendar/sync', () => null);
  server.addRoute('GET /practice', () => server.practice);
  server.addRoute('PATCH /account', ({body}) =>
    Object.assign(server.practice.account, body),
  );
  addScheduleRoutes(server);
  addClientRoutes(server);
  addNoteRoutes(server);
}

function addScheduleRoutes(server: InMemoryServer) {
  server.addRoute('GET /today', (): Today => ({
    date: NOW.slice(0, 10),
    appointments: [],
    outstanding: [],
    outstandingCount: 0,
  }));
  server.addRoute('GET /schedule', (): Schedule => ({
    appointments: server.data.appointments,
    busyBlocks: [],
  }));
  server.addRoute<{occurredAt: string}>(
    'POST /appointments/:id/(?<type>start|pause|resume|complete)',
    ({params, body}) => {
      const appointment = findById(server.data.appointments, params.id);
      const action = {
        ...body,
        type: params.type,
        appointmentId: params.id,
      } as QueuedAction;
      return Object.assign(
        appointment,
        applyPendingActions(appointment, [action]),
      );
    },
  );
}

function addClientRoutes(server: InMemoryServer) {
  function buildRecord(client: ClientResponse): ClientRecord {
    const lists = Object.entries(server.data).map(([name, rows]) => [
      name,
      rows.filter(row => row.clientId === client.id),
    ]);
    return {client, ...Object.fromEntries(lists)};
  }

  server.addRoute('GET /clients', () => ({
    items: server.clients.map(buildDirectoryEntry),
    nextCursor: null,
  }));
  server.addRoute('GET /clients/:id/record', ({params}) =>
    buildRecord(findById(server.clients, params.id)),
  );
  server.addRoute('GET /changes', (): ChangesPage => ({
    items: server.clients.map(client => ({
      clientId: client.id,
      entry: buildDirectoryEntry(client),
      record: buildRecord(client),
    })),
    nextCursor: 1,
    remainingCount: 0,
  }));
}

function addNoteRoutes(server: InMemoryServer) {
  const createConflict = (note: unknown) =>
    new ServerError(409, {
      code: 'note_conflict',
      message: 'The note has changed.',
      note,
    });

  server.addRoute<NewSoapNote>('POST /soap-notes', ({body}) => {
    const existingNote = server.data.soapNotes.find(
      note => note.appointmentId === body.appointmentId,
    );
    if (existingNote) {
      throw createConflict(existingNote);
    }
    const note = buildNote({
      ...body,
      clientId: findById(server.data.appointments, body.appointmentId).clientId,
    });
    server.data.soapNotes.unshift(note);
    return note;
  });
  server.addRoute<SoapNoteUpdate>('PATCH /soap-notes/:id', ({params, body}) => {
    const note = findById(server.data.soapNotes, params.id);
    if (note.signedAt || note.version !== body.version) {
      throw createConflict(note);
    }
    return Object.assign(note, body, {version: note.version + 1});
  });
}

export function findById<Row extends {id: string}>(
  rows: Row[],
  id: string,
): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new ServerError(404, {
      code: 'not_found',
      message: 'We couldn’t find that.',
    });
  }
  return row;
}
