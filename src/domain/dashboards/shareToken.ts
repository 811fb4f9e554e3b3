import { z } from 'zod';

/** 192 random bits, which are 32 characters of base64url. */
export const SHARE_TOKEN_BYTE_COUNT = 24;

export const shareTokenSchema = z.string().regex(/^[\w-]{32}$/);
