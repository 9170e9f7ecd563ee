import { useServices } from '../../shared/services/ServicesContext';
import { type Formatter, getFormatter } from './formatter';

export function useFormatter(): Formatter {
  return getFormatter(useServices().locale);
}
