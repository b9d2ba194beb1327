import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Account_Lifecycle",
  "Practice",
  "Clients",
  "Appointments",
  "Transitions",
  "Password_Reset",
  "Auth",
  "Booking",
  "Busy_Blocks",
  "Calendar_Sync",
  "Records",
  "Client_Import",
  "Record_Documents",
  "Availability",
  "Notifications",
  "Intake",
  "Scheduling_Settings",
  "Media",
  "Payments",
  "Receipts",
  "Soap_Notes",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["Account_Lifecycle"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["Practice"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg,
        }),
        invalidatesTags: ["Practice"],
      }),
      getAccountDeletionPreview: build.query<
        GetAccountDeletionPreviewApiResponse,
        GetAccountDeletionPreviewApiArg
      >({
        query: () => ({ url: `/account/deletion-preview` }),
        providesTags: ["Account_Lifecycle"],
      }),
      getPracticeExport: build.query<
        GetPracticeExportApiResponse,
        GetPracticeExportApiArg
      >({
        query: () => ({ url: `/account/export` }),
        providesTags: ["Account_Lifecycle"],
      }),
      startPracticeExport: build.mutation<
        StartPracticeExportApiResponse,
        StartPracticeExportApiArg
      >({
        query: () => ({ url: `/account/export`, method: "POST" }),
        invalidatesTags: ["Account_Lifecycle"],
      }),
      downloadPracticeExport: build.query<
        DownloadPracticeExportApiResponse,
        DownloadPracticeExportApiArg
      >({
        query: () => ({ url: `/account/export/download` }),
        providesTags: ["Account_Lifecycle"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/account/password`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Account_Lifecycle"],
      }),
      createAlert: build.mutation<CreateAlertApiResponse, CreateAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Clients"],
      }),
      updateAlert: build.mutation<UpdateAlertApiResponse, UpdateAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${queryArg.alertId}`,
          method: "PATCH",
          body: queryArg.alertPatch,
        }),
        invalidatesTags: ["Clients"],
      }),
      reopenAlert: build.mutation<ReopenAlertApiResponse, ReopenAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${queryArg}/reopen`,
          method: "POST",
        }),
        invalidatesTags: ["Clients"],
      }),
      resolveAlert: build.mutation<ResolveAlertApiResponse, ResolveAlertApiArg>(
        {
          query: (queryArg) => ({
            url: `/alerts/${queryArg}/resolve`,
            method: "POST",
          }),
          invalidatesTags: ["Clients"],
        },
      ),
      listAppointments: build.query<
        ListAppointmentsApiResponse,
        ListAppointmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments`,
          params: {
            clientId: queryArg.clientId,
            status: queryArg.status,
            outstanding: queryArg.outstanding,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Appointments"],
      }),
      createAppointment: build.mutation<
        CreateAppointmentApiResponse,
        CreateAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Appointments"],
      }),
      getAppointment: build.query<
        GetAppointmentApiResponse,
        GetAppointmentApiArg
      >({
        query: (queryArg) => ({ url: `/appointments/${queryArg}` }),
        providesTags: ["Appointments"],
      }),
      updateAppointment: build.mutation<
        UpdateAppointmentApiResponse,
        UpdateAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}`,
          method: "PATCH",
          body: queryArg.appointmentPatch,
        }),
        invalidatesTags: ["Appointments"],
      }),
      cancelAppointment: build.mutation<
        CancelAppointmentApiResponse,
        CancelAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}/cancel`,
          method: "POST",
          body: queryArg.transition,
        }),
        invalidatesTags: ["Transitions"],
      }),
      completeAppointment: build.mutation<
        CompleteAppointmentApiResponse,
        CompleteAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}/complete`,
          method: "POST",
          body: queryArg.transition,
        }),
        invalidatesTags: ["Transitions"],
      }),
      markNoShow: build.mutation<MarkNoShowApiResponse, MarkNoShowApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}/no-show`,
          method: "POST",
          body: queryArg.transition,
        }),
        invalidatesTags: ["Transitions"],
      }),
      pauseAppointment: build.mutation<
        PauseAppointmentApiResponse,
        PauseAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}/pause`,
          method: "POST",
          body: queryArg.transition,
        }),
        invalidatesTags: ["Transitions"],
      }),
      listRebookingOptions: build.query<
        ListRebookingOptionsApiResponse,
        ListRebookingOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg}/rebooking-options`,
        }),
        providesTags: ["Appointments"],
      }),
      resumeAppointment: build.mutation<
        ResumeAppointmentApiResponse,
        ResumeAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}/resume`,
          method: "POST",
          body: queryArg.transition,
        }),
        invalidatesTags: ["Transitions"],
      }),
      startAppointment: build.mutation<
        StartAppointmentApiResponse,
        StartAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}/start`,
          method: "POST",
          body: queryArg.transition,
        }),
        invalidatesTags: ["Transitions"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Password_Reset"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/sign-in`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["Auth"],
      }),
      createPublicBooking: build.mutation<
        CreatePublicBookingApiResponse,
        CreatePublicBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/book/${queryArg.slug}/appointments`,
          method: "POST",
          body: queryArg.publicBooking,
        }),
        invalidatesTags: ["Booking"],
      }),
      listPublicSlots: build.query<
        ListPublicSlotsApiResponse,
        ListPublicSlotsApiArg
      >({
        query: (queryArg) => ({
          url: `/book/${queryArg.slug}/slots`,
          params: {
            serviceId: queryArg.serviceId,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: ["Booking"],
      }),
      listBusyBlocks: build.query<
        ListBusyBlocksApiResponse,
        ListBusyBlocksApiArg
      >({
        query: (queryArg) => ({
          url: `/busy-blocks`,
          params: {
            startDate: queryArg,
          },
        }),
        providesTags: ["Busy_Blocks"],
      }),
      createBusyBlock: build.mutation<
        CreateBusyBlockApiResponse,
        CreateBusyBlockApiArg
      >({
        query: (queryArg) => ({
          url: `/busy-blocks`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Busy_Blocks"],
      }),
      deleteBusyBlock: build.mutation<
        DeleteBusyBlockApiResponse,
        DeleteBusyBlockApiArg
      >({
        query: (queryArg) => ({
          url: `/busy-blocks/${queryArg}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Busy_Blocks"],
      }),
      updateBusyBlock: build.mutation<
        UpdateBusyBlockApiResponse,
        UpdateBusyBlockApiArg
      >({
        query: (queryArg) => ({
          url: `/busy-blocks/${queryArg.blockId}`,
          method: "PATCH",
          body: queryArg.busyBlockPatch,
        }),
        invalidatesTags: ["Busy_Blocks"],
      }),
      connectCalendar: build.mutation<
        ConnectCalendarApiResponse,
        ConnectCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/calendar/connect`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Calendar_Sync"],
      }),
      disconnectCalendar: build.mutation<
        DisconnectCalendarApiResponse,
        DisconnectCalendarApiArg
      >({
        query: () => ({ url: `/calendar/disconnect`, method: "POST" }),
        invalidatesTags: ["Calendar_Sync"],
      }),
      discoverCalendars: build.mutation<
        DiscoverCalendarsApiResponse,
        DiscoverCalendarsApiArg
      >({
        query: (queryArg) => ({
          url: `/calendar/discover`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Calendar_Sync"],
      }),
      revokeCalendarFeed: build.mutation<
        RevokeCalendarFeedApiResponse,
        RevokeCalendarFeedApiArg
      >({
        query: () => ({ url: `/calendar/feed`, method: "DELETE" }),
        invalidatesTags: ["Calendar_Sync"],
      }),
      createCalendarFeed: build.mutation<
        CreateCalendarFeedApiResponse,
        CreateCalendarFeedApiArg
      >({
        query: () => ({ url: `/calendar/feed`, method: "POST" }),
        invalidatesTags: ["Calendar_Sync"],
      }),
      getCalendarStatus: build.query<
        GetCalendarStatusApiResponse,
        GetCalendarStatusApiArg
      >({
        query: () => ({ url: `/calendar/status` }),
        providesTags: ["Calendar_Sync"],
      }),
      syncCalendar: build.mutation<SyncCalendarApiResponse, SyncCalendarApiArg>(
        {
          query: () => ({ url: `/calendar/sync`, method: "POST" }),
          invalidatesTags: ["Calendar_Sync"],
        },
      ),
      listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
        query: (queryArg) => ({
          url: `/changes`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Records"],
      }),
      listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
        query: (queryArg) => ({
          url: `/clients`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ["Records"],
      }),
      createClient: build.mutation<CreateClientApiResponse, CreateClientApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients`,
            method: "POST",
            body: queryArg,
          }),
          invalidatesTags: ["Clients"],
        },
      ),
      importClients: build.mutation<
        ImportClientsApiResponse,
        ImportClientsApiArg
      >({
        query: (queryArg) => ({
          url: `/clients/import`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Client_Import"],
      }),
      deleteClient: build.mutation<DeleteClientApiResponse, DeleteClientApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients/${queryArg}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Records"],
        },
      ),
      getClient: build.query<GetClientApiResponse, GetClientApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg}` }),
        providesTags: ["Clients"],
      }),
      updateClient: build.mutation<UpdateClientApiResponse, UpdateClientApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients/${queryArg.clientId}`,
            method: "PATCH",
            body: queryArg.clientPatch,
          }),
          invalidatesTags: ["Clients"],
        },
      ),
      getClientDeletionSummary: build.query<
        GetClientDeletionSummaryApiResponse,
        GetClientDeletionSummaryApiArg
      >({
        query: (queryArg) => ({ url: `/clients/${queryArg}/deletion-summary` }),
        providesTags: ["Records"],
      }),
      mergeClients: build.mutation<MergeClientsApiResponse, MergeClientsApiArg>(
        {
          query: (queryArg) => ({
            url: `/clients/${queryArg.clientId}/merge`,
            method: "POST",
            body: queryArg.clientMerge,
          }),
          invalidatesTags: ["Records"],
        },
      ),
      downloadClientRecordPdf: build.query<
        DownloadClientRecordPdfApiResponse,
        DownloadClientRecordPdfApiArg
      >({
        query: (queryArg) => ({ url: `/clients/${queryArg}/pdf` }),
        providesTags: ["Record_Documents"],
      }),
      getClientRecord: build.query<
        GetClientRecordApiResponse,
        GetClientRecordApiArg
      >({
        query: (queryArg) => ({ url: `/clients/${queryArg}/record` }),
        providesTags: ["Records"],
      }),
      listConflicts: build.query<ListConflictsApiResponse, ListConflictsApiArg>(
        {
          query: (queryArg) => ({
            url: `/conflicts`,
            params: {
              serviceId: queryArg.serviceId,
              locationId: queryArg.locationId,
              appointmentId: queryArg.appointmentId,
              start: queryArg.start,
            },
          }),
          providesTags: ["Availability"],
        },
      ),
      registerDeviceToken: build.mutation<
        RegisterDeviceTokenApiResponse,
        RegisterDeviceTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/device-tokens`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Notifications"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            after: queryArg.after,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      markEventsRead: build.mutation<
        MarkEventsReadApiResponse,
        MarkEventsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/events/read`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Notifications"],
      }),
      listFreeTimes: build.query<ListFreeTimesApiResponse, ListFreeTimesApiArg>(
        {
          query: (queryArg) => ({
            url: `/free-times`,
            params: {
              serviceId: queryArg.serviceId,
              locationId: queryArg.locationId,
              appointmentId: queryArg.appointmentId,
              date: queryArg.date,
            },
          }),
          providesTags: ["Availability"],
        },
      ),
      listIntakeForms: build.query<
        ListIntakeFormsApiResponse,
        ListIntakeFormsApiArg
      >({
        query: (queryArg) => ({
          url: `/intake-forms`,
          params: {
            clientId: queryArg.clientId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Intake"],
      }),
      createIntakeForm: build.mutation<
        CreateIntakeFormApiResponse,
        CreateIntakeFormApiArg
      >({
        query: (queryArg) => ({
          url: `/intake-forms`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Intake"],
      }),
      getIntakeForm: build.query<GetIntakeFormApiResponse, GetIntakeFormApiArg>(
        {
          query: (queryArg) => ({ url: `/intake-forms/${queryArg}` }),
          providesTags: ["Intake"],
        },
      ),
      reviewIntakeForm: build.mutation<
        ReviewIntakeFormApiResponse,
        ReviewIntakeFormApiArg
      >({
        query: (queryArg) => ({
          url: `/intake-forms/${queryArg}/review`,
          method: "POST",
        }),
        invalidatesTags: ["Intake"],
      }),
      listCustomQuestions: build.query<
        ListCustomQuestionsApiResponse,
        ListCustomQuestionsApiArg
      >({
        query: () => ({ url: `/intake-questions` }),
        providesTags: ["Intake"],
      }),
      replaceCustomQuestions: build.mutation<
        ReplaceCustomQuestionsApiResponse,
        ReplaceCustomQuestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/intake-questions`,
          method: "PUT",
          body: queryArg,
        }),
        invalidatesTags: ["Intake"],
      }),
      getLimits: build.query<GetLimitsApiResponse, GetLimitsApiArg>({
        query: () => ({ url: `/limits` }),
        providesTags: ["Scheduling_Settings"],
      }),
      updateLimits: build.mutation<UpdateLimitsApiResponse, UpdateLimitsApiArg>(
        {
          query: (queryArg) => ({
            url: `/limits`,
            method: "PATCH",
            body: queryArg,
          }),
          invalidatesTags: ["Scheduling_Settings"],
        },
      ),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: () => ({ url: `/locations` }),
          providesTags: ["Scheduling_Settings"],
        },
      ),
      createLocation: build.mutation<
        CreateLocationApiResponse,
        CreateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Scheduling_Settings"],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.locationId}`,
          method: "PATCH",
          body: queryArg.locationPatch,
        }),
        invalidatesTags: ["Scheduling_Settings"],
      }),
      movePublicBooking: build.mutation<
        MovePublicBookingApiResponse,
        MovePublicBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/manage/${queryArg.token}/move`,
          method: "POST",
          body: queryArg.publicMove,
        }),
        invalidatesTags: ["Booking"],
      }),
      listMoveSlots: build.query<ListMoveSlotsApiResponse, ListMoveSlotsApiArg>(
        {
          query: (queryArg) => ({ url: `/manage/${queryArg}/slots` }),
          providesTags: ["Booking"],
        },
      ),
      uploadMediaFile: build.mutation<
        UploadMediaFileApiResponse,
        UploadMediaFileApiArg
      >({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Media"],
      }),
      deleteMediaFile: build.mutation<
        DeleteMediaFileApiResponse,
        DeleteMediaFileApiArg
      >({
        query: (queryArg) => ({ url: `/media/${queryArg}`, method: "DELETE" }),
        invalidatesTags: ["Media"],
      }),
      downloadMediaFile: build.query<
        DownloadMediaFileApiResponse,
        DownloadMediaFileApiArg
      >({
        query: (queryArg) => ({ url: `/media/${queryArg}` }),
        providesTags: ["Media"],
      }),
      downloadMediaThumbnail: build.query<
        DownloadMediaThumbnailApiResponse,
        DownloadMediaThumbnailApiArg
      >({
        query: (queryArg) => ({ url: `/media/${queryArg}/thumbnail` }),
        providesTags: ["Media"],
      }),
      createPayment: build.mutation<
        CreatePaymentApiResponse,
        CreatePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Payments"],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg}` }),
        providesTags: ["Payments"],
      }),
      downloadReceipt: build.query<
        DownloadReceiptApiResponse,
        DownloadReceiptApiArg
      >({
        query: (queryArg) => ({ url: `/payments/${queryArg}/receipt` }),
        providesTags: ["Receipts"],
      }),
      sendReceipt: build.mutation<SendReceiptApiResponse, SendReceiptApiArg>({
        query: (queryArg) => ({
          url: `/payments/${queryArg}/receipt/send`,
          method: "POST",
        }),
        invalidatesTags: ["Receipts"],
      }),
      refundPayment: build.mutation<
        RefundPaymentApiResponse,
        RefundPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${queryArg}/refund`,
          method: "POST",
        }),
        invalidatesTags: ["Payments"],
      }),
      voidPayment: build.mutation<VoidPaymentApiResponse, VoidPaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments/${queryArg}/void`,
          method: "POST",
        }),
        invalidatesTags: ["Payments"],
      }),
      replacePhrases: build.mutation<
        ReplacePhrasesApiResponse,
        ReplacePhrasesApiArg
      >({
        query: (queryArg) => ({
          url: `/phrases`,
          method: "PUT",
          body: queryArg,
        }),
        invalidatesTags: ["Soap_Notes"],
      }),
      getPractice: build.query<GetPracticeApiResponse, GetPracticeApiArg>({
        query: () => ({ url: `/practice` }),
        providesTags: ["Practice"],
      }),
      getSchedule: build.query<GetScheduleApiResponse, GetScheduleApiArg>({
        query: (queryArg) => ({
          url: `/schedule`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["Appointments"],
      }),
      listServices: build.query<ListServicesApiResponse, ListServicesApiArg>({
        query: () => ({ url: `/services` }),
        providesTags: ["Scheduling_Settings"],
      }),
      createService: build.mutation<
        CreateServiceApiResponse,
        CreateServiceApiArg
      >({
        query: (queryArg) => ({
          url: `/services`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Scheduling_Settings"],
      }),
      updateService: build.mutation<
        UpdateServiceApiResponse,
        UpdateServiceApiArg
      >({
        query: (queryArg) => ({
          url: `/services/${queryArg.serviceId}`,
          method: "PATCH",
          body: queryArg.servicePatch,
        }),
        invalidatesTags: ["Scheduling_Settings"],
      }),
      listSoapNotes: build.query<ListSoapNotesApiResponse, ListSoapNotesApiArg>(
        {
          query: (queryArg) => ({
            url: `/soap-notes`,
            params: {
              clientId: queryArg.clientId,
              appointmentId: queryArg.appointmentId,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["Soap_Notes"],
        },
      ),
      createSoapNote: build.mutation<
        CreateSoapNoteApiResponse,
        CreateSoapNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/soap-notes`,
          method: "POST",
          body: queryArg,
        }),
        invalidatesTags: ["Soap_Notes"],
      }),
      getSoapNote: build.query<GetSoapNoteApiResponse, GetSoapNoteApiArg>({
        query: (queryArg) => ({ url: `/soap-notes/${queryArg}` }),
        providesTags: ["Soap_Notes"],
      }),
      updateSoapNote: build.mutation<
        UpdateSoapNoteApiResponse,
        UpdateSoapNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/soap-notes/${queryArg.noteId}`,
          method: "PATCH",
          body: queryArg.soapNoteUpdate,
        }),
        invalidatesTags: ["Soap_Notes"],
      }),
      addAddendum: build.mutation<AddAddendumApiResponse, AddAddendumApiArg>({
        query: (queryArg) => ({
          url: `/soap-notes/${queryArg.noteId}/addenda`,
          method: "POST",
          body: queryArg.newAddendum,
        }),
        invalidatesTags: ["Soap_Notes"],
      }),
      downloadSoapNotePdf: build.query<
        DownloadSoapNotePdfApiResponse,
        DownloadSoapNotePdfApiArg
      >({
        query: (queryArg) => ({ url: `/soap-notes/${queryArg}/pdf` }),
        providesTags: ["Record_Documents"],
      }),
      signSoapNote: build.mutation<SignSoapNoteApiResponse, SignSoapNoteApiArg>(
        {
          query: (queryArg) => ({
            url: `/soap-notes/${queryArg.noteId}/sign`,
            method: "POST",
            body: queryArg.soapNoteSignature,
          }),
          invalidatesTags: ["Soap_Notes"],
        },
      ),
      getTakings: build.query<GetTakingsApiResponse, GetTakingsApiArg>({
        query: (queryArg) => ({
          url: `/takings`,
          params: {
            period: queryArg.period,
            periodsAgo: queryArg.periodsAgo,
          },
        }),
        providesTags: ["Payments"],
      }),
      downloadTakingsCsv: build.query<
        DownloadTakingsCsvApiResponse,
        DownloadTakingsCsvApiArg
      >({
        query: (queryArg) => ({
          url: `/takings/csv`,
          params: {
            period: queryArg.period,
            periodsAgo: queryArg.periodsAgo,
          },
        }),
        providesTags: ["Payments"],
      }),
      getToday: build.query<GetTodayApiResponse, GetTodayApiArg>({
        query: () => ({ url: `/today` }),
        providesTags: ["Appointments"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful response */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful response */ Account;
export type UpdateAccountApiArg = AccountUpdate;
export type GetAccountDeletionPreviewApiResponse =
  /** status 200 Successful response */ AccountDeletionPreview;
export type GetAccountDeletionPreviewApiArg = void;
export type GetPracticeExportApiResponse =
  /** status 200 Successful response */ CurrentPracticeExport;
export type GetPracticeExportApiArg = void;
export type StartPracticeExportApiResponse =
  /** status 202 Successful response */ PracticeExportResponse;
export type StartPracticeExportApiArg = void;
export type DownloadPracticeExportApiResponse =
  /** status 200 The ZIP archive */ Blob;
export type DownloadPracticeExportApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = PasswordChange;
export type CreateAlertApiResponse =
  /** status 201 Successful response */ AlertResponse;
export type CreateAlertApiArg = NewAlert;
export type UpdateAlertApiResponse =
  /** status 200 Successful response */ AlertResponse;
export type UpdateAlertApiArg = {
  alertId: string;
  alertPatch: AlertPatch;
};
export type ReopenAlertApiResponse =
  /** status 200 Successful response */ AlertResponse;
export type ReopenAlertApiArg = string;
export type ResolveAlertApiResponse =
  /** status 200 Successful response */ AlertResponse;
export type ResolveAlertApiArg = string;
export type ListAppointmentsApiResponse =
  /** status 200 Successful response */ AppointmentList;
export type ListAppointmentsApiArg = {
  clientId?: string | null;
  status?: AppointmentStatus | null;
  outstanding?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type CreateAppointmentApiResponse =
  /** status 201 Successful response */ AppointmentResponse;
export type CreateAppointmentApiArg = NewAppointment;
export type GetAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type GetAppointmentApiArg = string;
export type UpdateAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type UpdateAppointmentApiArg = {
  appointmentId: string;
  appointmentPatch: AppointmentPatch;
};
export type CancelAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type CancelAppointmentApiArg = {
  appointmentId: string;
  transition: Transition;
};
export type CompleteAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type CompleteAppointmentApiArg = {
  appointmentId: string;
  transition: Transition;
};
export type MarkNoShowApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type MarkNoShowApiArg = {
  appointmentId: string;
  transition: Transition;
};
export type PauseAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type PauseAppointmentApiArg = {
  appointmentId: string;
  transition: Transition;
};
export type ListRebookingOptionsApiResponse =
  /** status 200 Successful response */ RebookingOptionList;
export type ListRebookingOptionsApiArg = string;
export type ResumeAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type ResumeAppointmentApiArg = {
  appointmentId: string;
  transition: Transition;
};
export type StartAppointmentApiResponse =
  /** status 200 Successful response */ AppointmentResponse;
export type StartAppointmentApiArg = {
  appointmentId: string;
  transition: Transition;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = PasswordResetRequest;
export type SignInApiResponse =
  /** status 200 Successful response */ SessionToken;
export type SignInApiArg = Credentials;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type CreatePublicBookingApiResponse =
  /** status 201 Successful response */ BookingConfirmation;
export type CreatePublicBookingApiArg = {
  slug: string;
  publicBooking: PublicBooking;
};
export type ListPublicSlotsApiResponse =
  /** status 200 Successful response */ PublicSlots;
export type ListPublicSlotsApiArg = {
  slug: string;
  serviceId: string;
  locationId: string;
};
export type ListBusyBlocksApiResponse =
  /** status 200 Successful response */ BusyBlockList;
export type ListBusyBlocksApiArg = (string | null) | undefined;
export type CreateBusyBlockApiResponse =
  /** status 201 Successful response */ BusyBlockResponse;
export type CreateBusyBlockApiArg = NewBusyBlock;
export type DeleteBusyBlockApiResponse = unknown;
export type DeleteBusyBlockApiArg = string;
export type UpdateBusyBlockApiResponse =
  /** status 200 Successful response */ BusyBlockResponse;
export type UpdateBusyBlockApiArg = {
  blockId: string;
  busyBlockPatch: BusyBlockPatch;
};
export type ConnectCalendarApiResponse =
  /** status 200 Successful response */ CalendarStatus;
export type ConnectCalendarApiArg = NewCalendarConnection;
export type DisconnectCalendarApiResponse =
  /** status 200 Successful response */ CalendarStatus;
export type DisconnectCalendarApiArg = void;
export type DiscoverCalendarsApiResponse =
  /** status 200 Successful response */ ExternalCalendarList;
export type DiscoverCalendarsApiArg = CalendarAccount;
export type RevokeCalendarFeedApiResponse =
  /** status 200 Successful response */ CalendarStatus;
export type RevokeCalendarFeedApiArg = void;
export type CreateCalendarFeedApiResponse =
  /** status 200 Successful response */ CalendarStatus;
export type CreateCalendarFeedApiArg = void;
export type GetCalendarStatusApiResponse =
  /** status 200 Successful response */ CalendarStatus;
export type GetCalendarStatusApiArg = void;
export type SyncCalendarApiResponse =
  /** status 200 Successful response */ CalendarStatus;
export type SyncCalendarApiArg = void;
export type ListChangesApiResponse =
  /** status 200 Successful response */ ChangesPage;
export type ListChangesApiArg = number | undefined;
export type ListClientsApiResponse =
  /** status 200 Successful response */ DirectoryPage;
export type ListClientsApiArg = string | undefined;
export type CreateClientApiResponse =
  /** status 201 Successful response */ ClientResponse;
export type CreateClientApiArg = NewClient;
export type ImportClientsApiResponse =
  /** status 200 Successful response */ ImportReport;
export type ImportClientsApiArg = ClientImportUpload;
export type DeleteClientApiResponse = unknown;
export type DeleteClientApiArg = string;
export type GetClientApiResponse =
  /** status 200 Successful response */ ClientResponse;
export type GetClientApiArg = string;
export type UpdateClientApiResponse =
  /** status 200 Successful response */ ClientResponse;
export type UpdateClientApiArg = {
  clientId: string;
  clientPatch: ClientPatch;
};
export type GetClientDeletionSummaryApiResponse =
  /** status 200 Successful response */ ClientDeletionSummary;
export type GetClientDeletionSummaryApiArg = string;
export type MergeClientsApiResponse =
  /** status 200 Successful response */ ClientResponse;
export type MergeClientsApiArg = {
  clientId: string;
  clientMerge: ClientMerge;
};
export type DownloadClientRecordPdfApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadClientRecordPdfApiArg = string;
export type GetClientRecordApiResponse =
  /** status 200 Successful response */ ClientRecord;
export type GetClientRecordApiArg = string;
export type ListConflictsApiResponse =
  /** status 200 Successful response */ ConflictList;
export type ListConflictsApiArg = {
  serviceId: string;
  locationId: string;
  appointmentId?: string | null;
  start: string;
};
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = DeviceRegistration;
export type ListEventsApiResponse =
  /** status 200 Successful response */ EventList;
export type ListEventsApiArg = {
  after?: number;
  cursor?: number;
};
export type MarkEventsReadApiResponse = unknown;
export type MarkEventsReadApiArg = ReadPosition;
export type ListFreeTimesApiResponse =
  /** status 200 Successful response */ FreeTimeList;
export type ListFreeTimesApiArg = {
  serviceId: string;
  locationId: string;
  appointmentId?: string | null;
  date: string;
};
export type ListIntakeFormsApiResponse =
  /** status 200 Successful response */ IntakeFormList;
export type ListIntakeFormsApiArg = {
  clientId?: string | null;
  cursor?: string | null;
};
export type CreateIntakeFormApiResponse =
  /** status 201 Successful response */ IntakeFormResponse;
export type CreateIntakeFormApiArg = NewIntakeForm;
export type GetIntakeFormApiResponse =
  /** status 200 Successful response */ IntakeFormResponse;
export type GetIntakeFormApiArg = string;
export type ReviewIntakeFormApiResponse =
  /** status 200 Successful response */ IntakeFormResponse;
export type ReviewIntakeFormApiArg = string;
export type ListCustomQuestionsApiResponse =
  /** status 200 Successful response */ CustomQuestionList;
export type ListCustomQuestionsApiArg = void;
export type ReplaceCustomQuestionsApiResponse =
  /** status 200 Successful response */ CustomQuestionList;
export type ReplaceCustomQuestionsApiArg = CustomQuestionsInput;
export type GetLimitsApiResponse =
  /** status 200 Successful response */ LimitsResponse;
export type GetLimitsApiArg = void;
export type UpdateLimitsApiResponse =
  /** status 200 Successful response */ LimitsResponse;
export type UpdateLimitsApiArg = LimitsPatch;
export type ListLocationsApiResponse =
  /** status 200 Successful response */ LocationList;
export type ListLocationsApiArg = void;
export type CreateLocationApiResponse =
  /** status 201 Successful response */ LocationResponse;
export type CreateLocationApiArg = NewLocation;
export type UpdateLocationApiResponse =
  /** status 200 Successful response */ LocationResponse;
export type UpdateLocationApiArg = {
  locationId: string;
  locationPatch: LocationPatch;
};
export type MovePublicBookingApiResponse =
  /** status 200 Successful response */ BookingConfirmation;
export type MovePublicBookingApiArg = {
  token: string;
  publicMove: PublicMove;
};
export type ListMoveSlotsApiResponse =
  /** status 200 Successful response */ PublicSlots;
export type ListMoveSlotsApiArg = string;
export type UploadMediaFileApiResponse =
  /** status 201 Successful response */ MediaFileResponse;
export type UploadMediaFileApiArg = NewMediaFile;
export type DeleteMediaFileApiResponse = unknown;
export type DeleteMediaFileApiArg = string;
export type DownloadMediaFileApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadMediaFileApiArg = string;
export type DownloadMediaThumbnailApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadMediaThumbnailApiArg = string;
export type CreatePaymentApiResponse =
  /** status 201 Successful response */ CreatedPayment;
export type CreatePaymentApiArg = NewPayment;
export type GetPaymentApiResponse =
  /** status 200 Successful response */ PaymentResponse;
export type GetPaymentApiArg = string;
export type DownloadReceiptApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadReceiptApiArg = string;
export type SendReceiptApiResponse =
  /** status 200 Successful response */ PaymentResponse;
export type SendReceiptApiArg = string;
export type RefundPaymentApiResponse =
  /** status 200 Successful response */ PaymentResponse;
export type RefundPaymentApiArg = string;
export type VoidPaymentApiResponse =
  /** status 200 Successful response */ PaymentResponse;
export type VoidPaymentApiArg = string;
export type ReplacePhrasesApiResponse =
  /** status 200 Successful response */ Phrases;
export type ReplacePhrasesApiArg = Phrases;
export type GetPracticeApiResponse =
  /** status 200 Successful response */ Practice;
export type GetPracticeApiArg = void;
export type GetScheduleApiResponse =
  /** status 200 Successful response */ Schedule;
export type GetScheduleApiArg = {
  startDate: string;
  endDate: string;
};
export type ListServicesApiResponse =
  /** status 200 Successful response */ ServiceList;
export type ListServicesApiArg = void;
export type CreateServiceApiResponse =
  /** status 201 Successful response */ ServiceResponse;
export type CreateServiceApiArg = NewService;
export type UpdateServiceApiResponse =
  /** status 200 Successful response */ ServiceResponse;
export type UpdateServiceApiArg = {
  serviceId: string;
  servicePatch: ServicePatch;
};
export type ListSoapNotesApiResponse =
  /** status 200 Successful response */ SoapNotePage;
export type ListSoapNotesApiArg = {
  clientId?: string | null;
  appointmentId?: string | null;
  cursor?: string | null;
};
export type CreateSoapNoteApiResponse =
  /** status 201 Successful response */ SoapNoteResponse;
export type CreateSoapNoteApiArg = NewSoapNote;
export type GetSoapNoteApiResponse =
  /** status 200 Successful response */ SoapNoteResponse;
export type GetSoapNoteApiArg = string;
export type UpdateSoapNoteApiResponse =
  /** status 200 Successful response */ SoapNoteResponse;
export type UpdateSoapNoteApiArg = {
  noteId: string;
  soapNoteUpdate: SoapNoteUpdate;
};
export type AddAddendumApiResponse =
  /** status 201 Successful response */ SoapNoteResponse;
export type AddAddendumApiArg = {
  noteId: string;
  newAddendum: NewAddendum;
};
export type DownloadSoapNotePdfApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadSoapNotePdfApiArg = string;
export type SignSoapNoteApiResponse =
  /** status 200 Successful response */ SoapNoteResponse;
export type SignSoapNoteApiArg = {
  noteId: string;
  soapNoteSignature: SoapNoteSignature;
};
export type GetTakingsApiResponse =
  /** status 200 Successful response */ Takings;
export type GetTakingsApiArg = {
  period?: TakingsPeriod;
  periodsAgo?: number;
};
export type DownloadTakingsCsvApiResponse =
  /** status 200 Successful response */ Blob;
export type DownloadTakingsCsvApiArg = {
  period?: TakingsPeriod;
  periodsAgo?: number;
};
export type GetTodayApiResponse = /** status 200 Successful response */ Today;
export type GetTodayApiArg = void;
export type ErrorBody = {
  code: string;
  fields?: {
    [key: string]: string;
  };
  message: string;
};
export type SubscriptionStatus = "active" | "past_due" | "inactive";
export type Account = {
  activityEmailsEnabled: boolean;
  address: string | null;
  bookingSlug: string;
  bookingUrl: string;
  clientRemindersEnabled: boolean;
  displayName: string;
  email: string;
  id: string;
  lockEnabled: boolean;
  membershipNumber: string | null;
  phone: string | null;
  practiceName: string;
  qualifications: string | null;
  subscriptionStatus: SubscriptionStatus;
  timezone: string;
};
export type AccountUpdate = {
  activityEmailsEnabled?: boolean;
  address?: string | null;
  bookingSlug?: string;
  clientRemindersEnabled?: boolean;
  displayName?: string;
  lockEnabled?: boolean;
  membershipNumber?: string | null;
  phone?: string | null;
  practiceName?: string;
  qualifications?: string | null;
  timezone?: string;
};
export type AccountDeletionPreview = {
  upcomingAppointmentCount: number;
};
export type ExportStatus = "building" | "ready" | "failed";
export type PracticeExportResponse = {
  byteCount: number | null;
  createdAt: string;
  expiresAt: string;
  filename: string;
  id: string;
  progressPercent: number;
  status: ExportStatus;
};
export type CurrentPracticeExport = {
  export: PracticeExportResponse | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type AlertLevel = "postpone" | "allergy" | "check_first" | "adapt";
export type AlertResponse = {
  clientId: string;
  createdAt: string;
  details: string | null;
  dueDate: string | null;
  id: string;
  intakeFormId: string | null;
  level: AlertLevel;
  resolvedAt: string | null;
  title: string;
};
export type NewAlert = {
  clientId: string;
  details?: string | null;
  dueDate?: string | null;
  level: AlertLevel;
  title: string;
};
export type AlertPatch = {
  details?: string | null;
  dueDate?: string | null;
  level?: AlertLevel;
  title?: string;
};
export type IntakeState = "missing" | "sent" | "done";
export type LocationType = "clinic" | "mobile" | "home";
export type NoteState = "none" | "draft" | "signed";
export type PaymentState = "free" | "unpaid" | "paid" | "refunded";
export type AppointmentSource = "app" | "booking_page";
export type AppointmentStatus =
  "booked" | "in_session" | "completed" | "cancelled" | "no_show";
export type AppointmentResponse = {
  accessNotes: string | null;
  address: string | null;
  alertCount: number;
  bookingPhone: string | null;
  clientId: string;
  clientName: string;
  durationMin: number;
  end: string;
  hasClash: boolean;
  id: string;
  intakeState: IntakeState;
  lateCancellation: boolean;
  limitOverride: boolean;
  locationId: string;
  locationName: string;
  locationType: LocationType;
  note: string | null;
  noteState: NoteState;
  paidPence: number;
  paymentState: PaymentState;
  pricePence: number;
  serviceId: string;
  serviceName: string;
  sessionElapsedSec: number;
  sessionResumedAt: string | null;
  sessionStartedAt: string | null;
  source: AppointmentSource;
  start: string;
  status: AppointmentStatus;
  travelBufferMin: number;
};
export type AppointmentList = {
  items: AppointmentResponse[];
  nextCursor: string | null;
};
export type ConflictCode =
  | "appointment_overlap"
  | "busy_block_overlap"
  | "break"
  | "travel_time"
  | "outside_opening_hours"
  | "daily_appointments"
  | "daily_minutes"
  | "weekly_days"
  | "not_offered";
export type Conflict = {
  canOverride: boolean;
  code: ConflictCode;
  message: string;
};
export type NewAppointment = {
  accessNotes?: string | null;
  address?: string | null;
  clientId: string;
  limitOverride?: boolean;
  locationId: string;
  note?: string | null;
  serviceId: string;
  start: string;
};
export type BookingPhoneAction = "accept" | "dismiss";
export type AppointmentPatch = {
  accessNotes?: string | null;
  address?: string | null;
  bookingPhoneAction?: BookingPhoneAction | null;
  clientId?: string | null;
  limitOverride?: boolean;
  locationId?: string | null;
  note?: string | null;
  serviceId?: string | null;
  start?: string | null;
};
export type Transition = {
  occurredAt?: string | null;
};
export type RebookingOption = {
  start: string;
  weekCount: number;
};
export type RebookingOptionList = {
  items: RebookingOption[];
  nextCursor: string | null;
};
export type PasswordResetRequest = {
  email: string;
};
export type SessionToken = {
  token: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type BookingConfirmation = {
  end: string;
  id: string;
  locationName: string;
  manageUrl: string;
  pricePence: number;
  serviceName: string;
  start: string;
};
export type PublicBooking = {
  accessNotes?: string | null;
  address?: string | null;
  email: string;
  locationId: string;
  name: string;
  phone: string;
  serviceId: string;
  start: string;
};
export type PublicSlotDay = {
  date: string;
  startTimes: string[];
};
export type PublicSlots = {
  days: PublicSlotDay[];
};
export type BusyBlockSource = "manual" | "external";
export type BusyBlockResponse = {
  end: string;
  id: string;
  label: string | null;
  source: BusyBlockSource;
  start: string;
};
export type BusyBlockList = {
  items: BusyBlockResponse[];
  nextCursor: string | null;
};
export type NewBusyBlock = {
  end: string;
  label?: string | null;
  start: string;
};
export type BusyBlockPatch = {
  end?: string;
  label?: string | null;
  start?: string;
};
export type CalendarConnectionKind = "caldav" | "ical_url";
export type CalendarStatus = {
  calendarName: string | null;
  connected: boolean;
  error: string | null;
  feedUrl: string | null;
  kind: CalendarConnectionKind | null;
  lastSyncAt: string | null;
  needsReconnect: boolean;
  skippedEventCount: number;
  url: string | null;
  username: string | null;
  warnings: string[];
};
export type NewCalendarConnection = {
  calendarUrl?: string | null;
  password?: string | null;
  url: string;
  username?: string | null;
};
export type ExternalCalendar = {
  name: string;
  url: string;
};
export type ExternalCalendarList = {
  items: ExternalCalendar[];
  nextCursor: string | null;
};
export type CalendarAccount = {
  password: string;
  url: string;
  username: string;
};
export type DirectoryEntry = {
  alertCount: number;
  archivedAt: string | null;
  createdAt: string;
  duePence: number;
  email: string | null;
  id: string;
  lastVisitAt: string | null;
  name: string;
  nextVisitAt: string | null;
  phone: string | null;
};
export type ClientResponse = {
  accessNotes: string | null;
  address: string | null;
  archivedAt: string | null;
  createdAt: string;
  dob: string | null;
  email: string | null;
  emergencyContact: string | null;
  gp: string | null;
  id: string;
  name: string;
  notes: string | null;
  phone: string | null;
  preferences: string | null;
};
export type MediaFileResponse = {
  appointmentId: string | null;
  byteCount: number;
  clientId: string;
  contentType: string;
  createdAt: string;
  filename: string;
  id: string;
};
export type IntakeAnswer = {
  answer: string;
  details: string | null;
  key: string;
  question: string;
  section: string;
};
export type ReportedAlert = {
  alertId: string;
  answerKey: string;
  details: string | null;
  dueDate: string | null;
  level: AlertLevel;
  title: string;
};
export type IntakeStatus = "sent" | "completed" | "expired";
export type IntakeFormResponse = {
  answers: IntakeAnswer[] | null;
  appointmentId: string | null;
  clientId: string;
  completedAt: string | null;
  consentName: string | null;
  expiresAt: string;
  id: string;
  isAutomatic: boolean;
  isEmailed: boolean;
  reportedAlerts: ReportedAlert[] | null;
  reviewedAt: string | null;
  sentAt: string;
  status: IntakeStatus;
  url: string | null;
};
export type PaymentMethod = "card" | "cash" | "bank_transfer" | "card_reader";
export type PaymentStatus =
  "pending" | "paid" | "failed" | "refunded" | "cancelled";
export type PaymentResponse = {
  amountPence: number;
  appointmentId: string;
  clientId: string;
  createdAt: string;
  currency: string;
  failureReason: string | null;
  id: string;
  method: PaymentMethod;
  paidAt: string | null;
  processorRef: string | null;
  receiptNumber: number | null;
  receiptSentAt: string | null;
  refundedAt: string | null;
  status: PaymentStatus;
};
export type Addendum = {
  at: string;
  text: string;
};
export type BodyArea =
  | "left_jaw"
  | "right_jaw"
  | "left_neck"
  | "right_neck"
  | "left_upper_trapezius"
  | "right_upper_trapezius"
  | "left_shoulder"
  | "right_shoulder"
  | "left_chest"
  | "right_chest"
  | "left_upper_arm"
  | "right_upper_arm"
  | "left_elbow"
  | "right_elbow"
  | "left_forearm"
  | "right_forearm"
  | "left_wrist_and_hand"
  | "right_wrist_and_hand"
  | "left_upper_back"
  | "right_upper_back"
  | "left_lower_back"
  | "right_lower_back"
  | "left_glutes"
  | "right_glutes"
  | "left_hip"
  | "right_hip"
  | "left_hamstrings"
  | "right_hamstrings"
  | "left_quadriceps"
  | "right_quadriceps"
  | "left_inner_thigh"
  | "right_inner_thigh"
  | "left_knee"
  | "right_knee"
  | "left_calf"
  | "right_calf"
  | "left_shin"
  | "right_shin"
  | "left_ankle"
  | "right_ankle"
  | "left_foot"
  | "right_foot"
  | "scalp"
  | "face"
  | "abdomen"
  | "sacrum"
  | "full_body";
export type SoapNoteResponse = {
  addenda: Addendum[];
  appointmentId: string;
  assessment: string;
  bodyAreas: BodyArea[];
  clientId: string;
  id: string;
  objective: string;
  painScore: number | null;
  painScoreAfter: number | null;
  plan: string;
  signedAt: string | null;
  signedBy: string | null;
  subjective: string;
  updatedAt: string;
  version: number;
};
export type ClientRecord = {
  alerts: AlertResponse[];
  appointments: AppointmentResponse[];
  client: ClientResponse;
  files: MediaFileResponse[];
  intakeForms: IntakeFormResponse[];
  payments: PaymentResponse[];
  soapNotes: SoapNoteResponse[];
};
export type ChangedClient = {
  clientId: string;
  entry: DirectoryEntry | null;
  record: ClientRecord | null;
};
export type ChangesPage = {
  items: ChangedClient[];
  nextCursor: number;
  remainingCount: number;
};
export type DirectoryPage = {
  items: DirectoryEntry[];
  nextCursor: string | null;
};
export type NewClient = {
  accessNotes?: string | null;
  address?: string | null;
  dob?: string | null;
  email?: string | null;
  emergencyContact?: string | null;
  gp?: string | null;
  name: string;
  notes?: string | null;
  phone?: string | null;
  preferences?: string | null;
};
export type ImportField =
  | "name"
  | "firstName"
  | "middleName"
  | "lastName"
  | "email"
  | "phone"
  | "dob"
  | "address"
  | "notes"
  | "accessNotes"
  | "emergencyContact"
  | "gp"
  | "preferences"
  | "ignore";
export type ImportColumn = {
  field: ImportField;
  header: string;
  sampleValues: string[];
};
export type ImportOutcome = "imported" | "duplicate" | "skipped";
export type ImportProblem = {
  column: string | null;
  reason: string;
  value: string | null;
};
export type ImportRow = {
  name: string | null;
  outcome: ImportOutcome;
  problems: ImportProblem[];
  rowNumber: number;
};
export type ImportReport = {
  attentionCount: number;
  columns: ImportColumn[];
  dryRun: boolean;
  duplicateCount: number;
  hasNameColumn: boolean;
  importedCount: number;
  rows: ImportRow[];
  skippedCount: number;
};
export type ClientImportUpload = {
  columns?: string | null;
  dryRun?: boolean;
  file: Blob;
};
export type ClientPatch = {
  accessNotes?: string | null;
  address?: string | null;
  archived?: boolean;
  dob?: string | null;
  email?: string | null;
  emergencyContact?: string | null;
  gp?: string | null;
  name?: string;
  notes?: string | null;
  phone?: string | null;
  preferences?: string | null;
};
export type ClientDeletionSummary = {
  alertCount: number;
  appointmentCount: number;
  fileCount: number;
  intakeFormCount: number;
  lastTreatmentDate: string | null;
  paymentCount: number;
  retentionEndDate: string | null;
  soapNoteCount: number;
  upcomingAppointmentCount: number;
  wasTreatedAsChild: boolean;
};
export type ClientMerge = {
  duplicateId: string;
};
export type ConflictList = {
  items: Conflict[];
  nextCursor: string | null;
};
export type DevicePlatform = "ios" | "android";
export type DeviceRegistration = {
  platform: DevicePlatform;
  token: string;
};
export type EventType =
  | "booking_created"
  | "booking_moved"
  | "booking_cancelled"
  | "intake_completed";
export type EventResponse = {
  appointmentId: string | null;
  clientId: string;
  clientName: string;
  createdAt: string;
  id: string;
  intakeFormId: string | null;
  previousStart: string | null;
  readAt: string | null;
  sequenceNumber: number;
  serviceName: string | null;
  start: string | null;
  type: EventType;
};
export type EventList = {
  items: EventResponse[];
  nextCursor: number | null;
  unreadCount: number;
};
export type ReadPosition = {
  throughSequenceNumber: number;
};
export type FreeTimeList = {
  items: string[];
  nextCursor: string | null;
};
export type IntakeFormList = {
  items: IntakeFormResponse[];
  nextCursor: string | null;
};
export type NewIntakeForm = {
  appointmentId?: string | null;
  clientId: string;
  /** Defaults to whether the client has an email address. */
  sendEmail?: boolean | null;
};
export type CustomQuestionKind = "text" | "yes_no" | "choice";
export type CustomQuestionResponse = {
  id: string;
  isRequired: boolean;
  kind: CustomQuestionKind;
  label: string;
  options: string[];
};
export type CustomQuestionList = {
  items: CustomQuestionResponse[];
  nextCursor: null;
};
export type CustomQuestionInput = {
  /** Omit for a new question. */
  id?: string | null;
  isRequired?: boolean;
  kind: CustomQuestionKind;
  label: string;
  options?: string[];
};
export type CustomQuestionsInput = {
  items: CustomQuestionInput[];
};
export type LimitsResponse = {
  maxAppointmentsPerDay: number | null;
  maxDaysPerWeek: number | null;
  maxMinutesPerDay: number | null;
  minBreakMin: number;
};
export type LimitsPatch = {
  maxAppointmentsPerDay?: number | null;
  maxDaysPerWeek?: number | null;
  maxMinutesPerDay?: number | null;
  minBreakMin?: number;
};
export type OpeningInterval = {
  end: string;
  start: string;
  weekday: number;
};
export type LocationResponse = {
  active: boolean;
  address: string | null;
  id: string;
  name: string;
  openingHours: OpeningInterval[];
  travelBufferMin: number;
  type: LocationType;
};
export type LocationList = {
  items: LocationResponse[];
  nextCursor: string | null;
};
export type NewOpeningInterval = {
  end: string;
  start: string;
  weekday: number;
};
export type NewLocation = {
  active?: boolean;
  address?: string | null;
  name: string;
  openingHours?: NewOpeningInterval[];
  travelBufferMin?: number;
  type: LocationType;
};
export type LocationPatch = {
  active?: boolean;
  address?: string | null;
  name?: string;
  openingHours?: NewOpeningInterval[];
  travelBufferMin?: number;
  type?: LocationType;
};
export type PublicMove = {
  start: string;
};
export type NewMediaFile = {
  appointmentId?: string | null;
  clientId: string;
  file: Blob;
};
export type CreatedPayment = {
  amountPence: number;
  appointmentId: string;
  clientId: string;
  clientSecret: string | null;
  createdAt: string;
  currency: string;
  failureReason: string | null;
  id: string;
  method: PaymentMethod;
  paidAt: string | null;
  processorRef: string | null;
  receiptNumber: number | null;
  receiptSentAt: string | null;
  refundedAt: string | null;
  sheetUrl: string | null;
  status: PaymentStatus;
};
export type NewPayment = {
  amountPence: number;
  appointmentId: string;
  confirmExtra?: boolean;
  method?: PaymentMethod;
};
export type Phrases = {
  assessment: string[];
  objective: string[];
  plan: string[];
  subjective: string[];
};
export type ServiceResponse = {
  active: boolean;
  durationMin: number;
  id: string;
  name: string;
  pricePence: number;
};
export type Practice = {
  account: Account;
  cardPaymentsEnabled: boolean;
  limits: LimitsResponse;
  locations: LocationResponse[];
  phrases: Phrases;
  services: ServiceResponse[];
};
export type Schedule = {
  appointments: AppointmentResponse[];
  busyBlocks: BusyBlockResponse[];
};
export type ServiceList = {
  items: ServiceResponse[];
  nextCursor: string | null;
};
export type NewService = {
  active?: boolean;
  durationMin: number;
  name: string;
  pricePence: number;
};
export type ServicePatch = {
  active?: boolean;
  durationMin?: number;
  name?: string;
  pricePence?: number;
};
export type SoapNotePage = {
  items: SoapNoteResponse[];
  nextCursor: string | null;
};
export type NewSoapNote = {
  appointmentId: string;
  assessment?: string;
  bodyAreas?: BodyArea[];
  objective?: string;
  painScore?: number | null;
  painScoreAfter?: number | null;
  plan?: string;
  subjective?: string;
};
export type SoapNoteUpdate = {
  assessment?: string;
  bodyAreas?: BodyArea[];
  objective?: string;
  painScore?: number | null;
  painScoreAfter?: number | null;
  plan?: string;
  subjective?: string;
  version: number;
};
export type NewAddendum = {
  text: string;
};
export type SoapNoteSignature = {
  version: number;
};
export type TakingsBucket = {
  firstDate: string;
  lastDate: string;
  netPence: number;
};
export type LedgerEntryType = "payment" | "refund" | "mistake";
export type LedgerEntry = {
  amountPence: number;
  clientId: string;
  clientName: string;
  method: PaymentMethod;
  occurredAt: string;
  paymentId: string;
  receiptNumber: number | null;
  serviceName: string;
  type: LedgerEntryType;
  visitStart: string;
};
export type MethodTotal = {
  method: PaymentMethod;
  netPence: number;
  paymentCount: number;
};
export type UnpaidVisit = {
  appointmentId: string;
  clientId: string;
  clientName: string;
  pricePence: number;
  serviceName: string;
  start: string;
};
export type UnpaidVisits = {
  latestVisits: UnpaidVisit[];
  totalPence: number;
  visitCount: number;
};
export type Takings = {
  buckets: TakingsBucket[];
  firstDate: string;
  hasEarlierPayments: boolean;
  lastDate: string;
  latestEntries: LedgerEntry[];
  methodTotals: MethodTotal[];
  netPence: number;
  paymentCount: number;
  receivedPence: number;
  refundedPence: number;
  unpaid: UnpaidVisits;
};
export type TakingsPeriod = "week" | "month" | "tax_year";
export type Today = {
  appointments: AppointmentResponse[];
  date: string;
  outstanding: AppointmentResponse[];
  outstandingCount: number;
};
export const {
  useDeleteAccountMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useGetAccountDeletionPreviewQuery,
  useLazyGetAccountDeletionPreviewQuery,
  useGetPracticeExportQuery,
  useLazyGetPracticeExportQuery,
  useStartPracticeExportMutation,
  useDownloadPracticeExportQuery,
  useLazyDownloadPracticeExportQuery,
  useChangePasswordMutation,
  useCreateAlertMutation,
  useUpdateAlertMutation,
  useReopenAlertMutation,
  useResolveAlertMutation,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useCancelAppointmentMutation,
  useCompleteAppointmentMutation,
  useMarkNoShowMutation,
  usePauseAppointmentMutation,
  useListRebookingOptionsQuery,
  useLazyListRebookingOptionsQuery,
  useResumeAppointmentMutation,
  useStartAppointmentMutation,
  useRequestPasswordResetMutation,
  useSignInMutation,
  useSignOutMutation,
  useCreatePublicBookingMutation,
  useListPublicSlotsQuery,
  useLazyListPublicSlotsQuery,
  useListBusyBlocksQuery,
  useLazyListBusyBlocksQuery,
  useCreateBusyBlockMutation,
  useDeleteBusyBlockMutation,
  useUpdateBusyBlockMutation,
  useConnectCalendarMutation,
  useDisconnectCalendarMutation,
  useDiscoverCalendarsMutation,
  useRevokeCalendarFeedMutation,
  useCreateCalendarFeedMutation,
  useGetCalendarStatusQuery,
  useLazyGetCalendarStatusQuery,
  useSyncCalendarMutation,
  useListChangesQuery,
  useLazyListChangesQuery,
  useListClientsQuery,
  useLazyListClientsQuery,
  useCreateClientMutation,
  useImportClientsMutation,
  useDeleteClientMutation,
  useGetClientQuery,
  useLazyGetClientQuery,
  useUpdateClientMutation,
  useGetClientDeletionSummaryQuery,
  useLazyGetClientDeletionSummaryQuery,
  useMergeClientsMutation,
  useDownloadClientRecordPdfQuery,
  useLazyDownloadClientRecordPdfQuery,
  useGetClientRecordQuery,
  useLazyGetClientRecordQuery,
  useListConflictsQuery,
  useLazyListConflictsQuery,
  useRegisterDeviceTokenMutation,
  useListEventsQuery,
  useLazyListEventsQuery,
  useMarkEventsReadMutation,
  useListFreeTimesQuery,
  useLazyListFreeTimesQuery,
  useListIntakeFormsQuery,
  useLazyListIntakeFormsQuery,
  useCreateIntakeFormMutation,
  useGetIntakeFormQuery,
  useLazyGetIntakeFormQuery,
  useReviewIntakeFormMutation,
  useListCustomQuestionsQuery,
  useLazyListCustomQuestionsQuery,
  useReplaceCustomQuestionsMutation,
  useGetLimitsQuery,
  useLazyGetLimitsQuery,
  useUpdateLimitsMutation,
  useListLocationsQuery,
  useLazyListLocationsQuery,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useMovePublicBookingMutation,
  useListMoveSlotsQuery,
  useLazyListMoveSlotsQuery,
  useUploadMediaFileMutation,
  useDeleteMediaFileMutation,
  useDownloadMediaFileQuery,
  useLazyDownloadMediaFileQuery,
  useDownloadMediaThumbnailQuery,
  useLazyDownloadMediaThumbnailQuery,
  useCreatePaymentMutation,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useDownloadReceiptQuery,
  useLazyDownloadReceiptQuery,
  useSendReceiptMutation,
  useRefundPaymentMutation,
  useVoidPaymentMutation,
  useReplacePhrasesMutation,
  useGetPracticeQuery,
  useLazyGetPracticeQuery,
  useGetScheduleQuery,
  useLazyGetScheduleQuery,
  useListServicesQuery,
  useLazyListServicesQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useListSoapNotesQuery,
  useLazyListSoapNotesQuery,
  useCreateSoapNoteMutation,
  useGetSoapNoteQuery,
  useLazyGetSoapNoteQuery,
  useUpdateSoapNoteMutation,
  useAddAddendumMutation,
  useDownloadSoapNotePdfQuery,
  useLazyDownloadSoapNotePdfQuery,
  useSignSoapNoteMutation,
  useGetTakingsQuery,
  useLazyGetTakingsQuery,
  useDownloadTakingsCsvQuery,
  useLazyDownloadTakingsCsvQuery,
  useGetTodayQuery,
  useLazyGetTodayQuery,
} = injectedRtkApi;
