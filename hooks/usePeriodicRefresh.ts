import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { addDays, getDayStart } from '@/domain/dates';

/** Reloads the screens and reconciles reminders at midnight and on return to the foreground. */
export function usePeriodicRefresh(): void {
  const { context, reminders } = useServices();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;

    function scheduleMidnightRefresh(): void {
      const midnight = getDayStart(addDays(context.getToday(), 1));
      clearTimeout(timeout);
      timeout = setTimeout(
        refreshApp,
        Date.parse(midnight) - Date.parse(context.getNow())
      );
    }

    function refreshApp(): void {
      context.notifyChange();
      void reminders.reconcileReminders();
      scheduleMidnightRefresh();
    }

    scheduleMidnightRefresh();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') refreshApp();
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [context, reminders]);
}
