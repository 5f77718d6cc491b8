import { z } from 'zod';
import { THEME_PREFERENCES } from '../types/theme';
import { definePreference } from './settings';

export const THEME_SETTING = definePreference(
  'theme',
  z.enum(THEME_PREFERENCES),
  'system',
);
