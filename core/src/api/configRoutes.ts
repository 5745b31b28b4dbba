import { z } from 'zod';
import { defineRoute } from './routeContract';

export const configRoutes = {
  getConfig: defineRoute({
    method: 'GET',
    path: '/config',
    summary: "Read the operator's settings that clients need",
    access: 'public',
    response: z.object({
      isPhoneSignInAvailable: z.boolean(),
      termsUrl: z.string(),
      privacyUrl: z.string(),
    }),
  }),
};
