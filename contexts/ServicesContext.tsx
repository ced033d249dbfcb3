import { createContext } from 'react';

import type { DateFormatter } from '@/domain/date-formatter';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Services } from '@/services/open-services';
import type { Platform } from '@/types/platform';
import type { CalendarDate } from '@/types/records';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePlatform(): Platform {
  return useServices().context.platform;
}

export function useFormatter(): DateFormatter {
  return useServices().context.formatter;
}

/** Queries reload at midnight, which renders their screens with the new date. */
export function useToday(): CalendarDate {
  return useServices().context.getToday();
}
