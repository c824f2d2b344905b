import type { PaymentService } from '@/features/premium/payment-service';

import { payments as accepting } from './accepting';

/** What `PAYMENT_STAND_IN=failing` builds in: every purchase is refused. */
export const payments: PaymentService = {
  ...accepting,
  subscribe: async () => ({ failure: 'refused' }),
};
