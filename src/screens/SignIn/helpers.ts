import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { codeSchema, emailSchema } from '../../contract/account';

export const TITLE = 'Sign in';

export const addressResolver = zodResolver(z.object({ email: emailSchema }));
export const codeResolver = zodResolver(z.object({ code: codeSchema }));
