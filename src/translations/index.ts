import { en } from './en';
import { vi } from './vi';

export const resources = { en: { translation: en }, vi: { translation: vi } };
