import { i18n } from '.';
import * as en from './locales/en/lazy';

i18n.addResourceBundle('en', 'translation', { ...en });
