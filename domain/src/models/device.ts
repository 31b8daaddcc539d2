import { z } from 'zod';

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** The native token that APNs or FCM issued to one installation of the app. */
export const pushTokenSchema = z
  .string()
  .max(1024)
  .regex(/^[\x21-\x7e]+$/);
