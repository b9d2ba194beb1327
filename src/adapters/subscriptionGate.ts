import type {SubscriptionStatus} from '../api/generated';

export interface SubscriptionGate {
  getStatus(): Promise<SubscriptionStatus>;
}
