import type {SubscriptionGate} from '../adapters/subscriptionGate';
import {isApiError} from './errors';
import type {GetAccountApiResponse} from './generated';
import type {SendRequest} from './http';

export function createServerSubscriptionGate(
  sendRequest: SendRequest,
): SubscriptionGate {
  return {
    async getStatus() {
      try {
        const account = await sendRequest<GetAccountApiResponse>({
          url: '/account',
        });
        return account.subscriptionStatus;
      } catch (error) {
        if (isApiError(error, 'subscription_inactive')) {
          return 'inactive';
        }
        throw error;
      }
    },
  };
}
