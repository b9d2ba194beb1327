import { baseApi as api } from "./baseApi";
export const addTagTypes = ["Auth", "Clients", "Practice"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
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
      getPractice: build.query<GetPracticeApiResponse, GetPracticeApiArg>({
        query: () => ({ url: `/practice` }),
        providesTags: ["Practice"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SignInApiResponse =
  /** status 200 Successful response */ SessionToken;
export type SignInApiArg = Credentials;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type CreateClientApiResponse =
  /** status 201 Successful response */ ClientResponse;
export type CreateClientApiArg = NewClient;
export type GetPracticeApiResponse =
  /** status 200 Successful response */ Practice;
export type GetPracticeApiArg = void;
export type SessionToken = {
  token: string;
};
export type ErrorBody = {
  code: string;
  fields?: {
    [key: string]: string;
  };
  message: string;
};
export type Credentials = {
  email: string;
  password: string;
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
export type LimitsResponse = {
  maxAppointmentsPerDay: number | null;
  maxDaysPerWeek: number | null;
  maxMinutesPerDay: number | null;
  minBreakMin: number;
};
export type OpeningInterval = {
  end: string;
  start: string;
  weekday: number;
};
export type LocationType = "clinic" | "mobile" | "home";
export type LocationResponse = {
  active: boolean;
  address: string | null;
  id: string;
  name: string;
  openingHours: OpeningInterval[];
  travelBufferMin: number;
  type: LocationType;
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
  services: ServiceResponse[];
};
export const {
  useSignInMutation,
  useSignOutMutation,
  useCreateClientMutation,
  useGetPracticeQuery,
  useLazyGetPracticeQuery,
} = injectedRtkApi;
