import { buildSettings } from '@/config/build-settings';

import { backendPayments } from './backend-payments';
import type { PaymentService } from './payment-service';

export const payments: PaymentService = backendPayments(buildSettings.backendUrl, {
  allowInsecure: __DEV__,
});
