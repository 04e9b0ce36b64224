import { z } from 'zod';

export const API_URL = z
  .url('EXPO_PUBLIC_API_URL must be the URL of the server')
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/+$/, '');
